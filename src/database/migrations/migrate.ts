import * as v from 'valibot';

import { runTransaction, type SqlExecutor } from '../sql';
import { INITIAL_SCHEMA } from './001-initial-schema';

/** The migration at index N leads from `user_version` N to N + 1. Append only. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

/** Applies all pending migrations in one transaction. Writes nothing to a newer schema. */
export async function migrateDatabase(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.execute('PRAGMA user_version');
  const version = v.parse(v.number(), row?.user_version);
  if (version > SCHEMA_VERSION) {
    throw new NewerSchemaError(`user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  if (version === SCHEMA_VERSION) return;

  await runTransaction(sql, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.execute(statement);
    await sql.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
