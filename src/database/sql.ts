import * as v from 'valibot';

import type { SqlConnection, SqlValue } from '../services/database';

/** The connection, valid for the duration of one `read` or `write` task. */
export type SqlExecutor = Pick<SqlConnection, 'execute'>;

export async function selectRows<Row>(
  sql: SqlExecutor,
  rowSchema: v.GenericSchema<unknown, Row>,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const rows = await sql.execute(statement, parameters);
  return rows.map((row) => v.parse(rowSchema, row));
}

export async function selectFirstRow<Row>(
  sql: SqlExecutor,
  rowSchema: v.GenericSchema<unknown, Row>,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row | null> {
  const [row] = await selectRows(sql, rowSchema, statement, parameters);
  return row ?? null;
}

export async function runTransaction<Result>(
  sql: SqlExecutor,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  try {
    await sql.execute('BEGIN IMMEDIATE');
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk or an I/O error, and ROLLBACK then fails.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}
