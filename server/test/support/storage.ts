import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

/** With this set, the tests run on PostgreSQL, in databases that they create and drop. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const scratchFolder = () => mkdtemp(join(inject('scratch'), 'files-'));

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** An empty database, as the settings that name it. */
export async function freshStorage({ embedded = !POSTGRES_URL } = {}) {
  const DATA_DIR = await scratchFolder();
  if (embedded) {
    await cp(join(inject('scratch'), 'template'), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: () => rm(DATA_DIR, { recursive: true, force: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, POSTGRES_URL).href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
}
