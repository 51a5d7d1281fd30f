import { foldNumbers, mayStartNumber } from '../text/numbers';
import { splitTokens } from '../text/tokens';

export type NameKind = 'city' | 'zip' | 'subdivision' | 'county' | 'agent' | 'office';

const SHORT_FORMS = new Map(
  Object.entries({
    saint: 'st',
    mount: 'mt',
    fort: 'ft',
    pt: 'point',
    pointe: 'point',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    hts: 'heights',
    est: 'estates',
    ests: 'estates',
    dist: 'district',
    assoc: 'associates',
    company: 'co',
  }),
);

/** One form for each word that names write in several. */
export const standardWord = (word: string) => SHORT_FORMS.get(word) ?? word;

/** Most names are plain words, which need no tokens. */
const PLAIN_NAME = /^[a-z]+( [a-z]+)*$/;

function wordsIn(name: string) {
  const lower = name.toLowerCase();
  const words = lower.split(' ');
  if (PLAIN_NAME.test(lower) && !words.some(mayStartNumber)) return words;
  return foldNumbers(splitTokens(name), name)
    .map(({ typed }) => typed)
    .filter((word) => /[\p{L}\d]/u.test(word));
}

export const wordsOfName = (name: string) => wordsIn(name).map(standardWord);

/** Last words that people leave off. */
const TAILS: Partial<Record<NameKind, RegExp>> = {
  subdivision:
    /^(estates|district|addition|addn?|sub|subdivision|condos?|condominiums?|ph|phase|sec|section|unit|no|\d+|[ivx]+|[a-d])$/,
  county: /^(county|parish)$/,
  office:
    /^(realty|realtors?|real|estate|properties|group|homes|team|brokerage|associates|partners|international|and|co|llc|inc|ltd|corp)$/,
};

function shortenings(words: string[], tail: RegExp | undefined): string[][] {
  const shorter = words.slice(0, -1);
  return shorter.length > 0 && tail?.test(words.at(-1) ?? '') ? [shorter, ...shortenings(shorter, tail)] : [];
}

/** The shorter ways to say a name: "Copperleaf" for Copperleaf Properties, "Joan" or "Avery" for Joan K. Avery. */
export function shortFormsOf(kind: NameKind, words: string[]): string[][] {
  if (kind === 'agent') {
    const names = words.filter((word) => !/^(jr|sr|ii|iii|pa|llc)$/.test(word));
    if (words.length === 2 && names.length === 2) return names.map((name) => [name]);
    const [first, last] = [names.slice(0, 1), names.slice(-1)];
    return names.length < 2 ? [] : [[...first, ...last], first, last, names.slice(0, -1), names.slice(1)];
  }
  const forms = [words, ...shortenings(words, TAILS[kind])];
  const brand = kind === 'office' && words.length > 2 ? [words.slice(0, 2)] : [];
  const withoutArticle = words[0] === 'the' ? forms.map((form) => form.slice(1)) : [];
  return [...forms.slice(1), ...brand, ...withoutArticle].filter(
    (form) => form.length > 0 && !/^(and|real)$/.test(form.at(-1) ?? ''),
  );
}
