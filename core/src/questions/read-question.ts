import type { Query } from '../contracts';
import type { ReadingContext } from './context';
import { screenQuestion } from './fair-housing/screen-question';
import { askAboutNamesakes, completeWith, pickCandidate } from './queries/choices';
import { buildCompsEdit, isAboutSubject, readEdits } from './queries/comp-edits';
import { criteriaOf, type Draft } from './queries/draft';
import { countDetails, hasPlace, namesHomes, quoteAll, says, wanted } from './queries/evidence';
import { readFacts } from './queries/facts';
import { homeOf, readHomeQuestion } from './queries/home-question';
import { readMarketQuestion } from './queries/market-question';
import { declineOffTopic, quoted, reply, smallTalk } from './queries/replies';
import { type Clues, readClues, type Setting } from './readers/clues';
import { NEARBY_MILES } from './readers/radius';
import { Message } from './text/message';
import type { Reading } from './types';

const BLANK = /\[(address|city or ZIP)\]/;

function settingOf({ today, vocabulary, previous }: ReadingContext): Setting {
  const query = previous?.query;
  const earlier = criteriaOf(query);
  return {
    today,
    vocabulary,
    earlier,
    earlierSort: query?.kind === 'search' ? query.sort : undefined,
    isAboutHome: query ? !('criteria' in query) : previous?.outcome === 'clarify',
    isAboutPeriod:
      query?.kind === 'search'
        ? earlier.closeDate !== undefined ||
          earlier.listDate !== undefined ||
          earlier.status?.includes('closed') === true
        : query != null && 'criteria' in query,
    hasResults: (previous?.resultIds.length ?? 0) > 0,
  };
}

const asIs = (query: Query): Reading => ({ kind: 'query', query, unread: [], notes: [] });

/** Says so wherever the agent's words were read more loosely than they were meant. */
function notesOn(clues: Clues, query: Query) {
  const notes = [...clues.unrated];
  const access = quoteAll(clues, wanted(clues, 'accessible'));
  if (access.length > 0)
    notes.push(
      `I read ${quoted(access)} as listings that record any accessibility feature, so confirm the details.`,
    );
  const isMedian = query.kind === 'stats' && /^(median|saleTo)/.test(query.metric ?? '');
  if (isMedian && says(clues, 'mean'))
    notes.push('This is the median, which a few unusual sales sway less than an average.');
  return notes;
}

/** A place that the MLS lacks is asked about: figures for the whole MLS would mislead. */
function unknownPlace(clues: Clues) {
  const { message } = clues;
  if (hasPlace(clues) || clues.homes.length > 0 || message.tokens.at(-1)?.sentence !== 0) return undefined;
  const names = clues.unread.filter(
    ({ from, to }) =>
      /^(in|for|about)$/.test(message.word(from - 1)) &&
      message.tokens.slice(from, to).every(({ proper, raw }) => proper && /\p{Ll}/u.test(raw)),
  );
  return names.length > 0
    ? reply(
        'clarify',
        `I don't find ${quoted(quoteAll(clues, names))} among this MLS's places, agents or offices. Check the spelling, or try a ZIP.`,
      )
    : undefined;
}

function finish(clues: Clues, { query, unused }: Draft): Reading {
  const isAboutMarket = 'criteria' in query;
  const radius = isAboutMarket && clues.radius && !query.criteria.near ? [clues.radius] : [];
  const spans = isAboutMarket
    ? [...clues.unread, ...clues.streets, ...radius]
    : query.kind === 'compsEdit'
      ? clues.unread
      : clues.unread.filter(
          ({ from }) => /^(with|has|a|new)$/.test(clues.message.word(from - 1)) && query.kind === 'comps',
        );
  const reading = {
    kind: 'query',
    query,
    unread: quoteAll(clues, [...spans, ...unused]),
    notes: notesOn(clues, query),
  } as const;
  return askAboutNamesakes(clues, query) ?? (isAboutMarket ? unknownPlace(clues) : undefined) ?? reading;
}

/** "What's for sale nearby?" after a question about one home. */
function aroundHome(clues: Clues, { previous }: ReadingContext): Clues {
  const home = homeOf(previous?.query);
  if (
    !home ||
    !('address' in home) ||
    clues.center ||
    hasPlace(clues) ||
    !(clues.radius ?? says(clues, 'nearby', 'there'))
  )
    return clues;
  const center = { from: 0, to: 0, address: home.address, isMlsNumber: false, isPlaced: true };
  return { ...clues, center, radius: clues.radius ?? { from: 0, to: 0, miles: NEARBY_MILES } };
}

/** Words about a place alone, such as "best pizza in Lakemont", are no search. */
const isStray = (clues: Clues, { query }: Draft, { previous }: ReadingContext) =>
  query.kind === 'search' &&
  clues.unread.length > 0 &&
  !namesHomes(clues) &&
  countDetails(clues) === 0 &&
  wanted(clues, 'status').length === 0 &&
  !clues.sort &&
  !says(clues, 'list', 'wish', 'again') &&
  (!previous?.query ||
    /^(who|whos|whats|what|how|when|where|why|is|does|tell|write)$/.test(clues.message.word(0))) &&
  clues.message.tokens.length > 3 &&
  !clues.wishes.some(({ from }) => from === 0);

/** Reads one message of a conversation into the Query that it asks, or into a reply where it asks none. */
export function readQuestion(text: string, context: ReadingContext): Reading {
  const { vocabulary, previous, hasCompSet } = context;
  const screening = screenQuestion(text, vocabulary);
  if (screening.verdict === 'refuse') return reply('refused', screening.text);
  const blank = BLANK.exec(text)?.[1];
  if (blank) return reply('clarify', `Type the ${blank} in place of the brackets.`);

  const isName = (word: string) => vocabulary.words.has(word);
  const waiting = previous?.query;
  const chosen =
    waiting && previous.candidates.length > 0 ? pickCandidate(text, previous.candidates, isName) : undefined;
  if (waiting && chosen) return asIs(completeWith(waiting, chosen, previous.candidates));

  const setting = settingOf(context);
  const isWaitingForFacts = waiting?.kind === 'comps' && previous?.outcome === 'clarify';
  if (hasCompSet && !isWaitingForFacts && (setting.isAboutHome || /\b(comps?|subject)\b/i.test(text))) {
    const message = new Message(text, isName);
    const edits = readEdits(message);
    const rest = readClues(message, setting);
    const draft = buildCompsEdit(edits, rest);
    if (draft) return finish(rest, draft);
  }

  const clues = aroundHome(readClues(new Message(text, isName), setting), context);
  if (isWaitingForFacts && isAboutSubject(clues)) {
    const { facts, unused } = readFacts(clues);
    if (Object.keys(facts).length > 0)
      return finish(clues, { query: { ...waiting, facts: { ...waiting.facts, ...facts } }, unused });
  }
  const found =
    declineOffTopic(clues) ?? readHomeQuestion(clues, context) ?? readMarketQuestion(clues, context);
  if (found && 'kind' in found) return found;
  return found && !isStray(clues, found, context) ? finish(clues, found) : smallTalk(clues);
}
