export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** A raw SQLite connection: foreign keys are off and statements are not serialized. */
export interface SqlConnection {
  /** Runs one statement. Rejects with `StorageFullError` when the disk is full. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): void;
}

export interface DatabaseService {
  /** Opens the database file in the private data directory, creating it when it is missing. */
  open(): Promise<SqlConnection>;
}
