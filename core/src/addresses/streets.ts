import numberToWords from 'number-to-words';
import { DIRECTIONS, NAME_WORDS, STREET_SUFFIXES } from './vocabulary';

/** A street with every word in full, so that all its spellings read alike. An absent part is ''. */
export interface Street {
  before: string;
  name: string;
  suffix: string;
  after: string;
}

const ORDINALS = new Map(
  Array.from({ length: 99 }, (_, index) => [
    numberToWords.toWordsOrdinal(index + 1).replace('-', ' '),
    numberToWords.toOrdinal(index + 1),
  ]),
);

/** Lower-case words without accents or punctuation. A hyphen or slash stays only between digits: 12-14, 1/2. */
export const wordsOf = (text: string): string[] =>
  text
    .replaceAll('½', ' 1/2')
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\p{M}'’]|(?<=\b[ns])\.(?=[ew]\b)/gu, '')
    .replaceAll(/(?<=\d)-(?=[a-z]\b)|(?<=\b[a-z])-(?=\d)/g, '')
    .match(/#|[\p{L}\p{N}]+(?:(?<=\d)[-/]\d[\p{L}\p{N}]*)*/gu) ?? [];

function withOrdinals(words: string[]) {
  const result: string[] = [];
  for (const word of words) {
    const compound = ORDINALS.get(`${result.at(-1) ?? ''} ${word}`);
    if (compound) result.pop();
    result.push(compound ?? ORDINALS.get(word) ?? word);
  }
  return result;
}

/** A name's words in full. A lone letter stays, since N St is not North St. */
export const nameOf = (words: string[]) =>
  withOrdinals(words)
    .map((word) => NAME_WORDS.get(word) ?? STREET_SUFFIXES.get(word) ?? word)
    .join(' ');

/** The name is never left empty: West St and Park Ave keep theirs. */
export function readStreet(streetWords: string[]): Street {
  const words = [...streetWords];
  const take = (end: 'pop' | 'shift', table: ReadonlyMap<string, string>) => {
    const part = words.length > 1 && table.get(words.at(end === 'pop' ? -1 : 0) ?? '');
    if (part) words[end]();
    return part || '';
  };
  const isLettered = words.length === 2 && /^ave(nue)?$/.test(words[0] ?? '');
  const after = isLettered ? '' : take('pop', DIRECTIONS);
  const suffix = take('pop', STREET_SUFFIXES);
  const before = take('shift', DIRECTIONS);
  const name = nameOf(words);
  // 5 St is 5th St.
  const isNumbered = suffix !== '' && /^\d{1,3}$/.test(name);
  return { before, name: isNumbered ? numberToWords.toOrdinal(name) : name, suffix, after };
}

export const streetKeyOf = ({ before, name, suffix, after }: Street) =>
  [before, name, suffix, after].filter(Boolean).join(' ');
