/**
 * Files in the private data directory, which is excluded from backups. Paths are relative, because
 * the directory can move on an app update. Writes create missing parent directories and reject with
 * `StorageFullError` when the disk is full.
 */
export interface FileService {
  getUri(relativePath: string): string;
  hasFile(relativePath: string): Promise<boolean>;
  /** Relative paths of the files directly in `relativeDirectory`; empty when it is missing. */
  listFiles(relativeDirectory: string): Promise<string[]>;
  /** Copies a picker's or recorder's temporary file. The temporary file remains, for a retry. */
  importFile(temporaryUri: string, relativePath: string): Promise<void>;
  /** Resolves also when the file is missing. */
  deleteFile(relativePath: string): Promise<void>;
  /** Resolves also when the file is missing. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Resolves to `null` when the file is missing. */
  readText(relativePath: string): Promise<string | null>;
  /** A failed or interrupted write leaves the previous text readable. */
  writeText(relativePath: string, text: string): Promise<void>;
}
