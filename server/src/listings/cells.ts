import type { Point } from '@mls/core/contracts';
import { boxAround } from '@mls/core/geo';
import { type SQLWrapper, sql } from 'drizzle-orm';

/** The map is cut into cells a little over a mile across, so that an index can lead with the place and then the date. */
const PER_DEGREE = 50;
const PER_ROW = 400 * PER_DEGREE;

const literal = (value: number) => sql.raw(String(value));

export const cellOf = ({ lat, lng }: { lat: SQLWrapper; lng: SQLWrapper }) =>
  sql`((floor(${lat} * ${literal(PER_DEGREE)}) * ${literal(PER_ROW)} + floor(${lng} * ${literal(PER_DEGREE)}))::integer)`;

export const cellAt = ({ lat, lng }: Point) =>
  Math.floor(lat * PER_DEGREE) * PER_ROW + Math.floor(lng * PER_DEGREE);

function span(from: number, to: number) {
  const first = Math.floor(from * PER_DEGREE);
  return Array.from({ length: Math.floor(to * PER_DEGREE) - first + 1 }, (_, step) => first + step);
}

/** Every cell that the circle touches. */
export function cellsAround(center: Point, miles: number) {
  const { south, north, west, east } = boxAround(center, miles);
  const columns = span(Math.max(west, -180), Math.min(east, 180));
  return span(south, north).flatMap((row) => columns.map((column) => row * PER_ROW + column));
}
