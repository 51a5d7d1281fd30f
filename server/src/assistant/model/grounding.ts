import type { Query } from '@mls/core/contracts';
import { SQFT_PER_ACRE } from '@mls/core/format';
import { type Reading, type ReadingContext, screenCopy } from '@mls/core/questions';
import { isEqual } from 'es-toolkit';

/** What a bare number may stand for: "500k", "1.2 mil", "2 acres". */
const SCALES = [1, 1000, 1_000_000, SQFT_PER_ACRE];
/** Keys whose text reaches the agent or the database as the model wrote it. */
const FREE_TEXT = new Set(['address', 'listingKey', 'words', 'note', 'improvements', 'remarks', 'unapplied']);

const figuresIn = (text: string) =>
  (text.match(/\d+(?:,\d{3})*(?:\.\d+)?/g) ?? []).map((figure) => Number(figure.replaceAll(',', '')));
const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

function leavesOf(value: unknown, key = ''): [key: string, value: unknown][] {
  if (Array.isArray(value)) return value.flatMap((item) => leavesOf(item, key));
  if (typeof value !== 'object' || value === null) return [[key, value]];
  return Object.entries(value).flatMap(([name, inner]) => leavesOf(inner, name));
}

/**
 * Whether a model's call holds only what the agent said. Every number, address and note in it must come
 * from the question, the conversation's last Query or results, or the built-in reader's reading.
 */
export function isGrounded(
  call: { query: Query; unapplied: string[] },
  question: string,
  { previous }: ReadingContext,
  builtIn: Reading,
) {
  const known = leavesOf([previous?.query, previous?.resultIds, previous?.candidates, builtIn.query]).map(
    ([, value]) => value,
  );
  const numbers = new Set([
    ...known,
    ...figuresIn(question).flatMap((figure) => SCALES.map((scale) => Math.round(figure * scale * 100) / 100)),
  ]);
  const words = new Set(wordsIn([question, ...known.filter((value) => typeof value === 'string')].join(' ')));
  return leavesOf(call).every(([key, value]) => {
    if (typeof value === 'number') return numbers.has(value) || numbers.has(-value);
    return (
      typeof value !== 'string' || !FREE_TEXT.has(key) || wordsIn(value).every((word) => words.has(word))
    );
  });
}

/** Whether a model's Query leaves out or changes a criterion that the built-in reader found in the same question. */
export function altersCriteria(query: Query, builtIn: Reading) {
  if (builtIn.kind !== 'query' || !('criteria' in builtIn.query)) return false;
  const kept = new Map(Object.entries('criteria' in query ? query.criteria : {}));
  return Object.entries(builtIn.query.criteria).some(([field, value]) => !isEqual(kept.get(field), value));
}

const MOST_PROSE_LENGTH = 600;
const SPELLED_FIGURE =
  /\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|\w+ty|hundred|thousand|million|half|dozen)\b/gi;
/** Figures, and the words that give them a direction. */
const CLAIM =
  /\$?\d+(?:,\d{3})*(?:\.\d+)?(?:%|[KMB]\b)?|\b(above|below|under|over|up|down|higher|lower|more|less|no|not)\b/gi;
/** A capitalized word inside a sentence, with the number before it: a street, a place or a person. */
const NAME = /(?<![.!?]\s|^)(?:\d+ )?\b\p{Lu}[\p{L}'’]+/gu;
const MARKUP = /[[\]<>`#|\\@]|\/\/|www\./;

/** Whether a model's prose states the figures of our own wording in their order, and no name, address or link beyond it. */
export function isFaithful(prose: string, ours: string) {
  const [said, source] = [prose.replaceAll('*', ''), ours.replaceAll(/[*\\]/g, '')];
  const claims = (text: string) => text.toLowerCase().match(CLAIM)?.join(' ');
  const additions = [...(said.match(NAME) ?? []), ...(said.match(SPELLED_FIGURE) ?? [])];
  return (
    said.length > 0 &&
    said.length <= MOST_PROSE_LENGTH &&
    !MARKUP.test(said) &&
    claims(said) === claims(source) &&
    additions.every((phrase) => source.toLowerCase().includes(phrase.toLowerCase())) &&
    screenCopy(said).length === 0
  );
}
