import { addMonths, endOfMonth } from '../calendar';
import type { Period } from '../contracts';
import { formatMonth, formatPeriod } from '../format';

/** "Oct 2026", "Q3 2026" or "2025", where the period is exactly that. */
function calendarName({ from, to }: Period) {
  const [year, month] = [from.slice(0, 4), Number(from.slice(5, 7))];
  const spans = (months: number) => from.endsWith('-01') && to === endOfMonth(addMonths(from, months - 1));
  if (spans(1)) return formatMonth(from);
  if (spans(3) && month % 3 === 1) return `Q${(month + 2) / 3} ${year}`;
  return spans(12) && month === 1 ? year : undefined;
}

export const namePeriod = (period: Period) => calendarName(period) ?? formatPeriod(period);

/** "in Q3 2026", or "from Mar 1, 2026 to Dec 15, 2026" */
export function during(period: Period) {
  if (period.from === period.to) return `on ${formatPeriod(period)}`;
  return `${calendarName(period) ? 'in' : 'from'} ${namePeriod(period)}`;
}
