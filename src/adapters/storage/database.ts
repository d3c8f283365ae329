import { type DB, open } from '@op-engineering/op-sqlite';

import type { DatabaseService, SqlConnection } from '../../services/database';
import { StorageFullError } from '../../services/storage-full-error';
import { getErrorCode } from '../utils/error-code';
import type { DataDirectory } from './data-directory';
import { isFreeSpaceExhausted } from './storage-full';

const DATABASE_FILE_NAME = 'outdoor-safety.sqlite';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
const SQLITE_CANTOPEN = 14;

async function rethrowSqliteError(error: unknown): Promise<never> {
  const code = getErrorCode(error);
  // A full disk also fails the creation or the sync of the journal, with these general codes.
  const mayBeDiskFull = code === SQLITE_IOERR || code === SQLITE_CANTOPEN;
  if (code === SQLITE_FULL || (mayBeDiskFull && (await isFreeSpaceExhausted()))) {
    throw new StorageFullError(`SQLite failed with code ${code} because the disk is full`, {
      cause: error,
    });
  }
  throw error;
}

function createConnection(database: DB): SqlConnection {
  return {
    async execute(sql, parameters = []) {
      const { rows } = await database.execute(sql, [...parameters]).catch(rethrowSqliteError);
      return rows;
    },
    close: () => database.close(),
  };
}

export function createDatabaseService(dataDirectory: DataDirectory): DatabaseService {
  return {
    async open() {
      await dataDirectory.ensureCreated();
      try {
        return createConnection(open({ name: DATABASE_FILE_NAME, location: dataDirectory.path }));
      } catch (error) {
        return rethrowSqliteError(error);
      }
    },
  };
}
