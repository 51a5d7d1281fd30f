import type { Point } from '@mls/core/contracts';
import { milesBetween } from '@mls/core/geo';
import type { MapPin } from './types';

const RING_STEPS_MILES = [0.1, 0.25, 0.5, 1, 2, 5, 10, 25, 100];
const MOST_RINGS = 3;
const LEAST_REACH_MILES = 0.2;
/** Leaves room for the outermost pin's own width. */
const MARGIN = 1.12;

/** How far the map must reach from its center to hold every pin, and round distances within that. */
export function ringsAround(center: Point, pins: MapPin[]) {
  const farthest = Math.max(LEAST_REACH_MILES, ...pins.map(({ point }) => milesBetween(center, point)));
  const reach = MARGIN * farthest;
  const step = RING_STEPS_MILES.find((miles) => reach / miles < MOST_RINGS + 1) ?? reach;
  return { reach, rings: Array.from({ length: Math.floor(reach / step) }, (_, ring) => (ring + 1) * step) };
}
