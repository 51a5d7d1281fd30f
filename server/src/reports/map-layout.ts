import type { Point } from '@mls/core/contracts';
import { milesBetween } from '@mls/core/geo';

export const MAP = { width: 516, height: 190 };
export const PIN_RADIUS = 7.5;

const MARGIN = 22;
/** Homes in one building would otherwise fill the map with a few yards. */
const LEAST_HEIGHT_MILES = 0.25;
const PIN_SPACING = 2 * PIN_RADIUS + 2;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export interface Spot {
  x: number;
  y: number;
}

/** A flat view, north up, that holds all the points. Over a few miles the earth's curve does not show. */
export function frameMap(points: Point[]) {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const center = { lat: middle(lats), lng: middle(lngs) };
  const offsetOf = ({ lat, lng }: Point) => ({
    east: Math.sign(lng - center.lng) * milesBetween(center, { ...center, lng }),
    north: Math.sign(lat - center.lat) * milesBetween(center, { ...center, lat }),
  });
  const pointsPerMile = Math.min(
    MAP.height / LEAST_HEIGHT_MILES,
    ...points
      .map(offsetOf)
      .flatMap(({ east, north }) => [
        (MAP.width / 2 - MARGIN) / Math.abs(east),
        (MAP.height / 2 - MARGIN) / Math.abs(north),
      ]),
  );
  return {
    center,
    pointsPerMile,
    cornerMiles: Math.hypot(MAP.width, MAP.height) / 2 / pointsPerMile,
    spotOf(point: Point): Spot {
      const { east, north } = offsetOf(point);
      return { x: MAP.width / 2 + east * pointsPerMile, y: MAP.height / 2 - north * pointsPerMile };
    },
  };
}

export const isOnMap = ({ x, y }: Spot, inset: number) =>
  x >= inset && x <= MAP.width - inset && y >= inset && y <= MAP.height - inset;

/** The nearest place to `wanted` where a pin covers none of those `taken`. */
export function freeSpot(wanted: Spot, taken: Spot[]): Spot {
  for (let step = 0; ; step++) {
    const reach = 3 * Math.sqrt(step);
    const spot = {
      x: wanted.x + reach * Math.cos(step * GOLDEN_ANGLE),
      y: wanted.y + reach * Math.sin(step * GOLDEN_ANGLE),
    };
    const isClear = taken.every(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) >= PIN_SPACING);
    if (isClear && isOnMap(spot, PIN_RADIUS)) return spot;
  }
}
