import type { DeviceSettings } from '../../dev/fakes/device-settings';
import { createFakePhone } from './fake-phone';
import { insertContact } from '../../src/database/contacts';
import { createDatabaseClient } from '../../src/database/database-client';
import { updateProfile } from '../../src/database/profile';
import type { ContactInput } from '../../src/domain/contact';

/** A phone with the profile "Sam", the active trip "Ridge walk" and `contacts`. */
export async function createPreparedPhone(
  settings: Partial<DeviceSettings> = {},
  contacts: ContactInput[] = [],
) {
  const { services, disk } = await createFakePhone();
  const database = createDatabaseClient(services);
  const closeDatabase = database.start();
  await database.write(async (sql) => {
    await updateProfile(sql, { displayName: 'Sam', medicalNotes: 'Allergic to penicillin' });
    await sql.execute(
      `INSERT INTO trips (id, title, start_date, notes, status, created_at)
       VALUES ('trip-1', 'Ridge walk', '2020-01-01', '', 'active', 0)`,
    );
    for (const [index, contact] of contacts.entries()) {
      await insertContact(sql, `contact-${index}`, contact, index);
    }
  });
  closeDatabase();
  return createFakePhone(settings, disk);
}
