import type { Query } from '../../contracts';
import type { ReadingContext } from '../context';
import type { Clues } from '../readers/clues';
import { criteriaOf, type Draft } from './draft';
import { countDetails, hasPlace, hasStatus, isMine, isPlace, namesHomes, says, wanted } from './evidence';
import { buildProduction } from './production';
import { buildSearch } from './search';
import { buildStats } from './stats';

type Subject = 'search' | 'stats' | 'production';

const BUILDERS = { search: buildSearch, stats: buildStats, production: buildProduction };

const SUBJECTS: Partial<Record<Query['kind'], Subject>> = {
  search: 'search',
  stats: 'stats',
  agents: 'production',
  offices: 'production',
};

const namesMember = (clues: Clues) => wanted(clues, 'agent').length + wanted(clues, 'office').length > 0;

const isForSale = (clues: Clues) => hasStatus(clues, 'active', 'pending', 'expired', 'withdrawn');

function asksProduction(clues: Clues, before: Subject | undefined) {
  const hasMeasure = says(clues, 'production', 'sides') || clues.metrics.includes('closedVolume');
  if (isForSale(clues) && !says(clues, 'agents', 'offices')) return false;
  if (namesMember(clues) || says(clues, 'myOffice')) {
    if (
      hasMeasure ||
      clues.metrics.length > 0 ||
      says(clues, 'compare', 'count', 'market', 'marketNoun', 'myself', 'ownFigures')
    )
      return true;
    const isSales = wanted(clues, 'status').some(({ from }) => clues.message.word(from) === 'sales');
    const isListings =
      says(clues, 'homes', 'them', 'have') ||
      clues.listed.length > 0 ||
      clues.sort !== undefined ||
      clues.measures.length > 0;
    if (isListings || (says(clues, 'list') && hasStatus(clues, 'closed'))) return false;
    return (
      isSales ||
      before === 'production' ||
      (before !== 'search' && !hasStatus(clues, 'closed') && !namesHomes(clues) && countDetails(clues) === 0)
    );
  }
  if (says(clues, 'myself', 'ownFigures')) {
    const isListing = says(clues, 'list', 'homes', 'what') && !says(clues, 'count', 'compare');
    return (
      hasMeasure ||
      says(clues, 'ownFigures') ||
      (!isListing && (before === 'production' || says(clues, 'count', 'compare', 'marketNoun')))
    );
  }
  const isRanked = hasMeasure || says(clues, 'ranking') || clues.limit !== undefined;
  if (says(clues, 'agents', 'offices'))
    return (
      isRanked ||
      before === 'production' ||
      ((says(clues, 'who', 'count') || hasStatus(clues, 'closed')) && !says(clues, 'homes'))
    );
  if (says(clues, 'we') && hasMeasure) return true;
  return (
    says(clues, 'who') &&
    isRanked &&
    (says(clues, 'sell', 'production', 'sides') ||
      hasStatus(clues, 'closed') ||
      (!namesHomes(clues) && countDetails(clues) === 0))
  );
}

function asksStats(clues: Clues, before: Subject | undefined) {
  const isListing = says(clues, 'list') && namesHomes(clues);
  const metrics = clues.metrics.filter(
    (metric) => !(metric === 'pendingSales' && !says(clues, 'count', 'trend') && !clues.groupBy),
  );
  if (metrics.length > 0 || clues.groupBy || says(clues, 'middle', 'market', 'share')) return true;
  if (says(clues, 'count')) {
    const isTally =
      hasStatus(clues, 'withdrawn') || (hasStatus(clues, 'pending', 'expired') && clues.periods.length === 0);
    const isOfResults =
      before === 'search' &&
      !hasPlace(clues) &&
      wanted(clues, 'status').length === 0 &&
      !says(clues, 'sell') &&
      clues.measures.length === 0;
    return !isTally && !isOfResults && !isMine(clues) && !namesMember(clues);
  }
  const measures = clues.measures.filter(
    (measure) => measure !== 'newListings' || says(clues, 'trend', 'compare') || before === 'stats',
  );
  const isShopping =
    isListing || clues.quantities.some(({ field }) => field === 'price') || says(clues, 'wish');
  if (measures.some((measure) => measure !== 'medianPrice' && measure !== 'inventory')) return !clues.sort;
  if (measures.length > 0)
    return says(clues, 'trend', 'mean') || !(isShopping || isMine(clues) || namesMember(clues) || clues.sort);
  return (
    says(clues, 'trend', 'mean', 'yearOverYear', 'marketNoun', 'compare') &&
    !isShopping &&
    !clues.sort &&
    before !== 'production' &&
    !(says(clues, 'marketNoun', 'compare') && (isForSale(clues) || countDetails(clues) > 1))
  );
}

