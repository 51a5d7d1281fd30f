import { DIRECTIONS, stateCode, STREET_SUFFIXES } from '../../addresses';
import { namesOfKind, type Vocabulary } from '../names/vocabulary';
import { cover, type Message, type Span, spanAt } from '../text/message';
import { phrases, TRADE_WORDS, wordSet } from '../text/phrases';
import { isSmallTalk, SMALL_WORDS } from '../text/small-words';
import { BOUND_BEFORE } from './bounds';
import { nameAt } from './names';
import { UNITS } from './units';

export interface HomeMention extends Span {
  /** As typed, with dictated numbers in digits. */
  address: string;
  isMlsNumber: boolean;
  /** Whether it ends in a city or ZIP. */
  isPlaced: boolean;
}

const LONGEST_STREET = 5;
const LONGEST_ADDRESS = 200;

const MLS_LABEL = phrases('{mls,ml,listing} {#,number,no,id} {,#} | mls');
const UNIT_LABEL = phrases('{unit,apt,apartment,suite,ste,number,no} {,#} | #');
const NOT_A_HOUSE_NUMBER = phrases('/ | - | top | last | past | q | zip | built | in | under | 1st');
/** Suffixes that are rarely anything else. */
const PLAIN_SUFFIXES = wordSet(
  'st street ave avenue rd road dr drive ln lane ct court blvd boulevard pkwy cir circle ter terrace hwy',
);
const ADDRESS_LEAD = phrases(`
  {comp,comps,cma,comparables,value,worth,review,price,pricing,listing,feedback,details,info} {,for,on,of,at,out}
  | {mile,miles,mi,radius} {of,from,around} | near | close to | {now,then} do | {how,what} about | same for | tell me about | look up
`);
const ADDRESS_TRAIL = phrases('comp{,s} | cma | worth | value | {sell,go,list,appraise} {for,at}');

/** Tokens typed without a space between them: "4B", "ML900001". */
function gluedRun(message: Message, from: number): Span {
  const rest = message.runFrom(from + 1, (at) => !message.tokens[at]?.glued || message.word(at) === '/');
  return { from, to: rest.to };
}

