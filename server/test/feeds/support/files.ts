import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { afterAll, beforeAll } from 'vitest';

export const csv = (...rows: object[]) =>
  stringify(rows, { header: true, columns: [...new Set(rows.flatMap(Object.keys))] });

/** A row with the least that an export must have. */
export const aRow = (cells = {}) => ({
  'MLS #': 'A',
  Status: 'Active',
  Price: '400000',
  Address: '12 Quarry Rd',
  ...cells,
});

/** Gives a function that writes files into a new folder, and returns the folder. */
export function useFolders() {
  let root: string;
  beforeAll(async () => void (root = await mkdtemp(join(tmpdir(), 'mls-exports-'))));
  afterAll(() => rm(root, { recursive: true }));
  return async (files: Record<string, string | Buffer>) => {
    const folder = await mkdtemp(join(root, 'export-'));
    for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
    return folder;
  };
}