/** Whether the message asks for homes in so many words, where the conversation was about figures. */
const asksListings = (clues: Clues) =>
  clues.sort !== undefined ||
  isForSale(clues) ||
  isMine(clues) ||
  (says(clues, 'list') && (says(clues, 'them', 'homes') || hasStatus(clues, 'closed')));

/** Whether the message is a whole question, which owes nothing to the one before. */
function standsAlone(clues: Clues, subject: Subject | undefined, earlier: Query) {
  if (says(clues, 'afresh')) return true;
  const isWidening =
    clues.wishes.some(({ stance }) => stance === 'add' || stance === 'waive' || stance === 'remove') ||
    clues.waived.length > 0;
  if (
    says(clues, 'again', 'them', 'there') ||
    isWidening ||
    /^(and|only|just|but)$/.test(clues.message.word(0))
  )
    return false;
  if (subject === 'production') {
    const isRanking = says(clues, 'agents', 'offices', 'who') && says(clues, 'ranking');
    const isNamed = namesMember(clues) || says(clues, 'myself', 'ownFigures', 'myOffice');
    const isWhole = says(clues, 'production', 'ownFigures') && !says(clues, 'compare');
    return isRanking ? hasPlace(clues) : isNamed && (isWhole || SUBJECTS[earlier.kind] !== 'production');
  }
  if (subject === 'stats') return hasPlace(clues) && !(says(clues, 'compare') && clues.metrics.length === 0);
  if (isMine(clues) || namesMember(clues)) return namesHomes(clues) && !criteriaOf(earlier).agent;
  const hadPlace = Object.keys(criteriaOf(earlier)).some((field) => isPlace(field) || field === 'near');
  const size = countDetails(clues) + wanted(clues, 'type').length + wanted(clues, 'status').length;
  if (!hasPlace(clues)) return namesHomes(clues) && size >= 4;
  return size >= 3 || (namesHomes(clues) && (hadPlace || size >= 2));
}

const hasCriteria = (clues: Clues) =>
  [clues.wishes, clues.quantities, clues.periods, clues.waived, clues.listed].some(
    (found) => found.length > 0,
  ) ||
  [clues.center, clues.radius, clues.sort, clues.limit].some((found) => found !== undefined) ||
  says(clues, 'myOffice') ||
  isMine(clues);

/** A search, a statistic or a ranking, afresh or as a follow-up; nothing if the message asks for none of them. */
export function readMarketQuestion(clues: Clues, context: ReadingContext): Draft | undefined {
  const latest = context.previous?.query ?? undefined;
  const before = latest && !says(clues, 'afresh') ? SUBJECTS[latest.kind] : undefined;
  const asked = asksProduction(clues, before) ? 'production' : asksStats(clues, before) ? 'stats' : undefined;
  const earlier = before && latest && !standsAlone(clues, asked, latest) ? latest : undefined;
  const isFollowUp =
    earlier !== undefined &&
    (hasCriteria(clues) ||
      clues.unread.length > 0 ||
      says(
        clues,
        'everywhere',
        'allTime',
        'sides',
        'dollars',
        'listingSide',
        'buyingSide',
        'count',
        'combined',
        'them',
        'list',
      ));
  if (
    !asked &&
    !isFollowUp &&
    !hasCriteria(clues) &&
    !(says(clues, 'homes') && (says(clues, 'list') || clues.unread.length > 0))
  )
    return undefined;

  const isRankingChange =
    before === 'production' &&
    earlier &&
    asked === 'stats' &&
    clues.metrics.every((metric) => /^closed/.test(metric)) &&
    !says(clues, 'market', 'middle') &&
    clues.measures.length === 0;
  const subject = isRankingChange
    ? 'production'
    : (asked ?? (earlier && !asksListings(clues) ? before : undefined) ?? 'search');
  return BUILDERS[subject]({ clues, context, earlier });
}
