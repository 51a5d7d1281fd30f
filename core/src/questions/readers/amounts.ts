import { cover, type Match, type Message, type Span, spanAt } from '../text/message';
import { phrases, wordSet } from '../text/phrases';
import type { Figure } from '../text/tokens';
import { BOUND_AFTER, BOUND_BEFORE, type Bound, NEGATION, NEGATION_BRIDGE, OPPOSITE } from './bounds';
import { LABELS, type RangeField, type Unit, UNITS } from './units';

/** A number or two with the words around them, before it is known what they measure. */
export interface Amount extends Span {
  low: Figure;
  /** The far end of "3 to 4". */
  high?: Figure;
  unit?: Unit;
  bound?: Bound;
  /** Not within the span, since the amount may turn out to measure something else. */
  label?: Match<RangeField>;
  negation?: Span;
}

const DOLLARS = phrases('dollar{,s} | bucks');
const TO = phrases('- | to | through | thru | or | up to');
const AND = phrases('and');
const BETWEEN = phrases('between | btwn | btw | from');
const FIRM_BOUND = phrases('+ | max | tops | min | minimum');
const BOUND_BRIDGE = wordSet('is of at a an the to for about around like say maybe um uh $ out be it them');
const LABEL_BRIDGE = wordSet(`
  is are of at in a an the to for should must needs need has have be being stay kept that thats it no not cant
  nothing up down around about like um uh only just now can go somewhere anywhere sometime
`);

/** A number with its unit, and a bound between them as in "3+ beds" or "3 or more beds". */
function measureAt(message: Message, at: number) {
  const figure = message.numberAt(at);
  if (!figure) return undefined;
  const dollars = message.after(spanAt(at), DOLLARS);
  const number = cover(spanAt(at), dollars);
  const inner = message.after(number, BOUND_AFTER);
  const unit = message.after(number, UNITS) ?? (inner && message.after(inner, UNITS));
  // In "under 500k HOA under 200" and "3 bed built after 2010", the word leads the next amount.
  const leadsNext =
    unit &&
    message.at(LABELS, unit.from) &&
    /^(hoaFee|yearBuilt)$/.test(unit.value.field) &&
    (figure.value > 9999 ||
      message.after(unit, BOUND_BEFORE) ||
      (figure.value < 1600 && unit.value.field === 'yearBuilt'));
  const own = leadsNext ? undefined : unit;
  const bound = own && own.from > number.to ? inner?.value : undefined;
  return {
    ...cover(number, own),
    figure: dollars ? { ...figure, money: true } : figure,
    unit: own?.value,
    bound,
  };
}

type Measure = NonNullable<ReturnType<typeof measureAt>>;

function farEnd(message: Message, first: Measure, between: Span | undefined) {
  const link = message.after(first, TO) ?? (between && message.after(first, AND));
  const second = link && measureAt(message, link.to);
  if (!second) return undefined;
  const isSameKind = first.unit
    ? first.unit.field === second.unit?.field
    : !(first.figure.money && second.unit && second.figure.value < first.figure.value);
  const isUpward = second.figure.value > first.figure.value || (!second.unit && second.figure.scale === 1);
  return isSameKind && isUpward ? second : undefined;
}

/** A bound after an amount, unless it leads the next one as in "3 beds max 500k". */
function trailingBound(message: Message, span: Span, { figure, unit }: Measure) {
  const bound = message.after(span, BOUND_AFTER);
  if (!bound) return undefined;
  const next = message.sameClause(span.from, bound.to)
    ? (message.at(LABELS, bound.to)?.to ?? bound.to + Number(message.word(bound.to) === 'of'))
    : -1;
  const following = message.numberAt(next) ?? (message.word(next) === 'to' ? figure : undefined);
  const isSign = message.word(bound.from) === '+' || message.word(bound.from) === 'plus';
  if (isSign)
    return message.tokens[bound.from]?.glued ||
      !message.sameClause(span.from, bound.to) ||
      !(unit?.field === 'stories' || figure.money) ||
      (message.word(bound.from) === 'plus' && /^(in|with|and)$/.test(message.word(bound.to)))
      ? bound
      : undefined;
  if (!following) return bound;
  const isFirm = message.at(FIRM_BOUND, bound.from) !== undefined;
  const isBudget = bound.value === 'lte' && !unit;
  return isFirm && (isBudget || (bound.value === 'gte' && unit && !following.money)) ? bound : undefined;
}

export function amountAt(message: Message, at: number): Amount | undefined {
  const first = measureAt(message, at);
  if (!first) return undefined;
  const between = message.before(first, BETWEEN);
  const last = farEnd(message, first, between);
  const core = cover(first, last, last && between);

  const nearest = message.before(core, BOUND_BEFORE, BOUND_BRIDGE);
  const isChat = nearest?.value === 'about' && /^(how|what)$/.test(message.word(nearest.from - 1));
  const outer = nearest?.value === 'about' ? message.before(nearest, BOUND_BEFORE, BOUND_BRIDGE) : undefined;
  const direct = isChat ? undefined : (outer ?? nearest);
  const label = message.before(cover(core, direct), LABELS, LABEL_BRIDGE);
  // "Max price 500k", "minimum lot size half an acre".
  const leading = direct ?? (label && message.before(label, BOUND_BEFORE));
  const trailing =
    leading && leading.value !== 'about' ? undefined : trailingBound(message, core, last ?? first);

  const negation =
    direct &&
    (message.before(direct, NEGATION, NEGATION_BRIDGE) ??
      (label && message.before(label, NEGATION, NEGATION_BRIDGE)));
  const stated = first.bound ?? trailing?.value ?? leading?.value;
  const bound = negation && stated ? (OPPOSITE[stated] ?? stated) : stated;
  return {
    ...cover(core, leading, trailing),
    low: first.figure,
    high: last?.figure,
    unit: (last ?? first).unit,
    bound,
    label,
    negation,
  };
}
