import { type Criteria, fieldsOfKind, type NumberRange } from '../../contracts';
import { cover, type Message, type Span, spanAt } from '../text/message';
import { phrases, table } from '../text/phrases';
import type { Figure } from '../text/tokens';
import { type Amount, amountAt } from './amounts';
import type { Bound } from './bounds';
import { LABELS, PLAUSIBLE, type RangeField, UNITS } from './units';

export interface Quantity extends Span {
  field: RangeField;
  range: NumberRange;
  /** The agent gave a number but no bound, as in "make it 700". */
  isAssumed?: boolean;
}

interface Setting {
  thisYear: number;
  /** The criteria so far, which a bare number may change. */
  earlier: Criteria;
}

/** "3 beds" is a minimum and "500k" a budget. */
const USUAL_BOUND: Partial<Record<RangeField, Bound>> = {
  price: 'lte',
  pricePerSqft: 'lte',
  hoaFee: 'lte',
  stories: 'eq',
  yearBuilt: 'eq',
};
const ABOUT = 0.1;
const ABOUT_YEARS = 5;
/** A bare number changes an earlier criterion only if it is within this factor of it. */
const MOST_CHANGE = 3;

const AGE_AS_YEAR: Record<Bound, Bound> = {
  lt: 'gt',
  lte: 'gte',
  gt: 'lt',
  gte: 'lte',
  eq: 'eq',
  about: 'about',
  older: 'lt',
  newer: 'gt',
};

const WORDED = table<Pick<Quantity, 'field' | 'range'>>([
  [
    { field: 'stories', range: { eq: 1 } },
    'single {story,storey,level,floor,sty} | ranch{,es,er,ers} {,style} | rambler{,s} | no stairs | {cant,cannot} do stairs | without stairs',
  ],
  [{ field: 'stories', range: { gte: 2 } }, 'multi {story,level}'],
  [{ field: 'beds', range: { eq: 0 } }, 'studio{,s}'],
  [{ field: 'garage', range: { gte: 2 } }, 'double garage'],
  [{ field: 'garage', range: { gte: 3 } }, 'triple garage'],
  [{ field: 'price', range: { gte: 1e6 } }, 'million dollar {plus,+} | million {plus,+} | 7 figure{,s}'],
]);

/** Agents say prices in thousands, and "1.2" for millions. */
function asPrice({ value, scale }: Figure) {
  if (scale > 1 || value >= 1000) return value;
  return Math.round(value * (value < 20 ? 1e6 : 1e3));
}

const fits = (field: RangeField, value: number) =>
  value >= PLAUSIBLE[field][0] && value <= PLAUSIBLE[field][1];

function valueIn(field: RangeField, figure: Figure, { unit, high }: Amount) {
  if (field === 'price') return asPrice(figure);
  const sharedScale = figure.value < 100 && figure.scale === 1 ? (high?.scale ?? 1) : 1;
  return Math.round(figure.value * sharedScale * (unit?.factor ?? 1) * 100) / 100;
}

function earlierField(amount: Amount, earlier: Criteria) {
  const distances = fieldsOfKind('range').flatMap((field) =>
    Object.values(earlier[field] ?? {}).map((bound) => {
      const value = valueIn(field, amount.low, amount);
      return { field, distance: fits(field, value) ? Math.max(value / bound, bound / value) : Infinity };
    }),
  );
  return distances
    .filter(({ distance }) => distance <= MOST_CHANGE)
    .sort((a, b) => a.distance - b.distance)[0]?.field;
}

/** What a number with neither unit nor label measures, going by its size. */
function bareField(message: Message, amount: Amount, { thisYear, earlier }: Setting): RangeField | undefined {
  const { low, high, bound } = amount;
  const { value, money, plain } = high ?? low;
  if (value >= 10_000) return money || bound || !plain || value % 100 === 0 ? 'price' : undefined;
  if (plain && value > 1800 && value <= thisYear + 2 && (bound ?? high) && !earlier.sqft) return 'yearBuilt';
  const endsClause =
    !message.sameClause(amount.from, amount.to) ||
    /^(then|instead|please|and|in|with|for|or|now)$/.test(message.word(amount.to));
  const isChange =
    (endsClause && /^(it|to|try|about|say|do|that)$/.test(message.word(amount.from - 1))) ||
    message.tokens.length <= 3;
  const isShortPrice = (value >= 100 && value < 1000) || (value < 10 && !Number.isInteger(value));
  const changed = isChange || (bound && !isShortPrice) ? earlierField(amount, earlier) : undefined;
  if (changed) return changed;
  if (plain && value > 1800 && value <= thisYear + 2 && bound) return 'yearBuilt';
  return isShortPrice && (bound ?? high ?? (money || (endsClause && value % 5 === 0))) ? 'price' : undefined;
}

