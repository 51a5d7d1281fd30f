import { NearMisses } from '../text/near-misses';
import type { Member, MlsNames } from '../types';
import { type NameKind, shortFormsOf, wordsOfName } from './spellings';

export interface Name {
  kind: NameKind;
  /** What a Query holds: a place as the MLS spells it, or a member's id. */
  value: string;
  /** Tells it from every namesake. */
  label: string;
}

/** What one run of words can name: in full, or for short. */
export interface Meanings {
  full?: Name[];
  short?: Name[];
}

/** An MLS's names, indexed by their letters alone so that spacing and punctuation do not matter. */
export interface Vocabulary {
  meanings: ReadonlyMap<string, Meanings>;
  words: ReadonlySet<string>;
  nearMisses: NearMisses;
}

/** What agents enter where there is no subdivision. */
const PLACEHOLDER =
  /^(none|na|no|other|unknown|unk|tbd|0+|notapplicable|notlisted|no(tina?)?subdivision|seeremarks)$/;
/** Ids that cannot be taken for a word or a number. */
const MEMBER_ID = /^[a-z]+\d{2,}$/;
const SHORTEST_FUZZY_KEY = 6;

function labelled(kind: NameKind, { id, name, detail }: Member) {
  return { text: name, name: { kind, value: id, label: `${name} (${detail ? `${detail}, ${id}` : id})` } };
}

function listNames({ cities, zips, subdivisions, counties, agents, offices }: MlsNames) {
  const places = (kind: NameKind, names: string[]) =>
    names.map((text) => ({ text, name: { kind, value: text, label: text } }));
  return [
    ...places('city', cities),
    ...places('zip', zips),
    ...places('subdivision', subdivisions),
    ...places('county', counties),
    ...agents.map((agent) => labelled('agent', agent)),
    ...offices.map((office) => labelled('office', office)),
  ];
}

/** Nearly every key names one thing, so a list is made only when it has a member. */
function file(meanings: Map<string, Meanings>, key: string, as: keyof Meanings, name: Name) {
  let found = meanings.get(key);
  if (!found) meanings.set(key, (found = { full: undefined, short: undefined }));
  const names = found[as];
  if (!names) found[as] = [name];
  else if (names.at(-1) !== name) names.push(name);
}

export function createVocabulary(names: MlsNames): Vocabulary {
  const meanings = new Map<string, Meanings>();
  const allWords = new Set<string>();
  const fuzzyKeys: string[] = [];

  for (const { text, name } of listNames(names)) {
    const words = wordsOfName(text);
    const key = words.join('');
    if (key === '' || PLACEHOLDER.test(key)) continue;
    file(meanings, key, 'full', name);
    if (name.kind !== 'zip') fuzzyKeys.push(key);
    for (const form of shortFormsOf(name.kind, words)) {
      const shortKey = form.join('');
      if (shortKey === key) continue;
      file(meanings, shortKey, 'short', name);
      // A lone first or last name is too like thousands of others to guess at.
      if (name.kind !== 'agent' || form.length > 1) fuzzyKeys.push(shortKey);
    }
    if (name.kind === 'agent' || name.kind === 'office') {
      const id = name.value.toLowerCase().replaceAll(/[^a-z\d]/g, '');
      if (MEMBER_ID.test(id)) file(meanings, id, 'short', name);
    }
    for (const word of words) allWords.add(word);
  }
  const nearMisses = new NearMisses(fuzzyKeys.filter((key) => key.length >= SHORTEST_FUZZY_KEY));
  return { meanings, words: allWords, nearMisses };
}

const LONG_KEY = 9;

/** What a misspelled name means. */
export function guessMeanings(
  { meanings, nearMisses }: Vocabulary,
  key: string,
  mostSlips = 2,
): Meanings | undefined {
  if (key.length < SHORTEST_FUZZY_KEY) return undefined;
  const found = nearMisses
    .closestTo(key, key.length < LONG_KEY ? 1 : mostSlips)
    .flatMap((near) => meanings.get(near) ?? []);
  if (found.length === 0) return undefined;
  return { full: found.flatMap(({ full = [] }) => full), short: found.flatMap(({ short = [] }) => short) };
}

/** The names of one kind. A subdivision takes in its phases and sections; any other full name stands alone. */
export function namesOfKind(meanings: Meanings | undefined, kind: NameKind): Name[] {
  const [full = [], short = []] = [meanings?.full, meanings?.short].map((names) =>
    names?.filter((name) => name.kind === kind),
  );
  const phases =
    kind === 'subdivision' ? short.filter(({ value }) => /\d|\b(ph|phase|sec|section)\b/i.test(value)) : [];
  return [...new Set(full.length > 0 ? [...full, ...phases] : short)];
}

/** The names that spoken words may mean: none if unknown, several if they collide. */
export function resolveName(vocabulary: Vocabulary, kind: NameKind, spoken: string): Name[] {
  const words = wordsOfName(spoken);
  const keys = [words, ...(kind === 'agent' ? [] : shortFormsOf(kind, words))].map((form) => form.join(''));
  const exact = keys
    .map((key) => namesOfKind(vocabulary.meanings.get(key), kind))
    .find((names) => names.length > 0);
  return exact ?? namesOfKind(guessMeanings(vocabulary, words.join('')), kind);
}
