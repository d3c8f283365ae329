import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileService } from '../services/files';
import type { DatabaseClient } from './database-client';
import { logStorageFailure } from './log-storage-failure';
import { deleteOrphanFiles, insertMediaEntry, type CapturedMedia } from './media-files';
import { deleteEntry } from './trip-entries';
import { deleteTrip } from './trips';

interface FailedSave {
  media: CapturedMedia;
  error: unknown;
}

/** The writes that involve files. It outlives a screen, so that a failed save can be retried. */
export interface MediaStore {
  state: StoreApi<{ failedSaves: FailedSave[] }>;
  /** Never rejects. Resolves to whether all were saved; the others join `failedSaves`. */
  saveMedia(mediaList: readonly CapturedMedia[]): Promise<boolean>;
  retryFailedSaves(): Promise<boolean>;
  discardFailedSaves(): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
  deleteTrip(tripId: string): Promise<void>;
}

export function createMediaStore(database: DatabaseClient, files: FileService): MediaStore {
  const state = createStore<{ failedSaves: FailedSave[] }>(() => ({ failedSaves: [] }));

  /** Removes the failed saves of `tripId`, or of every trip, and returns their media. */
  function takeFailedMedia(tripId?: string): CapturedMedia[] {
    const { failedSaves } = state.getState();
    const takenSaves = failedSaves.filter(({ media }) => !tripId || media.tripId === tripId);
    state.setState({ failedSaves: failedSaves.filter((save) => !takenSaves.includes(save)) });
    return takenSaves.map((save) => save.media);
  }

  async function deleteTemporaryFiles(mediaList: readonly CapturedMedia[]): Promise<void> {
    for (const { temporaryUri } of mediaList) {
      await files
        .deleteTemporaryFile(temporaryUri)
        .catch((error: unknown) => logStorageFailure('deleteTemporaryFile', error));
    }
  }

  async function saveMedia(mediaList: readonly CapturedMedia[]): Promise<boolean> {
    let isComplete = true;
    for (const media of mediaList) {
      try {
        await database.write((sql) => insertMediaEntry(sql, files, media));
        await deleteTemporaryFiles([media]);
      } catch (error) {
        isComplete = false;
        state.setState(({ failedSaves }) => ({ failedSaves: [...failedSaves, { media, error }] }));
      }
    }
    if (!isComplete) await deleteOrphanFiles(database, files);
    return isComplete;
  }

  return {
    state,
    saveMedia,
    retryFailedSaves: () => saveMedia(takeFailedMedia()),
    discardFailedSaves: () => deleteTemporaryFiles(takeFailedMedia()),
    async deleteEntry(entryId) {
      await database.write((sql) => deleteEntry(sql, entryId));
      await deleteOrphanFiles(database, files);
    },
    async deleteTrip(tripId) {
      await database.write((sql) => deleteTrip(sql, tripId));
      await deleteOrphanFiles(database, files);
      await deleteTemporaryFiles(takeFailedMedia(tripId));
    },
  };
}