function fieldOf(message: Message, amount: Amount, setting: Setting): RangeField | undefined {
  const { unit, label, low, high, bound, negation } = amount;
  if (unit?.field === 'other') return undefined;
  if (unit?.field === 'age')
    return bound && (label?.value === 'yearBuilt' || /old|new/.test(message.quote(amount)))
      ? 'yearBuilt'
      : undefined;
  if (unit?.field === 'sqft')
    return label?.value === 'lotSqft' ? 'lotSqft' : low.money && low.value < 2000 ? 'pricePerSqft' : 'sqft';
  if (unit?.field === 'dom')
    return (bound ?? high ?? label?.value === 'dom') || /dom|market/i.test(message.quote(amount))
      ? 'dom'
      : undefined;
  if (unit?.needsLabel)
    return label?.value === 'hoaFee' || setting.earlier.hoaFee || /hoa|dues/i.test(message.text)
      ? 'hoaFee'
      : undefined;
  if (unit) return unit.field;
  // "No HOA under 500" is two criteria.
  const isSeparate =
    label &&
    negation &&
    negation.to <= label.from &&
    label.value === 'hoaFee' &&
    bound !== 'lte' &&
    bound !== 'lt';
  const isLabelled =
    label &&
    !isSeparate &&
    fits(label.value, valueIn(label.value, low, amount)) &&
    !(low.value >= 50_000 && label.value !== 'price' && low.money);
  return isLabelled ? label.value : bareField(message, amount, setting);
}

function rangeOf(field: RangeField, value: number, bound: Bound): NumberRange {
  if (bound === 'older' || bound === 'newer') return bound === 'older' ? { lt: value } : { gt: value };
  if (bound !== 'about') return { [bound]: value };
  if (field === 'yearBuilt') return { gte: value - ABOUT_YEARS, lte: value + ABOUT_YEARS };
  if (PLAUSIBLE[field][1] <= 100) return rangeOf(field, value, USUAL_BOUND[field] ?? 'gte');
  return { gte: Math.round(value * (1 - ABOUT)), lte: Math.round(value * (1 + ABOUT)) };
}

function quantityAt(message: Message, at: number, setting: Setting): Quantity | undefined {
  const amount = amountAt(message, at);
  const field = amount && fieldOf(message, amount, setting);
  if (!amount || !field) return undefined;
  const isAge = amount.unit?.field === 'age';
  const values = [amount.low, amount.high ?? amount.low].map((figure) =>
    isAge ? setting.thisYear - figure.value : valueIn(field, figure, amount),
  );
  if (!values.every((value) => fits(field, value))) return undefined;

  const label = amount.label?.value === field ? amount.label : undefined;
  // A negation beyond another field's label is that field's: "no HOA under 500k".
  const isMisplaced = amount.negation && amount.label && !label && amount.negation.to <= amount.label.from;
  if (isMisplaced) return withoutLabel(message, at, amount, setting);
  const span = cover(amount, label, amount.negation);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  if (amount.high)
    return {
      ...span,
      field,
      range:
        amount.bound === 'gte' && !/start/.test(message.quote(amount))
          ? { gte: least }
          : { gte: least, lte: most },
    };
  const isYearWord = /older|newer/.test(message.quote(amount));
  const bound =
    isAge &&
    amount.bound &&
    !(isYearWord && (amount.negation ?? /or (old|new)er/.test(message.quote(amount))))
      ? AGE_AS_YEAR[amount.bound]
      : amount.bound;
  return {
    ...span,
    field,
    range: rangeOf(field, least, bound ?? USUAL_BOUND[field] ?? 'gte'),
    isAssumed: !bound,
  };
}

function withoutLabel(message: Message, at: number, amount: Amount, setting: Setting) {
  return message.hiding(amount.label, () => quantityAt(message, at, setting));
}

const ROOM_FIELDS = ['beds', 'baths', 'garage'] as const;
const PLUS = phrases('+');
const AT_LEAST = phrases('at least | min | minimum | or {better,bigger,more,larger} | +');
const EXACTLY = phrases('exactly');

