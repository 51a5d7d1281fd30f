import type { Point } from '@mls/core/contracts';
import { offsetFrom, type Spot } from '@mls/core/geo';

export const MAP = { width: 516, height: 190 };

const MARGIN = 22;
/** Homes in one building would otherwise fill the map with a few yards. */
const LEAST_HEIGHT_MILES = 0.25;

/** A flat view, north up, that holds all the points. */
export function frameMap(points: Point[]) {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const center = { lat: middle(lats), lng: middle(lngs) };
  const pointsPerMile = Math.min(
    MAP.height / LEAST_HEIGHT_MILES,
    ...points
      .map((point) => offsetFrom(center, point))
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
      const { east, north } = offsetFrom(center, point);
      return { x: MAP.width / 2 + east * pointsPerMile, y: MAP.height / 2 - north * pointsPerMile };
    },
  };
}

export const isOnMap = ({ x, y }: Spot, inset: number) =>
  x >= inset && x <= MAP.width - inset && y >= inset && y <= MAP.height - inset;
