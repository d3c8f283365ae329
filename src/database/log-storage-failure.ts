/** Logs the error's name only: its message can quote a row, and so the user's text. */
export function logStorageFailure(operationName: string, error: unknown): void {
  console.warn(
    `${operationName} failed with ${error instanceof Error ? error.name : 'a non-error'}`,
  );
}