/** "3/2", "4/2.5/2" and the dictated "three two": beds, baths and garage. */
function roomsAt(message: Message, from: number): (Span & { quantities: Quantity[] }) | undefined {
  const counts: number[] = [];
  let to = from;
  for (let at = from; counts.length < ROOM_FIELDS.length;) {
    const figure = message.numberAt(at);
    if (
      !figure ||
      figure.money ||
      figure.value > 9 ||
      (counts.length > 0 && message.at(UNITS, at + 1)?.value.field === 'stories')
    )
      break;
    counts.push(figure.value);
    to = message.after(spanAt(at), PLUS)?.to ?? at + 1;
    const isDictated =
      counts.length === 1 &&
      /^[a-z]/i.test(message.tokens[to]?.raw ?? '') &&
      message.numberAt(to) &&
      !message.at(UNITS, to + 1);
    if (!isDictated && !/^(\/|x|by|slash)$/.test(message.word(to))) break;
    at = isDictated ? to : to + 1;
  }
  if (counts.length < 2) return undefined;
  const rooms = { from, to };
  const exactly = message.before(rooms, EXACTLY);
  const floor =
    message.before(rooms, AT_LEAST) ??
    (message.numberAt(to + 1) ? undefined : message.after(rooms, AT_LEAST));
  const span = cover(rooms, exactly, floor);
  const quantities = ROOM_FIELDS.flatMap((field, at) =>
    counts[at] === undefined ? [] : [{ ...span, field, range: { [exactly ? 'eq' : 'gte']: counts[at] } }],
  );
  return { ...span, quantities };
}

const PART_OF_BAND = table([
  [[0, 0.4], 'low | lower | early'],
  [[0.3, 0.7], 'mid | middle'],
  [[0.6, 1], 'high | upper | late'],
  [[0, 0.7], 'low to mid'],
  [[0.3, 1], 'mid to {high,upper,late}'],
]);
const SPOKEN_BANDS = table([
  ...['twenties', 'thirties', 'forties', 'fifties', 'sixties', 'seventies', 'eighties', 'nineties'].map(
    (word, at) => [20 + 10 * at, word] as const,
  ),
  ...['twos', 'threes', 'fours', 'fives', 'sixes', 'sevens', 'eights', 'nines'].map(
    (word, at) => [200 + 100 * at, `${word} | ${at + 2} hundreds`] as const,
  ),
]);

function bandStartAt(message: Message, at: number) {
  const figure = message.numberAt(at);
  const hasEnding = figure && message.word(at + 1) === 's' && figure.value % 10 === 0;
  return hasEnding ? { from: at, to: at + 2, value: figure.value } : message.at(SPOKEN_BANDS, at);
}

/** "In the 400s", "the high fives", "built in the 90s". */
function bandAt(message: Message, at: number): Quantity | undefined {
  const first = bandStartAt(message, at);
  if (!first) return undefined;
  const last = /^(or|to|and|-|\/)$/.test(message.word(first.to))
    ? bandStartAt(message, first.to + 1)
    : undefined;
  const part = message.before(first, PART_OF_BAND);
  const span = cover(first, last, part);
  const [start, end] = part?.value ?? [0, 1];
  const lastValue = (last ?? first).value;
  if (first.value >= 100 && (first.value < 1000 || first.value >= 1e5)) {
    const thousands = (value: number) => (value < 1000 ? value * 1000 : value);
    return {
      ...span,
      field: 'price',
      range: { gte: thousands(first.value) + start * 1e5, lt: thousands(lastValue) + end * 1e5 },
    };
  }
  // "A couple in their 60s" is no decade of building.
  if (/^(their|his|her)$/.test(message.word(span.from - 1))) return undefined;
  const year = (value: number) => (value < 100 ? 1900 + value : value);
  const range = { gte: year(first.value) + start * 10, lte: year(lastValue) + end * 10 - 1 };
  const isOpen =
    /^(or|and)$/.test(message.word(span.to)) && /^(newer|later|up)$/.test(message.word(span.to + 1));
  const label = message.before(span, LABELS, IN_THE);
  return {
    ...cover(
      span,
      label?.value === 'yearBuilt' ? label : undefined,
      isOpen ? spanAt(span.to + 1) : undefined,
    ),
    field: 'yearBuilt',
    range: isOpen ? { gte: range.gte } : range,
  };
}
const IN_THE = new Set(['in', 'the']);

/** Every number that bounds a field, in the order said. */
export function readQuantities(message: Message, setting: Setting): Quantity[] {
  const claimed = <Found extends Span>(found: Found | undefined) => {
    message.claim(found);
    return found;
  };
  return [
    ...message.take(WORDED).map(({ value, ...span }) => ({ ...span, ...value })),
    ...message.scan((at) => claimed(roomsAt(message, at))).flatMap(({ quantities }) => quantities),
    ...message.scan((at) => claimed(bandAt(message, at) ?? quantityAt(message, at, setting))),
  ].sort((a, b) => a.from - b.from);
}
