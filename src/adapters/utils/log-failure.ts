import { getErrorCode } from './error-code';

/** Omits the error's message, because native messages quote URLs, phone numbers and paths. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed with code ${getErrorCode(error) ?? 'unknown'}`);
}

/** For a native call whose result no caller awaits. */
export function logRejection(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logFailure(operation, error));
}
