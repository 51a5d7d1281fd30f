import { type NameKind, standardWord } from '../names/spellings';
import { guessMeanings, type Meanings, type Name, namesOfKind, type Vocabulary } from '../names/vocabulary';
import type { Message, Span } from '../text/message';
import { keyed, phrases, TRADE_WORDS, wordSet } from '../text/phrases';
import { isSmallTalk, SMALL_WORDS } from '../text/small-words';
import { isEnglishWord, isEverydayWord } from '../text/spelling';
import { FEATURES } from './features';

export interface NameMention extends Span {
  kind: NameKind;
  names: Name[];
}

const LONGEST_NAME = 7;
const LONGEST_MISSPELLED_NAME = 3;
/** Looking up a misspelling is the slow step, so a message gets only so many. */
const MOST_GUESSES = 60;

const PREFERENCE: NameKind[] = ['zip', 'city', 'subdivision', 'county', 'office', 'agent'];

const KIND_AFTER = keyed<NameKind>({ county: 'county | parish', subdivision: 'subdivision | neighborhood' });
const KIND_BEFORE = keyed<NameKind>({
  zip: 'zip{,s} | zip code{,s} | zipcode{,s} | postal code',
  city: '{city,town} of',
  subdivision: 'subdivision',
  agent: 'agent | realtor',
  office: 'office | brokerage',
});
const ARTICLE = wordSet('the');
const PLACE_LEAD = phrases(
  'in | near | around | within | inside | try | vs | versus | {how,what} about | same for',
);
const MEMBER_LEAD = phrases(
  'does | did | has | is | hows | by | vs | versus | against | compare | meant | {how,what} about | {compare,compared,compares} {to,with} | {stats,numbers,production,same} {for,on} | look up',
);
const MEMBER_TRAIL = phrases(
  'vs | versus | production | numbers | volume | sides | deals | listings | actives | pendings | solds | sales | stats | market share',
);
const CLIENT_LEAD = phrases(
  '{client,buyer,seller,friend,investor}{,s} {,is,are,named} | mr | mrs | ms | {met,talked,spoke,phone} {,with,to}',
);
const CLIENT_TRAIL = phrases('want{,s} | need{,s} | {is,are} looking | would like | called | family');
const MARKET_TRAIL = phrases('market | prices | trends | agents | offices | for sale');

/** Finds the places, agents and offices of the MLS, and tells them from the same words in their common sense. */
class NameReader {
  private guesses = 0;

  constructor(
    private readonly message: Message,
    private readonly vocabulary: Vocabulary,
  ) {}

  private tokensOf({ from, to }: Span) {
    return this.message.tokens.slice(from, to);
  }

  private keyOf(span: Span) {
    return this.tokensOf(span)
      .map(({ word }) => (word === '/' ? '' : standardWord(word)))
      .join('');
  }

  private isAlone({ from, to }: Span) {
    return !this.message.sameClause(from, from - 1) && !this.message.sameClause(to - 1, to);
  }

  private isPlace(span: Span) {
    const tokens = this.tokensOf(span).filter(({ word }) => word !== 'the');
    const isProper = tokens.every(({ proper }) => proper);
    const isLed = this.message.before(span, PLACE_LEAD, ARTICLE) !== undefined;
    if (tokens.every(({ word, number }) => isSmallTalk(word) || number)) return isLed && isProper;
    // "The View", "Waterfront" and "Golf Course" are criteria unless written as names.
    const isCriterion =
      (this.message.at(FEATURES, span.to - tokens.length)?.to ?? 0) >= span.to ||
      (tokens.length === 1 && TRADE_WORDS.has(tokens[0]?.word ?? ''));
    if (isCriterion) return isLed && isProper;
    if (this.message.before(span, INDEFINITE) && TRADE_WORDS.has(this.message.word(span.to - 1)) && !isProper)
      return false;
    if (tokens.length > 1 || !tokens.every(({ word }) => isEnglishWord(word))) return true;
    const isRare = !tokens.some(({ word }) => isEverydayWord(word));
    return (
      isLed ||
      isProper ||
      this.isAlone(span) ||
      (isRare && this.message.before(span, INDEFINITE) === undefined)
    );
  }

  private isMember(span: Span, kind: NameKind) {
    const { message } = this;
    const tokens = this.tokensOf(span);
    if (message.before(span, CLIENT_LEAD) ?? message.after(span, CLIENT_TRAIL)) return false;
    if (message.after(span, MARKET_TRAIL) && message.word(span.to - 1) === 'estate') return false;
    const isProper = tokens.every(({ proper }) => proper);
    const isCued = Boolean(message.before(span, MEMBER_LEAD) ?? message.after(span, MEMBER_TRAIL));
    if (tokens.every(({ word }) => TRADE_WORDS.has(word))) return isProper && (isCued || tokens.length > 1);
    if (tokens.length > 1) return true;
    const word = message.word(span.from);
    if (isEverydayWord(word)) return isProper && isCued;
    const isListed =
      /^(and|or|add)$/.test(message.word(span.from - 1)) && !message.sameClause(span.from, span.to);
    return (
      isCued ||
      isListed ||
      this.isAlone(span) ||
      (kind === 'office' && (isProper || !this.message.before(span, INDEFINITE)))
    );
  }

