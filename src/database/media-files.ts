import * as v from 'valibot';

import type { NewItem, PhotoItem, VoiceItem } from '../domain/trips/timeline';
import type { FileService } from '../services/files';
import type { DatabaseClient } from './database-client';
import { logStorageFailure } from './log-storage-failure';
import { selectRows, type SqlExecutor } from './sql';
import { insertEntry } from './trip-entries';

const FILE_EXTENSIONS = { photo: 'jpg', voice: 'm4a' };

const pathRowSchema = v.object({ path: v.string() });

/** A photo or voice clip that exists only as the picker's or recorder's temporary file. */
export interface CapturedMedia {
  tripId: string;
  temporaryUri: string;
  entry: Omit<NewItem<PhotoItem>, 'filePath'> | Omit<NewItem<VoiceItem>, 'filePath'>;
}

async function getMediaDirectory(sql: SqlExecutor): Promise<string> {
  const [row] = await sql.execute('SELECT path FROM media_directory');
  return v.parse(pathRowSchema, row).path;
}

/**
 * Writes the file, then its row. Both happen in one database task, so that `deleteOrphanFiles`
 * cannot run between them.
 */
export async function insertMediaEntry(
  sql: SqlExecutor,
  files: FileService,
  { tripId, temporaryUri, entry }: CapturedMedia,
): Promise<void> {
  const filePath = `${await getMediaDirectory(sql)}/${entry.id}.${FILE_EXTENSIONS[entry.kind]}`;
  await files.importFile(temporaryUri, filePath);
  await insertEntry(sql, tripId, { ...entry, filePath });
}

/**
 * Deletes the files of this database's own media directory that no row references. Never rejects:
 * the next launch runs it again.
 */
export async function deleteOrphanFiles(
  database: DatabaseClient,
  files: FileService,
): Promise<void> {
  try {
    await database.read(async (sql) => {
      const storedPaths = await files.listFiles(await getMediaDirectory(sql));
      const rows = await selectRows(
        sql,
        pathRowSchema,
        'SELECT file_path AS path FROM trip_entries WHERE file_path IS NOT NULL',
      );
      const referencedPaths = new Set(rows.map((row) => row.path));
      for (const path of storedPaths) {
        if (!referencedPaths.has(path)) await files.deleteFile(path);
      }
    });
  } catch (error) {
    logStorageFailure('deleteOrphanFiles', error);
  }
}
