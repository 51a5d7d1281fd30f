import type { Day, Period } from '../contracts';

// A Day parses as midnight UTC, so printing it in UTC gives the same day everywhere.
const printer = (options: Intl.DateTimeFormatOptions) => {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
  return (day: string) => format.format(new Date(day));
};

/** Dec 15, 2026 */
export const formatDay: (day: Day) => string = printer({ month: 'short', day: 'numeric', year: 'numeric' });

/** Dec 2026, from a day or a `YYYY-MM` month. */
export const formatMonth = printer({ month: 'short', year: 'numeric' });

export const formatPeriod = ({ from, to }: Period) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