  private mentionOf(span: Span, meanings: Meanings | undefined): NameMention | undefined {
    if (!meanings) return undefined;
    const marker = this.message.after(span, KIND_AFTER) ?? this.message.before(span, KIND_BEFORE);
    const named = marker ? namesOfKind(meanings, marker.value) : [];
    if (marker && named.length > 0 && !SMALL_WORDS.has(this.keyOf(span))) {
      return {
        from: Math.min(span.from, marker.from),
        to: Math.max(span.to, marker.to),
        kind: marker.value,
        names: named,
      };
    }
    const fits = (kind: NameKind) => {
      if (kind === 'zip') return this.message.tokens[span.from]?.number?.plain === true;
      return kind === 'agent' || kind === 'office' ? this.isMember(span, kind) : this.isPlace(span);
    };
    const kindIn = (names: Name[]) =>
      PREFERENCE.find((kind) => names.some((name) => name.kind === kind) && fits(kind));
    const kind = kindIn(meanings.full) ?? kindIn(meanings.short);
    return kind && { ...span, kind, names: namesOfKind(meanings, kind) };
  }

  private exact(span: Span) {
    const key = this.keyOf(span);
    const { meanings } = this.vocabulary;
    const isPossessive =
      key.endsWith('s') &&
      (span.to - span.from > 1 || !isEnglishWord(key) || /['’]s$/.test(this.message.quote(span)));
    return (
      this.mentionOf(span, meanings.get(key)) ??
      (isPossessive ? this.mentionOf(span, meanings.get(key.slice(0, -1))) : undefined)
    );
  }

  private misspelled(span: Span) {
    const tokens = this.tokensOf(span);
    const isOdd = (word: string) => !TRADE_WORDS.has(word) && !isEnglishWord(word);
    // Real words are taken for a slip only beside a word of some name: "cedar hallow", "pool landing".
    const isSuspect =
      tokens.some(({ word }) => isOdd(word)) ||
      (tokens.length > 1 &&
        tokens.some(({ word }) => !TRADE_WORDS.has(word) && this.vocabulary.words.has(word)));
    const ends = [tokens[0], tokens.at(-1)];
    if (
      !isSuspect ||
      ends.some((token) => token?.number ?? (SMALL_WORDS.has(token?.word ?? '') && token?.word !== 'w'))
    )
      return undefined;
    if (this.guesses++ >= MOST_GUESSES) return undefined;
    return this.mentionOf(span, guessMeanings(this.vocabulary, this.keyOf(span)));
  }

  /** A ZIP that the MLS lacks is still a criterion: it matches nothing. */
  private unknownZip(span: Span): NameMention | undefined {
    const value = this.message.word(span.from);
    const isLed =
      this.message.before(span, KIND_BEFORE)?.value === 'zip' ||
      (this.message.word(span.from - 1) === 'in' && !value.endsWith('00'));
    if (!isLed || !/^\d{5}$/.test(value) || !this.message.tokens[span.from]?.number?.plain) return undefined;
    return { ...span, kind: 'zip', names: [{ kind: 'zip', value, label: value }] };
  }

  at(from: number) {
    const longest = this.message.runFrom(from, (at) => at >= from + LONGEST_NAME).to;
    for (let to = longest; to > from; to--) {
      const span = { from, to };
      const mention =
        this.exact(span) ?? (to - from <= LONGEST_MISSPELLED_NAME ? this.guess(span) : undefined);
      if (mention) return mention;
    }
    return this.unknownZip({ from, to: from + 1 });
  }

  /** A guess must not swallow a neighbor of a name that is spelled right, as in "Lakemont is". */
  private guess(span: Span) {
    const mention = this.misspelled(span);
    if (!mention || span.to - span.from === 1) return mention;
    const parts = [this.exact({ ...span, to: span.to - 1 }), this.exact({ ...span, from: span.from + 1 })];
    const isPadded = parts.some(
      (part) =>
        part && this.vocabulary.meanings.get(this.keyOf(part))?.full.includes(mention.names[0] as Name),
    );
    return isPadded ? undefined : mention;
  }
}

const INDEFINITE = phrases('a | an | no | with');

/** The name that starts at a position, if one does. */
export const nameAt = (message: Message, vocabulary: Vocabulary, at: number) =>
  new NameReader(message, vocabulary).at(at);

export function readNames(message: Message, vocabulary: Vocabulary): NameMention[] {
  const reader = new NameReader(message, vocabulary);
  return message.scan((at) => reader.at(at));
}
