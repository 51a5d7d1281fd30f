import { addDays, addMonths, lastMonths } from '../../calendar';
import type { Day, Period } from '../../contracts';
import type { Match, Message } from '../text/message';
import { table } from '../text/phrases';
import type { PeriodMention } from './periods';

const YEAR = 12;
const lengths = (phrase: (unit: string) => string) =>
  table([
    [1, phrase('month')],
    [3, phrase('quarter')],
    [YEAR, phrase('year')],
  ]);

const BEFORE = lengths((unit) => `{,the} ${unit} {before,prior} {,that,to that}`);
const PREVIOUS = lengths((unit) => `{previous,prior,preceding} ${unit}`);

/** "The month before", as a number of months. "The previous quarter" is one only after a calendar period. */
export const takeStepsBack = (message: Message, earlier: Period | undefined) =>
  message.read((at) => {
    const step =
      message.at(BEFORE, at) ?? (earlier?.from.endsWith('-01') ? message.at(PREVIOUS, at) : undefined);
    return step && message.word(step.to) !== 'last' && !message.numberAt(step.to) ? step : undefined;
  });

/** The year before is the same dates a year earlier; the month or quarter before ends where the period began. */
export const stepBack = (steps: Match<number>[], period: Period | undefined, today: Day): PeriodMention[] =>
  steps.map(({ value: months, ...span }) => {
    const { from, to } = period ?? lastMonths(months, today);
    const end = months === YEAR ? addMonths(to, -YEAR) : addDays(from, -1);
    return { ...span, period: { from: addMonths(from, -months), to: end } };
  });
