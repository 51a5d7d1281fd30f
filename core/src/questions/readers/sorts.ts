import type { Sort } from '../../contracts';
import { cover, type Message, spanAt } from '../text/message';
import { keyed, phrases, table, wordSet } from '../text/phrases';
import { DOM, PRICE_PER_SQFT, SQFT, UNITS } from './units';

type SortField = Sort['field'];

const up = (field: SortField, words: string) => [{ field, descending: false }, words] as const;
const down = (field: SortField, words: string) => [{ field, descending: true }, words] as const;

/** Words that give a direction, and a field unless another is named: "cheapest", "cheapest per sq ft". */
const SUPERLATIVES = table<Sort>([
  up('price', 'cheapest | least expensive | most affordable | lowest priced | cheap to expensive'),
  down('price', 'most expensive | priciest | highest priced | top priced'),
  up('sqft', 'smallest | tiniest'),
  down('sqft', 'biggest | largest | most {space,spacious,room} | roomiest'),
  up('dom', 'newest | freshest | latest | most recent{,ly} | just listed | newly listed | recent 1st'),
  down('dom', 'longest | stalest'),
  up('yearBuilt', 'oldest'),
]);

const DIRECTIONS = table([
  [
    false,
    'lowest | least | fewest | shortest | ascending | asc | {low,lowest,small,smallest} to {high,highest,large,largest,big,biggest} | low 1st | best',
  ],
  [
    true,
    'highest | most | top | descending | desc | {high,highest,big,biggest,large,largest} to {low,lowest,small,smallest} | high 1st',
  ],
]);

const SORT_FIELDS = keyed<SortField>({
  price: '{,list,sale,sold,asking,close} price{,s} | sale{,s}',
  pricePerSqft: PRICE_PER_SQFT,
  sqft: `${SQFT} | size | living {area,space} | footage`,
  lotSqft: 'lot{,s} {,size} | acreage | land | yard{,s} | acres',
  yearBuilt: 'year built | built | build{,s} | construction | year | age',
  dom: `${DOM} | days | on {,the} market`,
  beds: 'beds | bedrooms',
  baths: 'baths | bathrooms',
  garage: 'garage',
  hoaFee: 'hoa {,fee,fees,dues} | dues',
  closeDate: '{close,closing,sold,sale} date | date {sold,closed}',
  listDate: '{list,listing} date | date listed | date',
});

const BY = phrases(
  '{sort,sorted,order,ordered,rank,ranked,arrange} {,it,them,those,these,that} {by,on} | by',
);
const SORT_WORDS = phrases(
  'sort{,ed} | order{,ed} | 1st | on top | at the top | to {smallest,largest,oldest,newest,most expensive,cheapest,lowest,highest}',
);
const BRIDGE = wordSet('the on by in of');
/** Fields of which more comes first, unless the agent says otherwise. */
const MOST_FIRST = new Set<SortField>([
  'sqft',
  'lotSqft',
  'yearBuilt',
  'beds',
  'baths',
  'garage',
  'closeDate',
  'listDate',
]);
const DATES = new Set<SortField>(['yearBuilt', 'closeDate', 'listDate']);
const MOST_RESULTS = 50;

/** The order asked for. `earlier` supplies the field in "highest first". */
export function readSort(message: Message, earlier: Sort | undefined): Sort | undefined {
  const led = message.find(BY).flatMap((by) => {
    const field = message.after(by, SORT_FIELDS, BRIDGE);
    return field ? [{ ...cover(by, field), value: field.value }] : [];
  })[0];
  const directions = message.find(DIRECTIONS);
  const isRun = ({ from, to }: { from: number; to: number }) =>
    to - from > 1 || /^(asc|desc)/.test(message.word(from)) || message.word(to) === '1st';
  const superlative = message
    .find(SUPERLATIVES)
    .find(
      ({ from, to }) =>
        !directions.some((run) => run.from === from && run.to > to) &&
        !/^(their|my|his|her|our)$/.test(message.word(from - 1)),
    );
  const direction = superlative
    ? undefined
    : directions.find(
        (each) =>
          isRun(each) ||
          message.after(each, SORT_FIELDS, BRIDGE) ||
          (led && /est$/.test(message.word(each.from))),
      );
  const word = superlative ?? direction;
  const adjacent =
    word && (message.after(word, SORT_FIELDS, BRIDGE) ?? (direction && message.before(word, SORT_FIELDS)));
  const isIdle = superlative?.value.field === 'dom' && adjacent?.value === 'price';
  const named = led ?? (isIdle ? undefined : adjacent);
  if (!word && !led) return undefined;
  message.claim(
    word,
    named?.value === 'price' && /^sales?$/.test(message.word(named.from)) && named.to === named.from + 1
      ? undefined
      : named,
  );
  message.take(SORT_WORDS);

  const isOldestListing =
    superlative?.value.field === 'yearBuilt' &&
    (named?.value === 'dom' || /^listings?$/.test(message.word(superlative.to)));
  if (isOldestListing) return { field: 'dom', descending: true };
  const field = named?.value ?? superlative?.value.field ?? earlier?.field ?? 'price';
  // The newest listing has the fewest days, but the latest date.
  if (superlative?.value.field === 'dom' && DATES.has(field))
    return { field, descending: !superlative.value.descending };
  return { field, descending: superlative?.value.descending ?? direction?.value ?? MOST_FIRST.has(field) };
}

const LIMIT_LEAD = phrases('top | best | 1st | {give,show} me {,the} | just the | limit {,it} to');
const LIMIT_TRAIL = phrases(
  'cheapest | most | least | biggest | largest | smallest | newest | latest | oldest | highest | lowest | top | best | busiest',
);

/** "Top 5", "the 3 cheapest". */
export function readLimit(message: Message) {
  const [limit] = message.scan((at) => {
    const figure = message.numberAt(at);
    if (!figure?.plain || figure.value < 1 || figure.value > MOST_RESULTS || message.word(at) === '1')
      return undefined;
    const isMeasure =
      message.at(UNITS, at + 1) ??
      ((/^(\/|\+|-|to|or|x|by|plus|s)$/.test(message.word(at + 1)) && message.word(at - 1) !== 'top') ||
        message.numberAt(at + 1));
    const isLimit =
      !isMeasure && (message.before(spanAt(at), LIMIT_LEAD) ?? message.after(spanAt(at), LIMIT_TRAIL));
    return isLimit ? { ...spanAt(at), value: figure.value } : undefined;
  });
  message.claim(limit);
  return limit?.value;
}
