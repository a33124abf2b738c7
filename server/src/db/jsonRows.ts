import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * For `insert(table).select(...)`. One parameter carries any number of rows, several times faster than one
 * for each value. Keys are the columns' SQL names, and a missing one is null, not its default.
 */
export function jsonRows(table: PgTable, rows: object[]): SQL {
  return sql`select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`;
}
