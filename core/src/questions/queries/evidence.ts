import { type ListingStatus, PLACE_FIELDS } from '../../contracts';
import type { Clues } from '../readers/clues';
import type { Cue } from '../readers/cues';
import type { Wish } from '../readers/wishes';
import type { Span } from '../text/message';

export const says = ({ cues }: Clues, ...any: Cue[]) => any.some((cue) => cues.has(cue));

export const isWanted = ({ stance }: Wish) => stance === 'want' || stance === 'add';

export const isPlace = (field: string) => PLACE_FIELDS.some((place) => place === field);

export const valuesIn = ({ feature }: Wish) => ('values' in feature ? feature.values : []);

export const wanted = ({ wishes }: Clues, field: Wish['feature']['field']) =>
  wishes.filter((wish) => wish.feature.field === field && isWanted(wish));

export const hasStatus = (clues: Clues, ...statuses: ListingStatus[]) =>
  wanted(clues, 'status').some((wish) => statuses.some((status) => valuesIn(wish).includes(status)));

export const isForSale = (clues: Clues) => hasStatus(clues, 'active', 'pending', 'expired', 'withdrawn');

export const namesMember = (clues: Clues) =>
  wanted(clues, 'agent').length + wanted(clues, 'office').length > 0;

export const hasPlace = (clues: Clues) =>
  clues.center !== undefined || clues.wishes.some((wish) => isPlace(wish.feature.field) && isWanted(wish));

/** How many criteria besides places, people, types and statuses the message gives. */
export const countDetails = ({ wishes, quantities }: Clues) =>
  quantities.length +
  wishes.filter(({ feature }) => feature.field === 'remarks' || !('values' in feature)).length;

export const namesHomes = (clues: Clues) => says(clues, 'homes') || wanted(clues, 'type').length > 0;

const MY_LISTINGS = /^(listings?|homes|properties|ones?|inventory)$/;
const MY_CLIENT = /^(buyer|client|seller|investor|people|guy|couple)/;

/** "My listings", also with criteria in between: "my pending Lakemont listings". */
export function isMine(clues: Clues) {
  const { message, wishes, quantities, streets } = clues;
  const spans: Span[] = [...wishes, ...quantities, ...streets];
  const isOwned = (at: number): boolean => {
    const span = spans.find(({ from }) => from === at);
    if (!span) return MY_LISTINGS.test(message.word(at));
    const isStatus = wanted(clues, 'status').some((wish) => wish === span);
    return isOwned(span.to) || (isStatus && !MY_CLIENT.test(message.word(span.to)));
  };
  const isAfterMy = (at: number) =>
    isOwned(
      at +
        1 +
        Number(
          /^(own|current|recent|latest|newest|oldest|last|cheapest|biggest)$/.test(message.word(at + 1)),
        ),
    );
  return says(clues, 'mine') || message.tokens.some(({ word }, at) => word === 'my' && isAfterMy(at));
}

/** The agent's own words for what was not applied, in the order said. */
export const quoteAll = ({ message }: Clues, spans: Span[]) => [
  ...new Set(spans.toSorted((a, b) => a.from - b.from).map((span) => message.quote(span))),
];
