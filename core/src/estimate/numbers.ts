import { median } from 'simple-statistics';

/** Turns a median absolute deviation into a normal distribution's standard deviation. */
const MAD_TO_DEVIATION = 1.4826;

/** Keeps a market of identical prices from dividing by zero. */
export const LEAST_SPREAD = 0.005;

/** A standard deviation of log prices that outliers do not move. */
export const robustSpread = (values: number[], center = 0) =>
  Math.max(LEAST_SPREAD, MAD_TO_DEVIATION * median(values.map((value) => Math.abs(value - center))));

export const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

/** Full weight up to `limit`, and beyond it only as much pull as a miss of `limit` would have. */
export const huberWeight = (miss: number, limit: number) => Math.min(1, limit / Math.abs(miss));

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item, index: number) => number) {
  return items.reduce((total, item, index) => total + valueOf(item, index), 0);
}

export const meanOf = <Item>(items: readonly Item[], valueOf: (item: Item, index: number) => number) =>
  sumOf(items, valueOf) / items.length;

/** At most `count` items, evenly spaced, so that the same sales always give the same model. */
export function evenSample<Item>(items: readonly Item[], count: number) {
  const share = count / items.length;
  return items.filter((_, index) => Math.floor((index + 1) * share) > Math.floor(index * share));
}

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Four decimals are finer than any record, and keep a stored model small. */
export const trimmed = (value: number) => Math.round(value * 1e4) / 1e4 + 0;

/** Several times faster than `** 2` in the innermost loops. */
export const square = (value: number) => value * value;