function mlsNumberAt(message: Message, from: number): HomeMention | undefined {
  const label = message.at(MLS_LABEL, from);
  const start =
    label && !message.tokens[label.to]?.glued
      ? label.to
      : from + Number(label !== undefined && message.word(from + 1) === '#') * 2;
  const isSplit = /^ml$/.test(message.word(start)) && message.numberAt(start + 1);
  const id = isSplit ? { from: start, to: start + 2 } : gluedRun(message, start);
  const text = message
    .quote(id)
    .replaceAll(' ', '')
    .replace(/^mls(?=\d)/i, '');
  const isId = label ? /^[a-z]{0,4}-?\d{4,}[a-z]?$/i.test(text) : /^([a-z]{1,4}\d{5,}|#\d{6,})$/i.test(text);
  if (!isId || /^(under|over|max|min|zip|sub)/i.test(text)) return undefined;
  const address = /^#?\d/.test(text) ? `MLS# ${text.replace('#', '')}` : text;
  return { from, to: id.to, address, isMlsNumber: true, isPlaced: true };
}

class AddressReader {
  constructor(
    private readonly message: Message,
    private readonly vocabulary: Vocabulary,
    private readonly expectsAddress: boolean,
  ) {}

  private placeAt(at: number) {
    const name = nameAt(this.message, this.vocabulary, at);
    return name?.kind === 'city' || name?.kind === 'zip' ? name : undefined;
  }

  private canNameStreet(at: number) {
    const { message } = this;
    const token = message.tokens[at];
    if (token?.number) return token.number.ordinal;
    return (
      !SMALL_WORDS.has(message.word(at)) ||
      STREET_SUFFIXES.has(message.word(at)) ||
      DIRECTIONS.has(message.word(at)) ||
      (token?.proper === true && token.word !== 'i')
    );
  }

  /** The street's words, up to its last suffix before any city. */
  private street(number: Span): Span | undefined {
    const { message } = this;
    const run = message.runFrom(
      number.to,
      (at) => at >= number.to + LONGEST_STREET || !this.canNameStreet(at),
    );
    let suffixEnd: number | undefined;
    for (let at = run.from + 1; at < run.to && !(suffixEnd && this.placeAt(at)); at++) {
      if (STREET_SUFFIXES.has(message.word(at))) suffixEnd = at + 1;
      if (PLAIN_SUFFIXES.has(message.word(at)) && !DIRECTIONS.has(message.word(at - 1))) break;
    }
    const isPlain =
      suffixEnd !== undefined &&
      PLAIN_SUFFIXES.has(message.word(suffixEnd - 1)) &&
      !this.placeAt(suffixEnd - 1);
    if (isPlain) return { from: run.from, to: suffixEnd ?? run.to };

    const isNameWord = (at: number) =>
      DIRECTIONS.has(message.word(at)) || !TRADE_WORDS.has(message.word(at)) || message.tokens[at]?.number;
    const bare = message.runFrom(
      run.from,
      (at) => at >= run.to || !isNameWord(at) || (at > run.from && this.placeAt(at) !== undefined),
    );
    const street = { from: run.from, to: Math.max(suffixEnd ?? 0, bare.to) };
    if (street.to === street.from || this.placeAt(run.from)?.to === street.to) return undefined;
    const isCued =
      this.expectsAddress || (message.before(number, ADDRESS_LEAD) ?? message.after(street, ADDRESS_TRAIL));
    const isWritten =
      suffixEnd !== undefined && (nameAt(message, this.vocabulary, run.from)?.to ?? 0) < street.to;
    return isCued || (isWritten && !message.before(number, BOUND_BEFORE)) ? street : undefined;
  }

  private unit(at: number): Span | undefined {
    const { message } = this;
    if (!message.sameSentence(at - 1, at)) return undefined;
    const label = message.at(UNIT_LABEL, at);
    const id = gluedRun(message, label?.to ?? at);
    if (
      message.at(UNITS, id.from + 1) ||
      message.word(id.to) === '/' ||
      message.tokens[id.from]?.number?.money
    )
      return undefined;
    if (!label) return /^(\d{1,4}-?[a-z]|[a-z]-?\d{1,4})$/i.test(message.quote(id)) ? id : undefined;
    const hasLetter = /^[b-h]$/.test(message.word(id.to)) && message.sameClause(id.from, id.to);
    return /\d|^[a-z]$/.test(message.word(id.from)) || id.to > id.from + 1
      ? { from: at, to: id.to + Number(hasLetter) }
      : undefined;
  }

  /** The city, state and ZIP that follow a street. */
  private place(from: number) {
    const { message } = this;
    const parts: string[] = [];
    let to = from;
    while (message.sameSentence(from - 1, to)) {
      const at = to + Number(message.word(to) === 'in');
      const place = this.placeAt(at);
      const raw = message.tokens[to]?.raw ?? '';
      const text =
        place?.names[0]?.value ??
        (/^\d{5}$/.test(raw) || (parts.length > 0 && !/^(in|or|me|ok|hi|oh)$/.test(raw) && stateCode(raw))
          ? raw
          : undefined);
      if (text === undefined) break;
      parts.push(text);
      to = place?.to ?? to + 1;
    }
    return { to, text: parts.join(' ') };
  }

  private isHouseNumber(at: number) {
    const { message } = this;
    if (!message.numberAt(at)?.plain || message.before(spanAt(at), NOT_A_HOUSE_NUMBER)) return false;
    const isZip = namesOfKind(this.vocabulary.meanings.get(message.word(at)), 'zip').length > 0;
    const isCounted = message.at(UNITS, at + 1) !== undefined || isSmallTalk(message.word(at + 1));
    return (
      !isZip &&
      (!isCounted || DIRECTIONS.has(message.word(at + 1)) || PLAIN_SUFFIXES.has(message.word(at + 2)))
    );
  }

  private spell({ from, to }: Span) {
    const tokens = this.message.tokens.slice(from, to);
    return tokens
      .map(({ raw, word, number, glued }, at) => (at > 0 && !glued ? ' ' : '') + (number ? word : raw))
      .join('');
  }

  at(from: number): HomeMention | undefined {
    const { message } = this;
    if (!this.isHouseNumber(from)) return undefined;
    const hasLetter = message.tokens[from + 1]?.glued && /^[a-d]$/.test(message.word(from + 1));
    const street = this.street({ from, to: from + 1 + Number(hasLetter) });
    if (!street) return undefined;
    const hasDirection =
      DIRECTIONS.has(message.word(street.to)) &&
      !this.placeAt(street.to) &&
      !message.sameClause(street.to, street.to + 1);
    const streetEnd = street.to + Number(hasDirection && message.sameClause(from, street.to));
    const line = cover({ from, to: streetEnd }, this.unit(streetEnd));
    const place = this.place(line.to);
    const address = [this.spell(line), place.text].filter(Boolean).join(', ').slice(0, LONGEST_ADDRESS);
    return { from, to: place.to, address, isMlsNumber: false, isPlaced: place.text !== '' };
  }
}

/** Street addresses and MLS numbers. Without a suffix, "412 Maple" is one only where an address is expected. */
export function readHomes(message: Message, vocabulary: Vocabulary, expectsAddress: boolean): HomeMention[] {
  const addresses = new AddressReader(message, vocabulary, expectsAddress);
  const homes = message.scan((at) => mlsNumberAt(message, at) ?? addresses.at(at));
  message.claim(...homes);
  return homes;
}

/** A street without a number, as in "my Fox Run Ct listing". */
export function readStreets(message: Message, vocabulary: Vocabulary): Span[] {
  const streets = message.scan((at) => {
    if (!PLAIN_SUFFIXES.has(message.word(at)) || nameAt(message, vocabulary, at)) return undefined;
    let from = at;
    const isNameWord = (before: number) =>
      message.isFree(before) &&
      message.sameClause(before, at) &&
      (!TRADE_WORDS.has(message.word(before)) ||
        Boolean(message.tokens[before]?.proper) ||
        Boolean(message.tokens[before]?.number?.ordinal) ||
        message.word(before) === 'run');
    while (at - from < LONGEST_STREET && isNameWord(from - 1)) from--;
    const isNamed = from < at && /^(my|the|on|our|off|for|of|in)$/.test(message.word(from - 1));
    return isNamed && nameAt(message, vocabulary, from)?.to !== at + 1 ? { from, to: at + 1 } : undefined;
  });
  message.claim(...streets);
  return streets;
}
