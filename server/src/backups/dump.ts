import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { MIGRATIONS } from '../platform/database';
import { FIRST_LINE, LAST_LINE } from './format';

const ROWS_PER_STATEMENT = 500;
/** PDFs and photos are rows too. */
const FILES_PER_STATEMENT = 5;

interface Table {
  name: string;
  columns: string[];
  identities: string[] | null;
  parents: string[];
  holdsFiles: boolean;
}

const TABLES = `
  select t.oid::regclass::text as name,
    array_agg(quote_ident(a.attname) order by a.attnum) as columns,
    array_agg(a.attname::text) filter (where a.attidentity <> '') as identities,
    array(select confrelid::regclass::text from pg_constraint
          where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents,
    bool_or(a.atttypid = 'bytea'::regtype) as "holdsFiles"
  from pg_class t
  join pg_attribute a on a.attrelid = t.oid and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
  where t.relkind = 'r' and t.relnamespace = 'public'::regnamespace
  group by t.oid order by name`;

/** The lines of a backup, all read from one snapshot. The job queue is left out. */
export async function* dump(client: pg.ClientBase): AsyncGenerator<string> {
  yield FIRST_LINE;
  yield "set client_encoding = 'UTF8';";
  yield 'begin;';
  yield* schema();
  await client.query('begin isolation level repeatable read read only');
  for (const table of parentsFirst((await client.query<Table>(TABLES)).rows)) yield* contents(client, table);
  await client.query('commit');
  yield LAST_LINE;
}

function* schema() {
  yield 'create schema drizzle;';
  yield 'create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);';
  for (const { sql, hash, folderMillis } of readMigrationFiles(MIGRATIONS)) {
    yield* sql.map((statement) =>
      statement
        .replaceAll(/^\s*--.*$/gm, '')
        .replaceAll(/\s*\n\s*/g, ' ')
        .trim(),
    );
    yield `insert into drizzle.__drizzle_migrations (hash, created_at) values ('${hash}', ${folderMillis});`;
  }
}

function parentsFirst(tables: Table[]) {
  const ordered = new Set<Table>();
  const add = (table: Table) => {
    tables.filter(({ name }) => table.parents.includes(name)).forEach(add);
    ordered.add(table);
  };
  tables.forEach(add);
  return ordered;
}

/** A string literal without any character that a line reader splits on. */
function literalOnOneLine(text: string) {
  const escape = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return `E'${text.replaceAll(/['\\]/g, '$&$&').replaceAll(/[\n\r\u2028\u2029]/g, escape)}'`;
}

async function* contents(client: pg.ClientBase, { name, columns, identities, holdsFiles }: Table) {
  const list = columns.join(', ');
  await client.query(`declare dumped no scroll cursor for select t::text as record from ${name} t`);
  for (;;) {
    const { rows } = await client.query<{ record: string }>(
      `fetch ${holdsFiles ? FILES_PER_STATEMENT : ROWS_PER_STATEMENT} from dumped`,
    );
    if (rows.length === 0) break;
    const records = rows.map(({ record }) => literalOnOneLine(record)).join(', ');
    yield `insert into ${name} (${list}) overriding system value select ${list} from unnest(array[${records}]::${name}[]);`;
  }
  await client.query('close dumped');
  for (const column of identities ?? []) {
    const { rows } = await client.query<{ sequence: string }>(
      'select pg_get_serial_sequence($1, $2) as sequence',
      [name, column],
    );
    for (const { sequence } of rows) {
      const { rows: states } = await client.query<{ last_value: number }>(
        `select last_value from ${sequence}`,
      );
      yield* states.map((state) => `select setval(${pg.escapeLiteral(sequence)}, ${state.last_value});`);
    }
  }
}
