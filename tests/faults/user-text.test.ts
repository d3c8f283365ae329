import { inspect } from 'node:util';

import fc from 'fast-check';

import { listContacts, insertContact, updateContact } from '../../src/database/contacts';
import { getProfile, updateProfile } from '../../src/database/profile';
import type { SqlExecutor } from '../../src/database/sql';
import {
  buildTrip,
  capturePhoto,
  seedTrip,
  startDatabase,
  waitForIdle,
} from '../../src/database/test-support/trip-builders';
import { findNote, insertEntry, updateNote } from '../../src/database/trip-entries';
import { startTripMaintenance } from '../../src/database/trip-maintenance';
import { findTrip, upsertTrip } from '../../src/database/trips';
import { createFakePhone } from '../support/fake-phone';

const MULTILINGUAL_TEXT = `黄山 جبل 🏔️👩🏽‍⚕️ "O'Neil" \\ %_ ?1\r\nsecond line'); DROP TABLE trips; --`;
/** A column without TEXT affinity would store this as the number 7. */
const NUMERIC_TEXT = '007';

function buildContact(text: string) {
  return { name: text, phone: text, type: 'other' as const, note: text };
}

async function insertTextFields(sql: SqlExecutor, text: string) {
  await upsertTrip(sql, 'trip', buildTrip({ title: text, notes: text }), 0);
  await insertEntry(sql, 'trip', { kind: 'text', id: 'note', text, occurredAt: 0 });
  await insertContact(sql, 'contact', buildContact(text), 0);
  await updateProfile(sql, { displayName: text, medicalNotes: text });
}

async function updateTextFields(sql: SqlExecutor, text: string) {
  await insertTextFields(sql, 'Earlier text');
  await upsertTrip(sql, 'trip', buildTrip({ title: text, notes: text }), 0);
  await updateNote(sql, 'note', text);
  await updateContact(sql, 'contact', buildContact(text), 0);
  await updateProfile(sql, { displayName: text, medicalNotes: text });
}

async function listTextFields(sql: SqlExecutor) {
  const trip = await findTrip(sql, 'trip');
  const note = await findNote(sql, 'note');
  const [contact] = await listContacts(sql);
  const { displayName, medicalNotes } = await getProfile(sql);
  const contactFields = [contact?.name, contact?.phone, contact?.note];
  return [trip?.title, trip?.notes, note?.text, ...contactFields, displayName, medicalNotes];
}

test.each([
  ['inserted', insertTextFields],
  ['updated', updateTextFields],
])('every %s text field is read back unchanged after a restart', async (_, writeTextFields) => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const app = await startDatabase();
      await app.database.write((sql) => writeTextFields(sql, text));

      const { database } = await startDatabase(app);

      expect(await database.read(listTextFields)).toEqual(Array(8).fill(text));
    }),
    { seed: 20270111, numRuns: 20, examples: [[MULTILINGUAL_TEXT], [NUMERIC_TEXT]] },
  );
});

describe('logs', () => {
  const PRIVATE_TEXT = 'Allergic to penicillin';

  /** Returns a function that formats everything written to the console since this call. */
  function captureConsole() {
    const spies = (['debug', 'error', 'info', 'log', 'warn'] as const).map((methodName) =>
      jest.spyOn(console, methodName).mockImplementation(() => undefined),
    );
    return () =>
      inspect(
        spies.map((spy) => spy.mock.calls),
        { depth: null },
      );
  }

  afterEach(() => {
    jest.restoreAllMocks();
  });

  test('omit the text that a database error quotes', async () => {
    const readConsole = captureConsole();
    const { database, disk, services } = await startDatabase();
    await seedTrip(database, { status: 'planned' });
    disk.database.run(`CREATE TRIGGER reject_update BEFORE UPDATE ON trips
      BEGIN SELECT RAISE(ABORT, '${PRIVATE_TEXT}'); END`);

    startTripMaintenance(database, services);
    await waitForIdle();

    expect(readConsole()).toContain('activateDueTrip failed');
    expect(readConsole()).not.toContain(PRIVATE_TEXT);
  });

  test.each([
    ['deleteTemporaryFile', 'deleteTemporaryFile failed'],
    ['deleteFile', 'deleteOrphanFiles failed'],
  ] as const)('omit the text that an error of %s quotes', async (methodName, expectedLog) => {
    const readConsole = captureConsole();
    const phone = await createFakePhone();
    jest.spyOn(phone.services.files, methodName).mockRejectedValue(new Error(PRIVATE_TEXT));
    const { database, disk, mediaStore } = await startDatabase(phone);
    await seedTrip(database);

    await mediaStore.saveMedia([capturePhoto(disk, 'photo')]);
    await mediaStore.deleteTrip('trip');

    expect(readConsole()).toContain(expectedLog);
    expect(readConsole()).not.toContain(PRIVATE_TEXT);
  });
});
