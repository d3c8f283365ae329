import * as v from 'valibot';

import type { Profile, ProfileInput } from '../domain/profile';
import type { SqlExecutor } from './sql';

const profileRowSchema = v.object({
  displayName: v.nullable(v.string()),
  medicalNotes: v.nullable(v.string()),
  helpTemplate: v.string(),
});

export async function getProfile(sql: SqlExecutor): Promise<Profile> {
  const [row] = await sql.execute(
    `SELECT display_name AS displayName, medical_notes AS medicalNotes,
       help_template AS helpTemplate
     FROM profile`,
  );
  return v.parse(profileRowSchema, row);
}

export async function updateProfile(sql: SqlExecutor, input: ProfileInput): Promise<void> {
  await sql.execute('UPDATE profile SET display_name = ?, medical_notes = ?', [
    input.displayName,
    input.medicalNotes,
  ]);
}
