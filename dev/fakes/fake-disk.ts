import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The storage that outlives an app restart. A media file's content is a data URI. */
export interface FakeDisk {
  database: Database;
  /** An open transaction outlives its process until the next connection rolls it back. */
  isInTransaction: boolean;
  files: Map<string, string>;
  temporaryFiles: Map<string, string>;
  /** Called after each durable change. */
  onChange?: () => void;
}

export async function createFakeDisk(databaseBytes?: Uint8Array): Promise<FakeDisk> {
  const sqlJs = await initSqlJs();
  return {
    database: new sqlJs.Database(databaseBytes),
    isInTransaction: false,
    files: new Map(),
    temporaryFiles: new Map(),
  };
}

/** `export` reopens the connection, which resets `foreign_keys`; this restores it. */
export function exportDatabase({ database }: FakeDisk): Uint8Array {
  const foreignKeys = Number(database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0]);
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

let temporaryFileCount = 0;

export function createTemporaryFile(disk: FakeDisk, extension: string, content: string): string {
  temporaryFileCount += 1;
  const temporaryUri = `file:///cache/${temporaryFileCount}.${extension}`;
  disk.temporaryFiles.set(temporaryUri, content);
  return temporaryUri;
}
