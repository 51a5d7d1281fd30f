/** Each word that headers abbreviate or vary, with its other forms. */
const SYNONYMS = {
  number: 'no num nbr',
  mls: 'ml',
  list: 'listing listed lst',
  close: 'closed closing sold sale sales selling sell settled settlement clsd',
  price: 'pr prc',
  date: 'dt',
  original: 'orig org',
  property: 'prop',
  type: 'typ',
  street: 'st str',
  direction: 'dir directional',
  suffix: 'sfx suf',
  prefix: 'pfx',
  address: 'addr',
  subdivision: 'subdiv subd',
  beds: 'bed bedroom bedrooms br brs bd bds bdrm bdrms bedrms',
  baths: 'bath bathroom bathrooms ba bas bth bths bathrms',
  total: 'tot ttl totl',
  living: 'liv lvg',
  heated: 'htd',
  finished: 'fin',
  above: 'abv',
  below: 'blw',
  grade: 'grd',
  building: 'bldg',
  estimated: 'est',
  acres: 'acre acreage ac',
  size: 'sz',
  year: 'yr',
  built: 'blt',
  garage: 'gar',
  spaces: 'spcs space',
  market: 'mkt',
  cumulative: 'cum',
  agent: 'agt',
  office: 'ofc',
  buyer: 'buyers buying',
  association: 'assoc assn',
  fee: 'fees',
  frequency: 'freq',
};

const STANDARD_WORDS = new Map(
  Object.entries(SYNONYMS).flatMap(([word, forms]) => forms.split(' ').map((form) => [form, word] as const)),
);
const FILLER = new Set([
  'of',
  'or',
  'the',
  'yn',
  'approx',
  'approximate',
  'apx',
  'appx',
  'aprx',
  'apprx',
  'and',
  'in',
]);
const QUALIFIERS = new Set(['total', 'estimated', 'actual']);
/** Puts a header that matches only without its qualifiers after every one that matches as it is. */
const LOOSE_RANK = 100;
const LONGEST_WORD = 16;
const LONGEST_HEADER = 60;
const COUNTED = new Set(['beds', 'baths', 'stories', 'spaces', 'stalls', 'fireplaces']);

/** Text without its case, spaces and punctuation: `Active Under Contract` is `ActiveUnderContract`. */
export const squash = (text: string) => text.toLowerCase().replaceAll(/[^\p{L}\p{N}]/gu, '');

/** The words of a header in a standard form and order: `NO_FULL_BATHS` is `Bathrooms Full`. */
function standardWords(header: string) {
  const words = header
    .replaceAll(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replaceAll(/['’]s/g, '')
    .replaceAll(/[^a-z\d#$%]+/g, ' ')
    .replaceAll(/[#$%]/g, (sign) => ` ${sign === '#' ? 'number' : sign} `)
    .replaceAll(/\b(sq(uare)? ?(ft|feet|foot|footage)|sf)\b/g, 'sqft')
    .replaceAll(/\by n\b/g, '')
    .split(' ')
    .filter((word) => word && !FILLER.has(word))
    .map((word) => STANDARD_WORDS.get(word) ?? word);
  const isCount = words.some((word) => COUNTED.has(word));
  return [...new Set(words)].filter((word) => !(isCount && word === 'number')).sort();
}

/** `Est. Total Living Area` is a living area, but an estimated price or date is not the real one. */
function withoutQualifiers(header: string) {
  const words = standardWords(header);
  const isExact = words.includes('price') || words.includes('date');
  return words.filter((word) => isExact || !QUALIFIERS.has(word)).join(' ');
}

/** Both ways in which a header can match. `$/SqFt` and `Unit #` keep their signs, which change the meaning. */
const keysOf = (header: string) => [
  squash(header.replaceAll('#', 'number').replaceAll('$', 'dollars').replaceAll('%', 'percent')),
  standardWords(header).join(' '),
];

export interface HeaderMatch<Field> {
  field: Field;
  /** The lower, the surer. */
  rank: number;
}

/** `YRBUILT` as `yr built`, where all of it is made of known words. */
function spaced(squashed: string, words: Set<string>): string | undefined {
  if (words.has(squashed)) return squashed;
  for (let end = Math.min(squashed.length - 1, LONGEST_WORD); end > 1; end--) {
    const rest = words.has(squashed.slice(0, end)) && spaced(squashed.slice(end), words);
    if (rest) return `${squashed.slice(0, end)} ${rest}`;
  }
  return undefined;
}

/** Finds the field that a column's header names in one of the tables of headers. */
export function headerMatcher<Field extends string>(table: Record<Field, string>) {
  const matches = new Map<string, HeaderMatch<Field>>();
  for (const field of Object.keys(table) as Field[]) {
    for (const [rank, name] of [field, ...table[field].split(',')].entries()) {
      for (const key of keysOf(name)) if (key && !matches.has(key)) matches.set(key, { field, rank });
    }
  }
  const tableWords = [...matches.keys()].filter((key) => key.includes(' ')).flatMap((key) => key.split(' '));
  const words = new Set(
    [...tableWords, ...STANDARD_WORDS.keys(), ...FILLER].filter((word) => word.length > 1),
  );

  return (header: string): HeaderMatch<Field> | undefined => {
    if (header.length > LONGEST_HEADER) return undefined;
    const bare = header.replace(/\s*\(\$\)$/, '');
    const worded = (/^([a-z]+|[A-Z]+)$/.test(bare) && spaced(bare.toLowerCase(), words)) || bare;
    const exact = [bare, worded]
      .flatMap(keysOf)
      .map((key) => matches.get(key))
      .find(Boolean);
    const loose = matches.get(withoutQualifiers(worded));
    return exact ?? (loose && { field: loose.field, rank: LOOSE_RANK + loose.rank });
  };
}
