import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { StorageFullError } from '../../services/storage-full-error';
import { getErrorCode } from '../utils/error-code';
import { logFailure } from '../utils/log-failure';

// NSFileWriteOutOfSpaceError and ENOSPC.
const IOS_DISK_FULL_CODES: unknown[] = ['NSCocoaErrorDomain:640', 'NSPOSIXErrorDomain:28'];
// Writes fail before the free space reaches zero: Android counts the system's reserved blocks.
const MIN_FREE_BYTES = 256 * 1024 * 1024;

export async function isFreeSpaceExhausted(): Promise<boolean> {
  try {
    return (await getFSInfo()).freeSpace < MIN_FREE_BYTES;
  } catch (error) {
    logFailure('getFSInfo', error);
    return false;
  }
}

function isDiskFullError(error: unknown): boolean {
  const isAndroidDiskFull = error instanceof Error && error.message.includes('ENOSPC');
  return isAndroidDiskFull || IOS_DISK_FULL_CODES.includes(getErrorCode(error));
}

/** Rethrows a failed file write, as `StorageFullError` when the disk is full. */
export async function rethrowWriteError(error: unknown): Promise<never> {
  // `writeFile` on iOS reports every failure as ENOENT, and `mkdir` on Android reports no cause.
  if (isDiskFullError(error) || (await isFreeSpaceExhausted())) {
    throw new StorageFullError('A file write failed because the disk is full', { cause: error });
  }
  throw error;
}
