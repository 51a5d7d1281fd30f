import { solveCholesky } from './cholesky';
import { median } from 'simple-statistics';
import { clamp, robustSpread, sumOf } from './numbers';
import { type Evidence, milesApart, type Site } from './site';

/**
 * Why two homes' prices stray from the rates together, as variances relative to one sale's own noise,
 * and how far each reason reaches. Every MLS tunes its own from these starting values.
 */
const FIRST_KERNEL = {
  street: 0.15,
  streetMiles: 0.3,
  district: 1,
  districtMiles: 3,
  subdivision: 0.15,
  zip: 0.15,
  type: 0.15,
  alikeNearby: 0.3,
  alikeMiles: 1.5,
  alike: 0.2,
  sizeScale: 0.6,
  lotScale: 1.5,
  yearScale: 30,
  roomScale: 4,
  gradeScale: 4,
  season: 0.05,
  seasonDays: 1000,
  sizeSlope: 0.5,
};
export type Kernel = typeof FIRST_KERNEL;

/** A sale this many spreads from its neighbors' median counts half as much. */
const OUTLIER_SPREADS = 3;

/** Falls from 1 as two things part; 0 where the distance is unknown. */
const fade = (distance: number) => 1 / ((1 + distance) * (1 + distance));

function placeCovariance(kernel: Kernel, { place: a }: Site, { place: b }: Site, miles = milesApart(a, b)) {
  return (
    kernel.street * fade(miles / kernel.streetMiles) +
    kernel.district * fade(miles / kernel.districtMiles) +
    (a.subdivision !== '' && a.subdivision === b.subdivision ? kernel.subdivision : 0) +
    (a.zip !== '' && a.zip === b.zip ? kernel.zip : 0)
  );
}

function likeness(kernel: Kernel, { facts: a }: Site, { facts: b }: Site) {
  const unlike =
    ((a.size - b.size) / kernel.sizeScale) ** 2 +
    ((a.lot - b.lot) / kernel.lotScale) ** 2 +
    ((a.yearBuilt - b.yearBuilt) / kernel.yearScale) ** 2 +
    ((a.beds - b.beds) ** 2 +
      (a.baths - b.baths) ** 2 +
      (a.garage - b.garage) ** 2 +
      4 * (a.stories - b.stories) ** 2) /
      kernel.roomScale ** 2 +
    ((a.condition - b.condition) ** 2 +
      9 * (a.view - b.view) ** 2 +
      36 * (a.waterfront - b.waterfront) ** 2) /
      kernel.gradeScale ** 2;
  return 1 / (1 + unlike);
}

export function covariance(kernel: Kernel, a: Site, b: Site, usualSize: number) {
  const miles = a === b ? 0 : milesApart(a.place, b.place);
  const shared =
    placeCovariance(kernel, a, b, miles) +
    kernel.season * fade(Math.abs(a.day - b.day) / kernel.seasonDays) +
    kernel.sizeSlope * (a.facts.size - usualSize) * (b.facts.size - usualSize);
  if (a.type !== b.type) return shared;
  return (
    shared +
    kernel.type +
    likeness(kernel, a, b) * (kernel.alike + kernel.alikeNearby * fade(miles / kernel.alikeMiles))
  );
}

/** Wide enough that the neighbors alone decide their area's level. */
const LEVEL_VARIANCE = 10;

let workspace = new Float64Array(0);

function solve(kernel: Kernel, sales: Evidence[]) {
  const residuals = sales.map((sale) => sale.residual);
  const center = median(residuals);
  const spread = robustSpread(residuals, center);
  const usualSize = sumOf(sales, (sale) => sale.facts.size) / sales.length;
  const limit = OUTLIER_SPREADS * spread;
  const strays = residuals.map((value) => clamp(value - center, -limit, limit));

  if (workspace.length < sales.length ** 2) workspace = new Float64Array(sales.length ** 2);
  let at = 0;
  for (const a of sales) {
    for (const b of sales) {
      workspace[at++] =
        LEVEL_VARIANCE +
        covariance(kernel, a, b, usualSize) +
        (a === b ? Math.max(1, ((a.residual - center) / limit) ** 2) : 0);
      if (a === b) break;
    }
  }
  const { x: weights, logDeterminant } = solveCholesky(workspace, strays);
  const misfit = sumOf(weights, (weight, index) => weight * (strays[index] ?? 0));
  return { center, spread, usualSize, logDeterminant, weights, misfit };
}

/** What the neighbors' residuals say about a site: ordinary kriging, with outliers trusted less. */
export function krige(kernel: Kernel, site: Site, neighbors: Evidence[]) {
  const { center, spread, usualSize, weights, misfit } = solve(kernel, neighbors);
  const predict = (covarianceWith: (sale: Site) => number) =>
    center +
    sumOf(neighbors, (sale, index) => (weights[index] ?? 0) * (LEVEL_VARIANCE + covarianceWith(sale)));
  return {
    /** For this very home on its day. */
    residual: predict((sale) => covariance(kernel, site, sale, usualSize)),
    /** For any home in its place. */
    location: predict((sale) => placeCovariance(kernel, site, sale)),
    center,
    spread,
    noise: Math.sqrt(Math.max(0, misfit) / neighbors.length),
  };
}
export type Kriged = ReturnType<typeof krige>;

/** The negative log likelihood of a neighborhood's residuals, with its own noise level profiled out. */
function surprise(kernel: Kernel, sales: Evidence[]) {
  const { logDeterminant, misfit } = solve(kernel, sales);
  return (sales.length - 1) * Math.log(Math.max(misfit, Number.EPSILON)) + logDeterminant;
}

const TUNING_STEPS = [3, 2, 1.5];
const LEAST_GAIN = 1;

/** Tunes the kernel to sample neighborhoods, one value at a time, in ever smaller steps. */
export function tuneKernel(neighborhoods: Evidence[][]): Kernel {
  const score = (kernel: Kernel) => sumOf(neighborhoods, (sales) => surprise(kernel, sales));
  let best = { kernel: FIRST_KERNEL, score: score(FIRST_KERNEL) };
  for (const step of TUNING_STEPS) {
    for (const name of Object.keys(FIRST_KERNEL) as (keyof Kernel)[]) {
      for (const factor of [step, 1 / step]) {
        const kernel = { ...best.kernel, [name]: best.kernel[name] * factor };
        const tried = { kernel, score: score(kernel) };
        if (tried.score > best.score - LEAST_GAIN) continue;
        best = tried;
        break;
      }
    }
  }
  return best.kernel;
}
