import { lengthOf, type Message, type Span } from '../text/message';
import { phrases, wordSet } from '../text/phrases';
import { SMALL_WORDS } from '../text/small-words';
import { type FeatureMention, FEATURES } from './features';

const LEAD = phrases(`
  mention{,s,ing} | keyword{,s} | the {word,phrase} | {remarks,descriptions} for
  | {remarks,description,descriptions,comments} {,that} {say,says,mention,mentions,mentioning,contain,contains,containing,include,includes}
`);
const TRAIL = phrases('in {,the} {,public,listing} {remarks,description,descriptions,comments}');
const ARTICLES = wordSet('a an the of');
const QUOTE = /["“][^"“”]{2,60}["”]/g;
const MOST_WORDS = 4;
const MOST_LETTERS = 200;

function quotedSpans({ text, tokens }: Message): Span[] {
  const indexAt = (offset: number) => tokens.filter(({ start }) => start < offset).length;
  return [...text.matchAll(QUOTE)].map(({ 0: quote, index }) => ({
    from: indexAt(index),
    to: indexAt(index + quote.length),
  }));
}

/** Words that the agent wants found in the remarks just as typed: in quotes, or beside "mentions" or "in the remarks". */
export function readLiteralRemarks(message: Message): FeatureMention[] {
  const [leads, trails] = [message.take(LEAD), message.take(TRAIL)];
  if (leads.length + trails.length === 0) return [];
  const endsPhrase = (start: number) => (at: number) =>
    Math.abs(at - start) >= MOST_WORDS || message.is(at, SMALL_WORDS) || message.numberAt(at) !== undefined;
  const led = leads
    .map(({ to }) => to + Number(message.is(to, ARTICLES)))
    .map((from) => message.runFrom(from, endsPhrase(from)));
  const trailed = trails.map(({ from }) => message.runTo(from, endsPhrase(from - 1)));
  const spans = [quotedSpans(message), led, trailed].find((found) => found.length > 0) ?? [];
  // A feature that has a usual wording is left to be read by it.
  const literal = spans.filter(
    (span) => lengthOf(span) > 0 && message.at(FEATURES, span.from)?.value.field !== 'remarks',
  );
  message.claim(...literal);
  return literal.map((span) => ({
    ...span,
    feature: { field: 'remarks', values: [message.quote(span).slice(0, MOST_LETTERS)] },
  }));
}
