import type { Sort } from '../../contracts';
import { cover, type Message, type Span, spanAt } from '../text/message';
import { keyed, phrases, table, wordSet } from '../text/phrases';
import { DOM, PRICE_PER_SQFT, SQFT, UNITS } from './units';

type SortField = Sort['field'];

interface Order {
  descending: boolean;
  /** What it sorts by unless a field is named: "cheapest", but "cheapest per sq ft". */
  field?: SortField;
  /** It is an order only beside a field: "most bedrooms". */
  needsField?: true;
}

const up = (field: SortField | undefined, words: string) => [{ field, descending: false }, words] as const;
const down = (field: SortField | undefined, words: string) => [{ field, descending: true }, words] as const;

const ORDERS = table<Order>([
  up(
    'price',
    'cheapest | least expensive | most affordable | lowest priced | {any,anything,something} cheaper',
  ),
  down(
    'price',
    'for the most | most expensive | priciest | highest priced | top priced | expensive {,ones} 1st',
  ),
  up('sqft', 'smallest | tiniest'),
  down('sqft', 'biggest | largest | most {space,spacious,room} | roomiest'),
  up('dom', 'newest | freshest | latest | most recent{,ly} | recent 1st'),
  down('dom', 'longest | stalest | oldest listing{,s}'),
  up('yearBuilt', 'oldest'),
  up(undefined, 'lowest | ascending | asc | {low,lowest,small} to {high,highest,large,big} | low 1st'),
  down(undefined, 'highest | descending | desc | {high,highest,big,large} to {low,lowest,small} | high 1st'),
  [{ descending: false, needsField: true }, 'least | fewest | shortest | best'],
  [{ descending: true, needsField: true }, 'most | top'],
]);

const FIELD_NAMES = keyed<SortField>({
  price: '{,list,sale,sold,asking,close} price{,s}',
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
  '{sort,sorted,order,ordered,rank,ranked,arrange} {,it,them,those,these,that} {,by,on} | by',
);
const REVERSE = phrases('reverse {,it,that,the order} | flip {it,that,the order} | other way');
const SORT_WORDS = phrases(
  'sort{,ed} | order{,ed} | 1st | on top | at the top | to {smallest,largest,oldest,newest,most expensive,cheapest,lowest,highest}',
);
const BRIDGE = wordSet('the on by in of');
const POSSESSIVES = wordSet('their his her our');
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

/** The order asked for. `earlier` supplies the field in "highest first". */
export function readSort(message: Message, earlier: Sort | undefined): Sort | undefined {
  if (earlier && message.take(REVERSE).length > 0) return { ...earlier, descending: !earlier.descending };
  const fieldAfter = (span: Span) => message.after(span, FIELD_NAMES, BRIDGE);
  const [led] = message.find(BY).flatMap((by) => {
    const field = fieldAfter(by);
    return field ? [{ ...cover(by, field), value: field.value }] : [];
  });
  const order = message
    .find(ORDERS)
    .find(
      (each) =>
        !message.is(each.from - 1, POSSESSIVES) && (!each.value.needsField || (led ?? fieldAfter(each))),
    );
  if (!order && !led) return undefined;

  const beside =
    order && (fieldAfter(order) ?? (order.value.field ? undefined : message.before(order, FIELD_NAMES)));
  const named = led ?? beside;
  message.claim(order, named);
  message.take(SORT_WORDS);
  const field = named?.value ?? order?.value.field ?? earlier?.field ?? 'price';
  const descending = order?.value.descending ?? MOST_FIRST.has(field);
  // The newest listing has the fewest days but the latest date, and the oldest the most days.
  const isMirrored =
    (order?.value.field === 'dom' && DATES.has(field)) ||
    (order?.value.field === 'yearBuilt' && field === 'dom');
  return { field, descending: descending !== isMirrored };
}

const MOST_RESULTS = 50;
const LIMIT_LEAD = phrases(
  'top | best | 1st | last | latest | {give,show} me {,the} | just the | limit {,it} to',
);
const LIMIT_TRAIL = phrases(
  'cheapest | most | least | biggest | largest | smallest | newest | latest | oldest | highest | lowest | top | best | busiest',
);
const GOES_ON = wordSet('/ + - to or x by plus s');

/** "Top 5", "the 3 cheapest". */
export function readLimit(message: Message) {
  const [limit] = message.read((at) => {
    const span = spanAt(at);
    const figure = message.numberAt(at);
    if (!figure?.plain || figure.value < 2 || figure.value > MOST_RESULTS || message.at(UNITS, at + 1))
      return undefined;
    const isMeasure =
      message.word(at - 1) !== 'top' && (message.is(at + 1, GOES_ON) || message.numberAt(at + 1));
    const isLimit = !isMeasure && (message.before(span, LIMIT_LEAD) ?? message.after(span, LIMIT_TRAIL));
    return isLimit ? { ...span, value: figure.value } : undefined;
  });
  return limit?.value;
}
