import type { DatabaseService, SqlRow, SqlValue } from '../../src/services/database';
import { StorageFullError } from '../../src/services/storage-full-error';
import type { FakeDevice } from './fake-device';
import type { FakeDisk } from './fake-disk';

const ALLOCATING_STATEMENT = /^\s*(INSERT|UPDATE|CREATE|ALTER)\b/i;
const READING_STATEMENT = /^\s*(SELECT|WITH)\b/i;
const TRANSACTION_START = /^\s*BEGIN\b/i;
const TRANSACTION_END = /^\s*(COMMIT|ROLLBACK)\b/i;

/** Real SQLite. As after a process kill, `open` discards the previous connection's transaction. */
export function createFakeDatabase(device: FakeDevice, disk: FakeDisk): DatabaseService {
  let currentConnectionId = 0;

  function runStatement(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    const statement = disk.database.prepare(sql, [...parameters]);
    try {
      const rows: SqlRow[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  function throwOnStorageFault(sql: string): void {
    const { storage } = device.getState();
    if (storage === 'corrupt') throw new Error('file is not a database');
    if (storage === 'full' && ALLOCATING_STATEMENT.test(sql)) {
      throw new StorageFullError('database or disk is full');
    }
  }

  function closeConnection(): void {
    currentConnectionId += 1;
    if (disk.isInTransaction) disk.database.run('ROLLBACK');
    disk.isInTransaction = false;
    disk.database.run('PRAGMA foreign_keys = OFF');
  }

  return {
    async open() {
      await device.waitUntil((state) => state.storage !== 'slow');
      closeConnection();
      const connectionId = currentConnectionId;
      return {
        async execute(sql, parameters = []) {
          if (connectionId !== currentConnectionId) throw new Error('database is closed');
          throwOnStorageFault(sql);
          const rows = runStatement(sql, parameters);
          if (TRANSACTION_START.test(sql)) disk.isInTransaction = true;
          if (TRANSACTION_END.test(sql)) disk.isInTransaction = false;
          if (!disk.isInTransaction && !READING_STATEMENT.test(sql)) disk.onChange?.();
          return rows;
        },
        close() {
          if (connectionId === currentConnectionId) closeConnection();
        },
      };
    },
  };
}
