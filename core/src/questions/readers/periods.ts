import { addDays, addMonths } from '../../calendar';
import type { Day, Period } from '../../contracts';
import { cover, type Match, type Message, type Span, spanAt } from '../text/message';
import { keyed, phrases, table, wordSet } from '../text/phrases';
import { BOUND_AFTER, BOUND_BEFORE } from './bounds';
import { CalendarReader } from './calendar';
import { LABELS, UNITS } from './units';

export interface PeriodMention extends Span {
  period: Period;
  /** Nothing but years, which in a search of homes for sale are years of building. */
  isYears: boolean;
}

/** Before any MLS's data. */
export const EARLIEST_DAY = '1900-01-01';
const LONGEST_COUNT = 3650;

const LENGTHS = table<{ days?: number; months?: number }>([
  [{ days: 1 / 24 }, 'hours | hrs'],
  [{ days: 1 }, 'day{,s} | d'],
  [{ days: 7 }, 'week{,s} | wk{,s}'],
  [{ months: 1 }, 'month{,s} | mo{,s} | mth{,s} | mnths'],
  [{ months: 3 }, 'quarter{,s}'],
  [{ months: 6 }, 'half {,a} year'],
  [{ months: 12 }, 'year{,s} | yr{,s}'],
]);
const VAGUE_COUNTS = table([
  [1, 'a'],
  [2, '{,a} couple {,of}'],
  [3, '{,a} few'],
]);
const BACK_FROM_TODAY = phrases(
  '{,within,over,in} {,the,this} {last,past,previous,prior,trailing} | {go,going,look,looking} back {,to} | back',
);
/** "Last month" is the calendar's; "the last month" and "past month" run up to today. */
const ROLLING = phrases(
  '{,within,over} {,the,this} past | {,within,over} the last | {in,within} last | trailing',
);
const WHOLE_PHRASES = table([[12, 'ttm | ltm | t12 | l12m']]);
const DAYS_AGO = table([
  [0, 'today{,s}'],
  [1, 'yesterday{,s} | overnight'],
]);
const EVENT = phrases(
  'listed | sold{,s} | closed | closings | sales | {hit,came on} {,the} {,market} | new {,listings} | expired{,s} | since | pending',
);
const EVENT_BRIDGE = wordSet('in within for the over');
const NOT_A_PERIOD = phrases(
  `on {,the} {market,mkt} | old | ago | of {supply,inventory} | fixed | {rolling,moving} | average | dom`,
);

const OPENINGS = keyed({
  since: 'since | starting {,in,from} | going back to | back to',
  after: 'after',
  before: 'before | prior to',
  range: 'between | from',
});
const THROUGH = phrases('to | through | thru | until | till | -');
const AND = phrases('and');
const UNTIL_NOW = phrases('{to,through,thru,until} {now,today,date,present} | onward{,s} | so far | ytd');
const YEAR_BRIDGE = wordSet(
  'in after before since between from or and to the year is of no not than later earlier sometime around',
);

class PeriodReader {
  private readonly calendar: CalendarReader;

  constructor(
    private readonly message: Message,
    private readonly today: Day,
    private readonly expectsPeriod: boolean,
  ) {
    this.calendar = new CalendarReader(message, today);
  }

  private endingToday(span: Span, count: number, { days = 0, months = 0 }): Match<Period> | undefined {
    if (count <= 0 || count * (days + months) > LONGEST_COUNT) return undefined;
    const from = addDays(addMonths(this.today, -Math.round(count * months)), -Math.ceil(count * days));
    return { ...span, value: { from, to: this.today } };
  }

