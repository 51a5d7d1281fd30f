import { basename } from 'node:path';
import { maxBy } from 'es-toolkit';
import { AppError } from '../../platform/errors';
import type { HeaderMatch } from '../records/header-names';
import { cleanCell } from '../records/values';
import { type Grid, gridsOf } from './formats';

/** How far down the header may be, under titles and notices. */
const TOP_ROWS = 50;
const FEWEST_KNOWN_COLUMNS = 2;

export type MatchHeader<Field> = (header: string, sample: string[]) => HeaderMatch<Field> | undefined;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  name: string;
  header: string[];
  /** The first rows under the header. */
  sample: string[][];
  /** The rows that are not blank, in runs. */
  rows: () => AsyncGenerator<Row[]>;
}

export const unreadable = (name: string, cause: string) =>
  new AppError('invalid', `Cannot import ${name}: ${cause.replace(/\.$/, '')}. Nothing was changed.`);

const causeOf = (error: unknown) =>
  (error instanceof Error ? error.message : String(error)).replaceAll(/\p{Cc}/gu, ' ');

/** Finds the table in a file: the sheet or separator, and the row, under which the most headers are known. */
export async function openTable(file: string, match: MatchHeader<string>): Promise<Table> {
  const name = basename(file);
  const grids = await gridsOf(file).catch((error: unknown) => {
    throw unreadable(name, causeOf(error));
  });
  const candidates = await Promise.all(grids.map((grid) => findHeader(grid, match)));
  const best = maxBy(candidates, ({ known }) => known);
  if (!best || best.known < FEWEST_KNOWN_COLUMNS) {
    const fault = candidates.find((candidate) => candidate.fault)?.fault;
    throw unreadable(
      name,
      fault ?? 'it has no row of column names that are known (name the columns with --column)',
    );
  }
  const twins = candidates.filter(({ known }) => known === best.known);
  const parts = twins.filter(({ header }) => header.join() === best.header.join());
  return {
    name,
    header: best.header,
    sample: best.sample,
    // A workbook may go on over several sheets.
    async *rows() {
      for (const { grid, place } of parts) yield* rowsUnder(grid, place, name);
    },
  };
}

async function findHeader(grid: Grid, match: MatchHeader<string>) {
  const top: string[][] = [];
  let fault: string | undefined;
  try {
    for await (const rows of grid()) {
      top.push(...rows.slice(0, TOP_ROWS).map((row) => row.map(cleanCell)));
      if (top.length >= TOP_ROWS) break;
    }
  } catch (error) {
    // Under the wrong separator any file may look broken. Under the right one, reading the rows reports it.
    fault = causeOf(error);
  }
  const counts = top.map((row) => row.filter((cell) => cell && match(cell, [])).length);
  const known = Math.max(0, ...counts);
  const place = counts.indexOf(known);
  const header = top[place] ?? [];
  return {
    grid,
    known,
    place,
    fault,
    header: header.slice(0, header.findLastIndex(Boolean) + 1),
    sample: top.slice(place + 1),
  };
}

async function* rowsUnder(grid: Grid, headerPlace: number, name: string) {
  let count = 0;
  try {
    for await (const rows of grid()) {
      yield rows
        .map((cells) => ({ number: ++count, cells }))
        .filter(({ number, cells }) => number > headerPlace + 1 && cells.some((cell) => cell.trim()));
    }
  } catch (error) {
    throw unreadable(name, causeOf(error));
  }
}
