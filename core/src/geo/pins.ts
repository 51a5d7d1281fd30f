const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_GROWTH = 3;
const MOST_STEPS = 2000;

/** A place on a drawn map. */
export interface Spot {
  x: number;
  y: number;
}

/** The nearest place to `wanted`, along a spiral, that is on the map and `spacing` clear of those `taken`. */
export function freeSpot(wanted: Spot, taken: Spot[], spacing: number, isOnMap: (spot: Spot) => boolean) {
  for (let step = 0; step < MOST_STEPS; step++) {
    const reach = SPIRAL_GROWTH * Math.sqrt(step);
    const spot = {
      x: wanted.x + reach * Math.cos(step * GOLDEN_ANGLE),
      y: wanted.y + reach * Math.sin(step * GOLDEN_ANGLE),
    };
    if (isOnMap(spot) && taken.every(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) >= spacing))
      return spot;
  }
  return wanted;
}
