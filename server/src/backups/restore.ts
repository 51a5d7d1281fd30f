import type pg from 'pg';
import { AppError } from '../platform/errors';
import { FIRST_LINE, LAST_LINE } from './format';

/** Loads a backup's lines into an empty database, all or nothing. */
export async function restore(client: pg.ClientBase, lines: AsyncIterable<string>) {
  let previous: string | undefined;
  for await (const line of lines) {
    if (previous === undefined) await requireFreshStart(client, line);
    // A line is run only once the next has begun, so that a line cut in half is never run.
    else await client.query(previous);
    previous = line;
  }
  if (previous !== LAST_LINE)
    throw new AppError('invalid', 'That backup is cut short. Nothing was restored.');
  await client.query(LAST_LINE);
}

async function requireFreshStart(client: pg.ClientBase, firstLine: string) {
  if (firstLine !== FIRST_LINE) throw new AppError('invalid', 'That file is not an MLS Assistant backup.');
  const { rowCount } = await client.query("select from pg_tables where schemaname = 'public'");
  if (rowCount)
    throw new AppError(
      'conflict',
      'This database is already in use. Restore into a new DATA_DIR or an empty DATABASE_URL.',
    );
}
