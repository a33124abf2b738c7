import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

type Column = { name: string; type: string };

/** Few, since each may be a photo. */
const ROWS_PER_FETCH = 20;
const BYTES_PER_INSERT = 1_000_000;

// Names come quoted from the catalogue of a database that our own migrations made.
const TABLES = `
  select attrelid::regclass::text as name,
    json_agg(json_build_object('name', quote_ident(attname), 'type', format_type(atttypid, atttypmod))) as columns
  from pg_attribute join pg_class on pg_class.oid = attrelid
  where relnamespace = 'public'::regnamespace and relkind = 'r'
    and attnum > 0 and not attisdropped and attgenerated = ''
  group by attrelid`;
const FOREIGN_KEYS = `
  select format('alter table %s alter constraint %I', conrelid::regclass, conname) as alter
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;
const SEQUENCES = `
  select format('select setval(to_regclass(%L), %s)', quote_ident(sequencename), last_value) as setval
  from pg_sequences where schemaname = 'public' and last_value is not null`;

async function run<Row>(db: Database, statement: string): Promise<Row[]> {
  return (await db.execute(sql.raw(statement))).rows as Row[];
}

/** Every value travels as its text, which both kinds of database read back exactly. */
async function copyRows(source: Database, target: Database, table: string, columns: Column[]): Promise<void> {
  const names = columns.map(({ name }) => name);
  const values = columns.map(({ type }, index) => `(cells->>${index})::${type}`);
  const insert = sql.raw(`insert into ${table} (${names}) overriding system value select ${values}`);
  const texts = names.map((name) => `${name}::text`);
  await run(
    source,
    `declare unread cursor for select json_build_array(${texts})::text as cells from ${table}`,
  );
  let [batch, bytes, isLast] = [[] as string[], 0, false];
  while (!isLast) {
    const rows = await run<{ cells: string }>(source, `fetch ${ROWS_PER_FETCH} from unread`);
    isLast = rows.length < ROWS_PER_FETCH;
    for (const { cells } of rows) {
      batch.push(cells);
      bytes += cells.length;
    }
    if (bytes < BYTES_PER_INSERT && !isLast) continue;
    await target.execute(sql`${insert} from jsonb_array_elements(${`[${batch}]`}::text::jsonb) cells`);
    [batch, bytes] = [[], 0];
  }
  await run(source, 'close unread');
}

/** Copies one moment of a database into an empty one with the same tables, whole or not at all. */
export async function copyTables(from: Database, to: Database, embedded: Database): Promise<void> {
  // A shared PostgreSQL may hold other programs' tables too.
  const tables = await run<{ name: string; columns: Column[] }>(embedded, TABLES);
  const foreignKeys = await run<{ alter: string }>(embedded, FOREIGN_KEYS);

  async function copy(source: Database, target: Database): Promise<void> {
    for (const { name } of tables)
      if ((await run(target, `select from ${name} limit 1`)).length > 0)
        throw new Error(`the database already has rows in ${name}. Choose an empty one.`);
    // References are checked once everything is in, so the tables need no order.
    for (const { alter } of foreignKeys) await run(target, `${alter} deferrable initially deferred`);
    for (const { name, columns } of tables) await copyRows(source, target, name, columns);
    await run(target, 'set constraints all immediate');
    for (const { alter } of foreignKeys) await run(target, `${alter} not deferrable`);
    for (const { setval } of await run<{ setval: string }>(source, SEQUENCES)) await run(target, setval);
  }

  await from.transaction((source) => to.transaction((target) => copy(source, target)), {
    isolationLevel: 'repeatable read',
  });
}
