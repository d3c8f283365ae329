import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DatabaseService, SqlConnection } from '../services/database';
import type { Services } from '../services/services';
import { StorageFullError } from '../services/storage-full-error';
import type { Unsubscribe } from '../services/subscription';
import { migrateDatabase, NewerSchemaError } from './migrations/migrate';
import { runTransaction, type SqlExecutor } from './sql';

export type DatabaseFailure = 'unreadable' | 'newerVersion' | 'storageFull';
type DatabaseStatus = 'opening' | 'ready' | DatabaseFailure;

type DatabaseTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/**
 * Runs one task at a time. A task waits while the database is opening, and rejects when it failed
 * to open. A task must not call `read` or `write`, which would deadlock.
 */
export interface DatabaseClient {
  state: StoreApi<{ status: DatabaseStatus }>;
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, then notifies the `onWrite` listeners. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Calls `listener` now if the database is ready, and after each later successful open. */
  onReady(listener: () => void): Unsubscribe;
  onWrite(listener: () => void): Unsubscribe;
  /** Closes the database and opens it again. */
  retry(): void;
  start(): () => void;
}

async function openConnection(service: DatabaseService): Promise<SqlConnection> {
  const connection = await service.open();
  try {
    const [check] = await connection.execute('PRAGMA quick_check(1)');
    if (check?.quick_check !== 'ok') throw new Error('PRAGMA quick_check reported corruption');
    await connection.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

function classifyFailure(error: unknown): DatabaseFailure {
  if (error instanceof NewerSchemaError) return 'newerVersion';
  return error instanceof StorageFullError ? 'storageFull' : 'unreadable';
}

export function createDatabaseClient(services: Pick<Services, 'database'>): DatabaseClient {
  const state = createStore<{ status: DatabaseStatus }>(() => ({ status: 'opening' }));
  const writeListeners = new Set<() => void>();
  let connection: SqlConnection | null = null;
  let openError: unknown = new Error('The database is closed');
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function closeDatabase(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    closingConnection?.close();
  }

  function openDatabase(): void {
    state.setState({ status: 'opening' });
    void enqueueTask(async () => {
      try {
        await closeDatabase();
        connection = await openConnection(services.database);
      } catch (error) {
        openError = error;
      }
      state.setState({ status: connection ? 'ready' : classifyFailure(openError) });
    });
  }

  function waitForStatusChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = state.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function runTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    // Waiting outside the queue lets the tasks of `onReady` listeners run first.
    while (state.getState().status === 'opening') await waitForStatusChange();
    return enqueueTask(() => (connection ? task(connection) : Promise.reject(openError)));
  }

  return {
    state,
    read: runTask,
    async write(task) {
      const result = await runTask((sql) => runTransaction(sql, task));
      writeListeners.forEach((listener) => listener());
      return result;
    },
    onReady(listener) {
      if (state.getState().status === 'ready') listener();
      return state.subscribe(({ status }) => {
        if (status === 'ready') listener();
      });
    },
    onWrite(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
    retry: openDatabase,
    start() {
      openDatabase();
      return () => void enqueueTask(closeDatabase);
    },
  };
}