  /** "The last 90 days", "past year", "solds 6 months". */
  private rollingAt(at: number): Match<Period> | undefined {
    const { message } = this;
    const whole = message.at(WHOLE_PHRASES, at);
    if (whole) return this.endingToday(whole, whole.value, { months: 1 });
    const rolling = message.at(ROLLING, at);
    const single = rolling && message.after(rolling, LENGTHS);
    if (single) return this.endingToday(cover(rolling, single), 1, single.value);

    const lead = message.at(BACK_FROM_TODAY, at);
    const start = lead?.to ?? at;
    const figure = message.numberAt(start);
    const count = figure ? { ...spanAt(start), value: figure.value } : message.at(VAGUE_COUNTS, start);
    if (!count) return undefined;
    const length = message.after(count, LENGTHS);
    // "Solds last 90" counts days.
    if (!length)
      return lead && count.value % 30 === 0 && !message.after(count, UNITS)
        ? this.endingToday(cover(lead, count), count.value, { days: 1 })
        : undefined;
    const span = cover(count, lead, length);
    if (lead) return this.endingToday(span, count.value, length.value);
    const bound = message.before(span, BOUND_BEFORE);
    const isWithin = bound && message.word(bound.from) === 'within';
    const isBounded =
      (bound && !isWithin) ||
      message.after(span, BOUND_AFTER) ||
      message.after(span, NOT_A_PERIOD) ||
      /^(rolling|moving)$/.test(message.word(at - 1));
    const isDated =
      message.word(span.to) === 'back' ||
      message.before(span, EVENT, EVENT_BRIDGE) ||
      (this.expectsPeriod && figure);
    return isDated &&
      !isBounded &&
      !(
        message.word(at - 1) === 'in' &&
        length.value.days &&
        !message.word(at - 2).endsWith('s') &&
        this.expectsPeriod
      )
      ? this.endingToday(span, count.value, length.value)
      : undefined;
  }

  private dayAt(at: number): Match<Period> | undefined {
    const match = this.message.at(DAYS_AGO, at);
    if (!match || !(this.message.before(match, EVENT) ?? this.message.after(match, EVENT))) return undefined;
    const day = addDays(this.today, -match.value);
    return { ...match, value: { from: day, to: day } };
  }

  /** A year that is a size, a price or a year of building. */
  private isQuantity(year: Span) {
    const { message } = this;
    const label = message.before(year, LABELS, YEAR_BRIDGE);
    const bound = message.before(year, BOUND_BEFORE);
    const next =
      message.word(year.to) === '-' || message.word(year.to) === 'to' || message.word(year.to) === 'and'
        ? spanAt(year.to + 1)
        : year;
    const unit = message.after(message.numberAt(next.from) ? next : year, UNITS);
    const isBounded =
      (bound && !message.at(OPENINGS, bound.from)) ||
      (message.after(year, BOUND_AFTER) && !message.after(year, UNTIL_NOW));
    return Boolean(
      (label && /yearBuilt|sqft/.test(label.value) && message.word(label.from) !== 'year') ||
      (unit && message.word(unit.from) !== 'units') ||
      isBounded ||
      message.word(year.to) === 's',
    );
  }

  private namedAt(at: number): PeriodMention | undefined {
    const { message, today } = this;
    const first = this.dayAt(at) ?? this.calendar.at(at);
    if (!first) return undefined;
    const isYears = first.to === at + 1 && message.numberAt(at) !== undefined;
    if (isYears && this.isQuantity(first)) return undefined;

    const opening = message.before(first, OPENINGS, ARTICLE);
    const link =
      message.after(first, THROUGH) ?? (opening?.value === 'range' ? message.after(first, AND) : undefined);
    const isComparison = /\bcompar/i.test(message.text) && opening?.value !== 'range';
    const last = link && !isComparison ? this.calendar.at(link.to) : undefined;
    const open = last ? undefined : message.after(first, UNTIL_NOW);
    let { from, to } = first.value;
    if (last) {
      to = last.value.to;
      // "November to February" began the year before, and "March to May 2025" in 2025.
      while (!isYears && from > to) from = addMonths(from, -12);
    } else if (opening?.value === 'since' || (open && !/ytd|far/.test(message.word(open.to - 1)))) to = today;
    else if (opening?.value === 'after') [from, to] = [addDays(to, 1), today];
    else if (opening?.value === 'before') [from, to] = [EARLIEST_DAY, addDays(from, -1)];
    const period = { from, to: to > today ? today : to };
    return period.from > period.to ? undefined : { ...cover(first, opening, last, open), period, isYears };
  }

  at(from: number): PeriodMention | undefined {
    const rolling = this.rollingAt(from);
    return rolling
      ? { from: rolling.from, to: rolling.to, period: rolling.value, isYears: false }
      : this.namedAt(from);
  }
}

const ARTICLE = wordSet('the');

/** Where a period is expected, a bare "6 months" is the last six. */
export function readPeriods(message: Message, today: Day, expectsPeriod: boolean): PeriodMention[] {
  const reader = new PeriodReader(message, today, expectsPeriod);
  const periods = message.scan((at) => reader.at(at));
  message.claim(...periods);
  return periods;
}
