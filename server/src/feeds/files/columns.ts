import { stateCode } from '@mls/core/addresses';
import { quoted } from '../notes';
import { ALTERNATIVES, STATUS_FIELDS, statusSpelled, TYPE_FIELDS } from '../records/classify';
import { headerMatcher } from '../records/header-names';
import { LISTING_HEADERS, type ListingField } from '../records/headers';
import { cleanCell } from '../records/values';
import type { Mapping } from './mapping';
import { isLabel, plainDigits } from './notation';
import type { MatchHeader, Table } from './table';

export interface Column<Field> {
  index: number;
  header: string;
  field: Field;
  rank: number;
  isLabel: boolean;
}

/** Fields in which every column has a say. */
const SHARED: string[] = [...STATUS_FIELDS, ...TYPE_FIELDS];

const matchKnownHeader = headerMatcher(LISTING_HEADERS);

/** `St` heads the status in one export and the state in another, and only its values can tell. */
function matchSt(sample: string[]): ListingField | undefined {
  if (sample.length > 0 && sample.every(stateCode)) return 'StateOrProvince';
  return sample.some(statusSpelled) ? 'MlsStatus' : undefined;
}

export function listingMatcher({ columns }: Mapping): MatchHeader<ListingField> {
  const told = new Map(Object.entries(columns));
  return (header, sample) => {
    const field = told.get(header.toLowerCase());
    if (field) return field === 'ignore' ? undefined : { field, rank: -1 };
    if (!/^st\.?$/i.test(header)) return matchKnownHeader(header);
    const shown = matchSt(sample);
    return shown && { field: shown, rank: Infinity };
  };
}

/** Which columns of a table are read, and as what. */
export class Columns<Field extends string> {
  readonly used: Column<Field>[];
  /** Pairs that claim one field equally. They must agree in every row. */
  readonly rivals: [Column<Field>, Column<Field>][] = [];

  /** Copying an object that has every key is several times faster than adding the keys to each row's. */
  private readonly blank: Partial<Record<Field, string>>;

  constructor(
    private readonly table: Table,
    match: MatchHeader<Field>,
  ) {
    const known = table.header.flatMap((header, index) => {
      const found =
        header &&
        match(
          header,
          table.sample.flatMap((row) => row[index] || []),
        );
      return found ? [{ ...found, header, index, isLabel: isLabel(found.field) }] : [];
    });
    this.used = [];
    for (const column of known.sort((a, b) => a.rank - b.rank)) {
      const first = SHARED.includes(column.field) ? undefined : this.of(column.field);
      if (!first) this.used.push(column);
      else if (first.rank === column.rank) this.rivals.push([first, column]);
    }
    this.blank = Object.fromEntries(this.used.map(({ field }) => [field, ''])) as typeof this.blank;
  }

  of(field: Field) {
    return this.used.find((column) => column.field === field);
  }

  /** The cells that are read, by field. No other cell goes further than this. */
  pick(row: string[]) {
    const cells = { ...this.blank };
    for (const column of this.used) {
      const { field } = column;
      const cell = cleanCell(row[column.index] ?? '');
      const text = column.isLabel ? plainDigits(cell) : cell;
      const earlier = cells[field];
      cells[field] = earlier ? earlier + ALTERNATIVES + text : text;
    }
    return cells;
  }

  describe() {
    const { name, header } = this.table;
    const read = this.used.toSorted((a, b) => a.index - b.index);
    const ignored = header.filter((text, index) => text && !read.some((column) => column.index === index));
    const standard = read.filter((column) => column.header === column.field);
    return [
      `Columns of ${name}:`,
      ...read
        .filter((column) => !standard.includes(column))
        .map((column) => `  ${quoted(column.header)} is read as ${column.field}`),
      ...(standard.length > 0
        ? [`  Read under their RESO names: ${standard.map((column) => column.field).join(', ')}`]
        : []),
      ...(ignored.length > 0 ? [`  Ignored and not stored: ${ignored.map(quoted).join(', ')}`] : []),
    ].join('\n');
  }
}
