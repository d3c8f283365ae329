import * as v from 'valibot';

import { CONTACT_TYPES, type Contact, type ContactInput } from '../domain/contact';
import { selectRows, type SqlExecutor } from './sql';

const contactRowSchema = v.object({
  id: v.string(),
  name: v.string(),
  phone: v.string(),
  type: v.picklist(CONTACT_TYPES),
  note: v.nullable(v.string()),
  createdAt: v.number(),
  updatedAt: v.number(),
});

/** Family first, then in the order of creation. */
export function listContacts(sql: SqlExecutor): Promise<Contact[]> {
  return selectRows(
    sql,
    contactRowSchema,
    `SELECT id, name, phone, type, note, created_at AS createdAt, updated_at AS updatedAt
     FROM contacts ORDER BY type <> 'family', created_at, rowid`,
  );
}

export async function insertContact(
  sql: SqlExecutor,
  contactId: string,
  input: ContactInput,
  now: number,
): Promise<void> {
  await sql.execute(
    `INSERT INTO contacts (id, name, phone, type, note, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [contactId, input.name, input.phone, input.type, input.note, now, now],
  );
}

export async function updateContact(
  sql: SqlExecutor,
  contactId: string,
  input: ContactInput,
  now: number,
): Promise<void> {
  await sql.execute(
    'UPDATE contacts SET name = ?, phone = ?, type = ?, note = ?, updated_at = ? WHERE id = ?',
    [input.name, input.phone, input.type, input.note, now, contactId],
  );
}

export async function deleteContact(sql: SqlExecutor, contactId: string): Promise<void> {
  await sql.execute('DELETE FROM contacts WHERE id = ?', [contactId]);
}
