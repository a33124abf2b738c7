import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

type Column = { name: string; type: string };
export type Table = { name: string; columns: Column[] };
export type Sequence = { name: string; value: string };

/** One moment of a database. A batch is a JSON array of rows, with every value as text. */
export type Snapshot = {
  batchesOf(table: Table): AsyncIterable<string>;
  sequences(): Promise<Sequence[]>;
};

/** Few, since each may be a long match, and fewer of photos. */
const ROWS_PER_FETCH = 20;
const PHOTOS_PER_FETCH = 1;
const BYTES_PER_BATCH = 500_000;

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
  select quote_ident(sequencename) as name, last_value::text as value
  from pg_sequences where schemaname = 'public' and last_value is not null`;

async function run<Row>(db: Database, statement: string): Promise<Row[]> {
  return (await db.execute(sql.raw(statement))).rows as Row[];
}

/** Names come quoted from the catalogue. */
export const tablesOf = (db: Database): Promise<Table[]> => run(db, TABLES);

const isBytes = ({ type }: Column): boolean => type === 'bytea';
const toText = (column: Column): string =>
  `${isBytes(column) ? `encode(${column.name}, 'base64')` : `${column.name}::text`} as ${column.name}`;
const fromText = (column: Column): string =>
  isBytes(column) ? `decode(${column.name}, 'base64')` : `${column.name}::${column.type}`;

async function* readBatches(tx: Database, { name, columns }: Table): AsyncGenerator<string> {
  const texts = `select ${columns.map(toText)} from ${name}`;
  await run(tx, `declare unread cursor for select row_to_json(texts)::text as cells from (${texts}) texts`);
  const count = columns.some(isBytes) ? PHOTOS_PER_FETCH : ROWS_PER_FETCH;
  let [batch, bytes, isLast] = [[] as string[], 0, false];
  while (!isLast) {
    const rows = await run<{ cells: string }>(tx, `fetch ${count} from unread`);
    isLast = rows.length < count;
    for (const { cells } of rows) {
      batch.push(cells);
      bytes += cells.length;
    }
    if (bytes < BYTES_PER_BATCH && !isLast) continue;
    yield `[${batch}]`;
    [batch, bytes] = [[], 0];
  }
  await run(tx, 'close unread');
}

export function withSnapshot(db: Database, work: (snapshot: Snapshot) => Promise<void>): Promise<void> {
  return db.transaction(
    (tx) => work({ batchesOf: (table) => readBatches(tx, table), sequences: () => run(tx, SEQUENCES) }),
    { isolationLevel: 'repeatable read' },
  );
}

type Layout = { tables: Table[]; foreignKeys: { alter: string }[] };

/** Ask an embedded database, since a shared PostgreSQL may hold other programs' tables too. */
export async function layoutOf(embedded: Database): Promise<Layout> {
  return { tables: await tablesOf(embedded), foreignKeys: await run(embedded, FOREIGN_KEYS) };
}

/** Fills an empty database, whole or not at all. */
export async function fillTables(
  db: Database,
  { tables, foreignKeys }: Layout,
  snapshot: Snapshot,
): Promise<void> {
  await db.transaction(async (tx) => {
    for (const { name } of tables)
      if ((await run(tx, `select from ${name} limit 1`)).length > 0)
        throw new Error(`the database already has rows in ${name}. Choose an empty one.`);
    // References are checked once everything is in, so the tables need no order.
    for (const { alter } of foreignKeys) await run(tx, `${alter} deferrable initially deferred`);
    for (const table of tables) {
      const names = table.columns.map(({ name }) => name);
      const insert = `insert into ${table.name} (${names}) overriding system value select ${table.columns.map(fromText)}`;
      const texts = `texts (${names.map((name) => `${name} text`)})`;
      for await (const batch of snapshot.batchesOf(table))
        await tx.execute(
          sql`${sql.raw(insert)} from jsonb_to_recordset(${batch}::text::jsonb) ${sql.raw(texts)}`,
        );
    }
    await run(tx, 'set constraints all immediate');
    for (const { alter } of foreignKeys) await run(tx, `${alter} not deferrable`);
    for (const { name, value } of await snapshot.sequences())
      await tx.execute(sql`select setval(to_regclass(${name}), ${value}::text::bigint)`);
  });
}
