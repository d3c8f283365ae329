// Models @dr.pogodin/react-native-fs 2.40: ios/ReactNativeFs.mm and ReactNativeFsModule.kt.
import { createNativeError, IS_IOS } from './platform';

export const DocumentDirectoryPath = '/app data/Documents';

function createDisk() {
  return {
    files: new Map<string, string>(),
    directories: new Set([DocumentDirectoryPath, '/tmp']),
    excludedPaths: new Set<string>(),
    isFull: false,
    /** Mutations that succeed before every further one fails, as after a process kill. */
    remainingMutationCount: Infinity,
  };
}

export const disk = createDisk();

export function resetDisk(): void {
  Object.assign(disk, createDisk());
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function beginMutation(): void {
  if (disk.remainingMutationCount-- <= 0) throw new Error('The process was killed');
}

function readContent(path: string): string {
  const content = disk.files.get(path);
  if (content === undefined) throw createNativeError('ENOENT');
  return content;
}

function checkDestination(path: string): void {
  if (!disk.directories.has(getParentPath(path))) throw createNativeError('ENOENT');
  if (IS_IOS && disk.files.has(path)) throw createNativeError('NSCocoaErrorDomain:516');
}

function storeContent(path: string, content: string, iosDiskFullCode: string): void {
  beginMutation();
  disk.files.set(path, content.slice(0, 1));
  if (disk.isFull && IS_IOS) throw createNativeError(iosDiskFullCode);
  if (disk.isFull)
    throw createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
  beginMutation();
  disk.files.set(path, content);
}

export async function mkdir(path: string, options?: { NSURLIsExcludedFromBackupKey?: boolean }) {
  if (disk.isFull && !disk.directories.has(path)) {
    throw IS_IOS
      ? createNativeError('NSCocoaErrorDomain:640')
      : createNativeError('RNFS', 'Directory could not be created');
  }
  for (let parent = path; parent; parent = getParentPath(parent)) disk.directories.add(parent);
  if (options?.NSURLIsExcludedFromBackupKey) disk.excludedPaths.add(path);
}

export async function exists(path: string) {
  return disk.files.has(path) || disk.directories.has(path);
}

export async function readFile(path: string) {
  return readContent(path);
}

export async function readDir(path: string) {
  if (!disk.directories.has(path)) throw createNativeError('ENOENT');
  return [...disk.files.keys(), ...disk.directories]
    .filter((entry) => getParentPath(entry) === path)
    .map((entry) => ({ name: entry.slice(path.length + 1), isFile: () => disk.files.has(entry) }));
}

export async function writeFile(path: string, content: string) {
  storeContent(path, content, 'ENOENT');
}

export async function copyFile(sourcePath: string, path: string) {
  checkDestination(path);
  storeContent(path, readContent(sourcePath), 'NSCocoaErrorDomain:640');
}

export async function moveFile(sourcePath: string, path: string) {
  checkDestination(path);
  beginMutation();
  disk.files.set(path, readContent(sourcePath));
  disk.files.delete(sourcePath);
}

export async function unlink(path: string) {
  readContent(path);
  beginMutation();
  disk.files.delete(path);
}

export async function getFSInfo() {
  return { freeSpace: disk.isFull ? 4_096 : 8e9 };
}
