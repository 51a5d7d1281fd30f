const printer = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat('en-US', options);

const TIME = printer({ hour: 'numeric', minute: '2-digit' });
const DAY = printer({ month: 'short', day: 'numeric' });
const DAY_AND_YEAR = printer({ month: 'short', day: 'numeric', year: 'numeric' });

/** A moment on the phone's own clock: 2:05 PM, Yesterday, Dec 3, or Dec 3, 2025. */
export function timeText(timestamp: string, now = new Date()) {
  const moment = new Date(timestamp);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (moment.toDateString() === now.toDateString()) return TIME.format(moment);
  if (moment.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return (moment.getFullYear() === now.getFullYear() ? DAY : DAY_AND_YEAR).format(moment);
}
