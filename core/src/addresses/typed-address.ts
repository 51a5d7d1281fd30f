import { isTypoOf, squeeze } from './likeness';
import { looksLikeUnit, splitAddress, unitKeyOf } from './street-line';
import { nameOf, readStreet, type Street, wordsOf } from './streets';
import { DIRECTIONS, stateCode, STREET_SUFFIXES } from './vocabulary';

const MOST_STREET_WORDS = 8;
const MOST_STATE_WORDS = 3;
const ZIP = /^\d{5}(-\d{4})?$/;

const OFTEN_MISSPELLED = 'street avenue drive court boulevard circle terrace parkway place'.split(' ');

/** One way to divide an address. Only the known streets can tell whether "West" ends the street or starts the city. */
export interface Division {
  street: Street;
  streetWords: string[];
  unit: string | null;
  /** What is left for the city and state. */
  locality: string[];
}

export interface TypedAddress {
  houseNumber: string | null;
  zip: string | null;
  divisions: Division[];
}

function spellingsOf(words: string[]) {
  const last = words.at(-1) ?? '';
  const isOdd = words.length > 1 && !STREET_SUFFIXES.has(last);
  const meant = isOdd && OFTEN_MISSPELLED.find((suffix) => isTypoOf(last, suffix));
  return meant ? [words, [...words.slice(0, -1), meant]] : [words];
}

export function readAddress(text: string): TypedAddress {
  const { houseNumber, unit, words: all, streetLength } = splitAddress(text);
  const words = all.at(-1) === 'usa' ? all.slice(0, -1) : all;
  const zip = words.length > 1 && ZIP.test(words.at(-1) ?? '') ? (words.pop() ?? '').slice(0, 5) : null;

  const longest = Math.min(streetLength ?? words.length, MOST_STREET_WORDS);
  const divisions = Array.from({ length: longest }, (_, index) => index + 1).flatMap((length) => {
    const [next = '', ...later] = words.slice(length);
    const isUnit = unit === null && looksLikeUnit(next) && !DIRECTIONS.has(next);
    const rest = isUnit ? later : words.slice(length);
    return spellingsOf(words.slice(0, length)).map((streetWords) => ({
      street: readStreet(streetWords),
      streetWords,
      unit: isUnit ? unitKeyOf([next]) : unit,
      locality: rest.length > 1 && rest[0] === 'in' ? rest.slice(1) : rest,
    }));
  });
  return { houseNumber, zip, divisions };
}

export interface Locality {
  city: string | null;
  state: string | null;
  zip: string | null;
  subdivision: string | null;
}

const keyOfWords = (words: string[]) => squeeze(nameOf(words.map((word) => DIRECTIONS.get(word) ?? word)));

/** The same for "St. Albans" and "Saint Albans". */
export const placeKey = (name: string) => keyOfWords(wordsOf(name));

/** The typed words whole, and without the state where they end in it. */
function possibleNames(locality: string[], state: string | null) {
  const names = [locality];
  for (let length = 1; length <= Math.min(MOST_STATE_WORDS, locality.length); length++) {
    const code = stateCode(locality.slice(-length).join(' '));
    if (code && code === (state ?? code)) names.push(locality.slice(0, -length));
  }
  return names.map(keyOfWords);
}

/** Whether what was typed after the street agrees with where a known street is. A ZIP outranks a city's name. */
export function isAt(known: Locality, locality: string[], zip: string | null) {
  if (zip && known.zip && zip !== known.zip) return false;
  const [first] = locality;
  if (first === undefined) return true;

  const typed = possibleNames(locality, known.state);
  const names = [known.city, known.subdivision].flatMap((name) => (name ? [placeKey(name)] : []));
  if (names.some((name) => typed.some((words) => isTypoOf(words, name)))) return true;
  // In "Maple Ct" and "Oak St NE", the last word is no state or city: it tells of another street.
  if (STREET_SUFFIXES.has(first) || DIRECTIONS.has(first)) return false;
  return typed.includes('') || known.city === null || (zip !== null && zip === known.zip);
}

/** For a street that is not known: the shortest reading that ends in a suffix and leaves only the town. */
export const likelyDivision = ({ divisions }: TypedAddress, town: Locality) =>
  divisions.find(({ street, locality }) => street.suffix !== '' && isAt(town, locality, null)) ??
  divisions.find(({ locality }) => town.city !== null && isAt(town, locality, null)) ??
  divisions.findLast(({ street }) => street.suffix !== '') ??
  divisions.at(-1);
