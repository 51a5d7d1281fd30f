import type { ListingSummary } from '@mls/core/contracts';
import { countOf, formatDay, formatMoney, priceOf } from '@mls/core/format';

type Described = Omit<ListingSummary, 'photoUrl'>;

export function priceText(listing: Described) {
  const price = priceOf(listing);
  return price === null ? 'Price not given' : formatMoney(price);
}

/** When it sold, or else how long it has been for sale. */
export function timingText({ status, closeDate, daysOnMarket }: Described) {
  if (status === 'closed' && closeDate) return `Sold ${formatDay(closeDate)}`;
  return daysOnMarket === null ? null : `${countOf(daysOnMarket, 'day')} on market`;
}

export const joinFacts = (facts: (string | null | false)[]) => facts.filter(Boolean).join(' · ');
