import * as v from 'valibot';

import {
  MAX_DISPLAY_NAME_CHARACTERS,
  MAX_MEDICAL_NOTES_CHARACTERS,
  type ProfileInput,
} from '../profile';
import { createOptionalTextSchema } from './optional-text-schema';

export const profileFormSchema = v.object({
  displayName: createOptionalTextSchema(MAX_DISPLAY_NAME_CHARACTERS),
  medicalNotes: createOptionalTextSchema(MAX_MEDICAL_NOTES_CHARACTERS),
});

export type ProfileFormValues = v.InferInput<typeof profileFormSchema>;

export function getProfileFormValues(profile: ProfileInput): ProfileFormValues {
  return { displayName: profile.displayName ?? '', medicalNotes: profile.medicalNotes ?? '' };
}

export function hasProfileDetails(profile: ProfileInput): boolean {
  return profile.displayName !== null || profile.medicalNotes !== null;
}
