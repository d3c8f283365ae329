import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileService } from '../../services/files';
import { logFailure } from '../utils/log-failure';
import { createTaskQueue } from '../utils/task-queue';
import type { DataDirectory } from './data-directory';
import { rethrowWriteError } from './storage-full';

const FILE_SCHEME = 'file://';

/** The library strips the scheme but does not percent-decode. */
function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

function getBackupPath(path: string): string {
  return `${path}.backup`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** For cleanup whose failure must not change the outcome of a write. */
function deleteLeftover(path: string): Promise<void> {
  return deleteIfPresent(path).catch((error: unknown) => logFailure('deleteLeftover', error));
}

/**
 * `moveFile` does not overwrite on iOS, so the old file moves to a backup path first. After an
 * interruption between the two moves, `findReadablePath` returns that backup.
 */
async function replaceFile(sourcePath: string, path: string): Promise<void> {
  const backupPath = getBackupPath(path);
  if (await exists(path)) {
    await deleteIfPresent(backupPath);
    await moveFile(path, backupPath);
  }
  await moveFile(sourcePath, path);
  await deleteLeftover(backupPath);
}

async function findReadablePath(path: string): Promise<string | null> {
  if (await exists(path)) return path;
  return (await exists(getBackupPath(path))) ? getBackupPath(path) : null;
}

export function createFileService(dataDirectory: DataDirectory): FileService {
  const enqueueTask = createTaskQueue();
  // One name suffices, because operations are serialized. A leftover is deleted by the next write.
  const stagingPath = `${dataDirectory.path}/.staging`;

  function resolvePath(relativePath: string): string {
    if (relativePath.startsWith('/') || relativePath.split('/').includes('..')) {
      throw new Error(`relativePath "${relativePath}" is outside the data directory`);
    }
    return `${dataDirectory.path}/${relativePath}`;
  }

  function accessPath<Result>(
    relativePath: string,
    operation: (path: string) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      await dataDirectory.ensureCreated();
      return operation(resolvePath(relativePath));
    });
  }

  /** A partly written file never appears at `relativePath`. */
  function writeStagedFile(relativePath: string, fillStaging: () => Promise<void>): Promise<void> {
    return accessPath(relativePath, async (path) => {
      try {
        await mkdir(path.slice(0, path.lastIndexOf('/')));
        await deleteIfPresent(stagingPath);
        await fillStaging();
        await replaceFile(stagingPath, path);
      } catch (error) {
        // The free space is measured before the partial file is deleted.
        await rethrowWriteError(error).finally(() => deleteLeftover(stagingPath));
      }
    });
  }

  return {
    getUri: (relativePath) =>
      FILE_SCHEME + resolvePath(relativePath).split('/').map(encodeURIComponent).join('/'),

    hasFile: (relativePath) =>
      accessPath(relativePath, async (path) => (await findReadablePath(path)) !== null),

    listFiles: (relativeDirectory) =>
      accessPath(relativeDirectory, async (path) => {
        if (!(await exists(path))) return [];
        const entries = await readDir(path);
        return entries
          .filter((entry) => entry.isFile())
          .map((entry) => [...relativeDirectory.split('/'), entry.name].filter(Boolean).join('/'));
      }),

    importFile: (temporaryUri, relativePath) =>
      writeStagedFile(relativePath, () => copyFile(convertUriToPath(temporaryUri), stagingPath)),

    deleteFile: (relativePath) =>
      accessPath(relativePath, async (path) => {
        // In this order, an interruption cannot expose the backup as the current file.
        await deleteIfPresent(getBackupPath(path));
        await deleteIfPresent(path);
      }),

    deleteTemporaryFile: (temporaryUri) =>
      enqueueTask(() => deleteIfPresent(convertUriToPath(temporaryUri))),

    readText: (relativePath) =>
      accessPath(relativePath, async (path) => {
        const readablePath = await findReadablePath(path);
        return readablePath === null ? null : readFile(readablePath, 'utf8');
      }),

    writeText: (relativePath, text) =>
      writeStagedFile(relativePath, () => writeFile(stagingPath, text, 'utf8')),
  };
}
