import type { FileService } from '../../src/services/files';
import { StorageFullError } from '../../src/services/storage-full-error';
import type { FakeDevice } from './fake-device';
import type { FakeDisk } from './fake-disk';

const MISSING_FILE_CONTENT = 'data:,';

export function createFakeFiles(device: FakeDevice, disk: FakeDisk): FileService {
  function writeFile(relativePath: string, content: string): void {
    if (device.getState().storage === 'full') throw new StorageFullError('No space left on device');
    disk.files.set(relativePath, content);
    disk.onChange?.();
  }

  return {
    // The data URI lets a browser display the file; the fragment holds its absolute path.
    getUri: (relativePath) =>
      `${disk.files.get(relativePath) ?? MISSING_FILE_CONTENT}#${device.getState().documentDirectory}/${relativePath}`,
    hasFile: async (relativePath) => disk.files.has(relativePath),
    listFiles: async (relativeDirectory) =>
      [...disk.files.keys()].filter(
        (path) => path.slice(0, path.lastIndexOf('/')) === relativeDirectory,
      ),
    async importFile(temporaryUri, relativePath) {
      const content = disk.temporaryFiles.get(temporaryUri);
      if (content === undefined) throw new Error(`ENOENT: no such file "${temporaryUri}"`);
      writeFile(relativePath, content);
    },
    async deleteFile(relativePath) {
      disk.files.delete(relativePath);
      disk.onChange?.();
    },
    async deleteTemporaryFile(temporaryUri) {
      disk.temporaryFiles.delete(temporaryUri);
    },
    readText: async (relativePath) => disk.files.get(relativePath) ?? null,
    writeText: async (relativePath, text) => writeFile(relativePath, text),
  };
}
