import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

import { rethrowWriteError } from './storage-full';

/** Holds the database and every file of the user. */
export interface DataDirectory {
  path: string;
  /** Must resolve before any access. Runs once per launch, and again after a failure. */
  ensureCreated(): Promise<void>;
}

export function createDataDirectory(): DataDirectory {
  const path = `${DocumentDirectoryPath}/private-data`;
  let creation: Promise<void> | null = null;

  return {
    path,
    ensureCreated() {
      // `mkdir` also sets the flag on an existing directory. Android excludes through its manifest.
      creation ??= mkdir(path, { NSURLIsExcludedFromBackupKey: true }).catch((error: unknown) => {
        creation = null;
        return rethrowWriteError(error);
      });
      return creation;
    },
  };
}
