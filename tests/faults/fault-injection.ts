import { startDatabase, waitForIdle } from '../../src/database/test-support/trip-builders';
import { startTripMaintenance } from '../../src/database/trip-maintenance';
import type { FakeDisk } from '../../dev/fakes/fake-disk';
import { createFakePhone, type FakePhone } from '../support/fake-phone';

/**
 * `before` and `after` give the fault's timing relative to the operation's effect. A failure rejects one
 * operation. A kill leaves it pending forever and lets no later operation run.
 */
export const FAULT_KINDS = [
  'failure before',
  'failure after',
  'kill before',
  'kill after',
] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

/** Wraps the database and file operations of `phone`. They are counted from `scheduleFault` on. */
export function createFaultyPhone(phone: FakePhone) {
  const { database, files } = phone.services;
  let fault: { kind: FaultKind; operationIndex: number } | null = null;
  let operationCount = 0;
  let isKilled = false;

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isKilled) return new Promise(() => undefined);
    if (!fault || operationCount++ !== fault.operationIndex) return operation();
    if (fault.kind.endsWith('after')) await operation();
    if (fault.kind.startsWith('failure')) throw new Error('Injected failure');
    isKilled = true;
    return new Promise(() => undefined);
  }

  const services: FakePhone['services'] = {
    ...phone.services,
    database: {
      async open() {
        const connection = await runOperation(() => database.open());
        return {
          close: () => connection.close(),
          execute: (sql, parameters) => runOperation(() => connection.execute(sql, parameters)),
        };
      },
    },
    files: {
      ...files,
      listFiles: (directory) => runOperation(() => files.listFiles(directory)),
      importFile: (uri, path) => runOperation(() => files.importFile(uri, path)),
      deleteFile: (path) => runOperation(() => files.deleteFile(path)),
      deleteTemporaryFile: (uri) => runOperation(() => files.deleteTemporaryFile(uri)),
    },
  };

  return {
    phone: { ...phone, services },
    scheduleFault(kind: FaultKind, operationIndex: number) {
      fault = { kind, operationIndex };
    },
    wasFaultInjected: () => fault !== null && operationCount > fault.operationIndex,
  };
}

/** Starts a new process over `disk`, with the maintenance that the app runs at launch. */
export async function launchApp(disk: FakeDisk, settings?: Parameters<typeof createFakePhone>[0]) {
  const app = await startDatabase(await createFakePhone(settings, disk));
  startTripMaintenance(app.database, app.services);
  await waitForIdle();
  return app;
}
