import { AdjustmentKind, type AdjustmentLine } from '../contracts';
import { type ByFact, FACT_NAMES, FACTS } from './facts';
import { meanOf, sumOf } from './numbers';
import { effectOf, levelOn, type Rates } from './rates';

/** One side of a comparison. `location` is the log price of its place, where that can be told. */
export interface Side {
  known: ByFact<number | null>;
  day: number;
  location: number | null;
}

const LINE_DOLLARS = 100;

/** A gap from the suggested range's middle that is larger than this share is explained. */
const WIDE_GAP = 0.05;
const LEAST_CAUSE = 0.01;
const MOST_CAUSES = 3;

/** What one kind of difference does to the log price. A fact that either side lacks earns nothing. */
function step(rates: Rates, kind: AdjustmentKind, comp: Side, subject: Side) {
  if (kind === 'market') return levelOn(rates, subject.day) - levelOn(rates, comp.day);
  if (kind === 'location')
    return subject.location === null || comp.location === null ? 0 : subject.location - comp.location;
  return sumOf(FACT_NAMES, (name) => {
    const [from, to] = [comp.known[name], subject.known[name]];
    if (FACTS[name].kind !== kind || from === null || to === null) return 0;
    return effectOf(rates, name, to) - effectOf(rates, name, from);
  });
}

/**
 * The dollar lines that bring a comp's price to the subject. Rates compound, so the whole change is
 * shared out in proportion to each rate: no line depends on its place in the list.
 */
export function adjustmentLines(
  rates: Rates,
  soldPrice: number,
  comp: Side,
  subject: Side,
): AdjustmentLine[] {
  const steps = AdjustmentKind.options.map((kind) => ({ kind, step: step(rates, kind, comp, subject) }));
  const total = sumOf(steps, ({ step }) => step);
  const dollarsPerStep = total === 0 ? soldPrice : (soldPrice * Math.expm1(total)) / total;
  return steps
    .map(({ kind, step }) => ({
      kind,
      amount: Math.round((step * dollarsPerStep) / LINE_DOLLARS) * LINE_DOLLARS,
    }))
    .filter(({ amount }) => amount !== 0);
}

export const totalOf = (lines: AdjustmentLine[]) => sumOf(lines, ({ amount }) => amount);

interface Compared {
  lines: AdjustmentLine[];
  /** What the suggested range's formula adds to the comp for size. */
  scaling: number;
}

/** The adjustments, averaged over the comps, that the suggested range leaves out and that lead away from it. */
export function gapCauses(comps: Compared[], price: number, suggestedPrice: number | null): AdjustmentLine[] {
  if (!suggestedPrice || comps.length === 0 || Math.abs(price / suggestedPrice - 1) <= WIDE_GAP) return [];
  const direction = Math.sign(price - suggestedPrice);
  const leftOut = (kind: AdjustmentKind, { lines, scaling }: Compared) =>
    totalOf(lines.filter((line) => line.kind === kind)) - (kind === 'size' ? scaling : 0);
  return AdjustmentKind.options
    .map((kind) => ({ kind, amount: Math.round(meanOf(comps, (comp) => leftOut(kind, comp))) }))
    .filter(({ amount }) => direction * amount >= LEAST_CAUSE * suggestedPrice)
    .sort((a, b) => direction * (b.amount - a.amount))
    .slice(0, MOST_CAUSES);
}
