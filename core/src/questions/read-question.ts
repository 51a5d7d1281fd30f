import type { Query } from '../contracts';
import type { ReadingContext } from './context';
import { screenQuestion } from './fair-housing/screen-question';
import { account } from './queries/account';
import { completeWith, pickCandidate } from './queries/choices';
import { buildCompsEdit, readEdits } from './queries/comp-edits';
import { criteriaOf } from './queries/draft';
import { hasPlace, says } from './queries/evidence';
import { homeOf, readHomeQuestion } from './queries/home-question';
import { readMarketQuestion } from './queries/market-question';
import { supplyFacts } from './queries/missing-facts';
import { declineOffTopic, reply, smallTalk } from './queries/replies';
import { type Clues, readClues, type Setting } from './readers/clues';
import { Message } from './text/message';
import type { Reading } from './types';

/** A quick action's blank, left unfilled. */
const BLANK = /\[(address|city or ZIP)\]/;

function coversPeriod(query: Query | null | undefined) {
  if (query?.kind !== 'search') return query != null && 'criteria' in query;
  const { status = [], listDate } = query.criteria;
  return listDate !== undefined || status.some((each) => each !== 'active');
}

function settingOf({ today, vocabulary, previous }: ReadingContext): Setting {
  const query = previous?.query;
  return {
    today,
    vocabulary,
    earlier: criteriaOf(query),
    earlierSort: query?.kind === 'search' ? query.sort : undefined,
    isAboutHome: query ? !('criteria' in query) : previous?.outcome === 'clarify',
    isAboutPeriod: coversPeriod(query),
    hasResults: Boolean(previous?.resultIds.length),
  };
}

const messageOf = (text: string, { vocabulary }: ReadingContext) =>
  new Message(text, (word) => vocabulary.words.has(word));

const isWaitingForFacts = ({ previous }: ReadingContext) =>
  previous?.query?.kind === 'comps' && previous.outcome === 'clarify';

function readChoice(text: string, context: ReadingContext): Reading | undefined {
  const { query, candidates = [] } = context.previous ?? {};
  const chosen = query && pickCandidate(messageOf(text, context), candidates);
  return chosen
    ? { kind: 'query', query: completeWith(query, chosen, candidates), unread: [], notes: [] }
    : undefined;
}

function readCompsEdit(text: string, context: ReadingContext): Reading | undefined {
  const setting = settingOf(context);
  const isInHand = setting.isAboutHome || /\b(comps?|subject)\b/i.test(text);
  if (!context.hasCompSet || !isInHand || isWaitingForFacts(context)) return undefined;
  const message = messageOf(text, context);
  const edits = readEdits(message);
  const clues = readClues(message, setting);
  const draft = buildCompsEdit(edits, clues);
  return draft && account(clues, draft);
}

/** "What's for sale nearby?" centers on the home in hand. */
function aroundHome(clues: Clues, { previous }: ReadingContext): Clues {
  const home = homeOf(previous?.query);
  const isAround = !hasPlace(clues) && (clues.radius !== undefined || says(clues, 'nearby', 'there'));
  return isAround && home && 'address' in home ? { ...clues, center: { address: home.address } } : clues;
}

function readRequest(text: string, context: ReadingContext): Reading {
  const clues = aroundHome(readClues(messageOf(text, context), settingOf(context)), context);
  const latest = context.previous?.query;
  const found =
    (latest?.kind === 'comps' && isWaitingForFacts(context) ? supplyFacts(latest, clues) : undefined) ??
    declineOffTopic(clues) ??
    readHomeQuestion(clues, context) ??
    readMarketQuestion(clues, context) ??
    smallTalk(clues);
  return 'kind' in found ? found : account(clues, found);
}

/** Reads one message of a conversation into the Query that it asks, or into a reply where it asks none. */
export function readQuestion(text: string, context: ReadingContext): Reading {
  const screening = screenQuestion(text, context.vocabulary);
  if (screening.verdict === 'refuse') return reply('refused', screening.text);
  const blank = BLANK.exec(text)?.[1];
  if (blank) return reply('clarify', `Type the ${blank} in place of the brackets.`);
  return readChoice(text, context) ?? readCompsEdit(text, context) ?? readRequest(text, context);
}
