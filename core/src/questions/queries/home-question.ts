import type { HomeReference, Query, ReviewQuery } from '../../contracts';
import type { ReadingContext } from '../context';
import type { Clues } from '../readers/clues';
import { itemAt } from '../readers/positions';
import type { ReplyReading } from '../types';
import type { Draft } from './draft';
import { countDetails, hasPlace, isMine, isPlace, says, valuesIn } from './evidence';
import { readFacts } from './facts';

const ask = (text: string): ReplyReading => ({ kind: 'reply', outcome: 'clarify', text });

export const homeOf = (query: Query | null | undefined) =>
  query && 'home' in query ? query.home : undefined;

/** The home named in the message. An MLS number is surer than an address, and a city said apart still places it. */
function namedHome(clues: Clues): HomeReference | undefined {
  const home = clues.homes.find(({ isMlsNumber }) => isMlsNumber) ?? clues.homes[0];
  if (!home) return undefined;
  const places = clues.wishes.filter(
    ({ feature, stance }) => /^(city|zip)$/.test(feature.field) && stance === 'want',
  );
  const place = !home.isPlaced && places.length === 1 ? places.flatMap(valuesIn)[0] : undefined;
  return { address: [home.address, place].filter(Boolean).join(', ').slice(0, 200) };
}

/** The home that "it" or "the second one" stands for. */
function impliedHome(clues: Clues, { previous }: ReadingContext): HomeReference | undefined {
  if (!previous || (hasPlace(clues) && clues.position === undefined)) return undefined;
  const results =
    previous.query?.kind === 'agents' || previous.query?.kind === 'offices' ? [] : previous.resultIds;
  const isSingle =
    previous.query?.kind === 'search' && (results.length === 1 || (previous.query.sort && says(clues, 'it')));
  const listingKey =
    clues.position === undefined ? (isSingle ? results[0] : undefined) : itemAt(results, clues.position);
  if (listingKey) return { listingKey };
  const center = previous.query && 'criteria' in previous.query ? previous.query.criteria.near : undefined;
  return clues.position === undefined
    ? (homeOf(previous.query) ?? (center && { address: center.address }))
    : undefined;
}

function reviewFocus(clues: Clues, isOwn: boolean): ReviewQuery['focus'] | undefined {
  if (says(clues, 'review'))
    return says(clues, 'price', 'overpriced') && !says(clues, 'marketing', 'stalled')
      ? 'pricing'
      : says(clues, 'marketing') && !says(clues, 'price', 'stalled')
        ? 'marketing'
        : 'feedback';
  if (says(clues, 'comps')) return undefined;
  if (says(clues, 'marketing') && !says(clues, 'lookup'))
    return says(clues, 'stalled') ? 'feedback' : 'marketing';
  if (says(clues, 'overpriced')) return isOwn || !says(clues, 'buyer') ? 'pricing' : undefined;
  return says(clues, 'stalled') && !says(clues, 'buyer') && !(says(clues, 'worth') && !isOwn)
    ? 'feedback'
    : undefined;
}

function withoutAddress(
  clues: Clues,
  focus: ReviewQuery['focus'] | undefined,
): Draft | ReplyReading | undefined {
  const [named] = [...clues.streets, ...clues.wishes.filter(({ feature }) => isPlace(feature.field))];
  const isOneOfMine = isMine(clues) && !/\b(listings|actives|pendings|solds)\b/i.test(clues.message.text);
  if (
    focus &&
    (says(clues, 'review')
      ? isMine(clues) || clues.streets.length > 0
      : isOneOfMine || clues.streets.length > 0)
  ) {
    return {
      query: { kind: 'review', focus, ...(named && { home: { address: clues.message.quote(named) } }) },
      unused: [],
    };
  }
  if (!says(clues, 'comps') && !(says(clues, 'worth') && clues.streets.length > 0)) return undefined;
  const [street] = clues.streets;
  if (street) return { query: { kind: 'comps', home: { address: clues.message.quote(street) } }, unused: [] };
  return hasPlace(clues) && countDetails(clues) + clues.periods.length > 0
    ? undefined
    : ask('Which home? Give me its street address or MLS number.');
}

/** Comps, a review or a look at one home; nothing if the message is not about one. */
export function readHomeQuestion(clues: Clues, context: ReadingContext): Draft | ReplyReading | undefined {
  if (clues.center && !says(clues, 'comps', 'worth')) return undefined;
  const earlier = context.previous?.query;
  const isOwn = isMine(clues) || says(clues, 'seller') || earlier?.kind === 'review';
  const focus = reviewFocus(clues, isOwn);
  const isAsked = focus !== undefined || says(clues, 'comps', 'worth', 'lookup');
  const isAboutIt =
    clues.position !== undefined ||
    (isAsked &&
      clues.streets.length === 0 &&
      clues.metrics.length === 0 &&
      (says(clues, 'it', 'comps') || homeOf(earlier) !== undefined) &&
      !says(clues, 'afresh'));
  const home = namedHome(clues) ?? (isAboutIt ? impliedHome(clues, context) : undefined);
  if (!home)
    return clues.position === undefined || hasPlace(clues) || says(clues, 'agents', 'offices', 'who')
      ? withoutAddress(clues, focus)
      : ask("That isn't among the results shown. Which home do you mean?");

  const others = clues.homes
    .filter(({ isMlsNumber }) => isMlsNumber === clues.homes.some((each) => each.isMlsNumber))
    .slice(1);
  if (focus) return { query: { kind: 'review', home, focus }, unused: others };
  if (!isAsked && earlier?.kind === 'review' && (!earlier.home || says(clues, 'again') || isMine(clues)))
    return { query: { ...earlier, home }, unused: others };
  const isBare =
    !isAsked &&
    earlier?.kind !== 'comps' &&
    earlier?.kind !== 'compsEdit' &&
    context.previous?.outcome !== 'clarify';
  const isLookup =
    !says(clues, 'comps', 'worth', 'overpriced') &&
    (says(clues, 'lookup') ||
      (isBare &&
        (clues.homes.length === 0 || clues.homes.every(({ isMlsNumber }) => isMlsNumber)) &&
        !says(clues, 'price', 'sell')));
  if (isLookup) return { query: { kind: 'lookup', home }, unused: others };

  const { facts, unused } = readFacts(clues);
  const limits = [
    ...(clues.radius ? [clues.radius] : []),
    ...clues.periods.filter(({ isYears }) => !isYears),
  ];
  return {
    query: { kind: 'comps', home, ...(Object.keys(facts).length > 0 && { facts }) },
    unused: [...others, ...unused, ...limits],
  };
}
