import { useState, type ReactElement } from 'react';
import * as v from 'valibot';

import { SaveErrorBanner } from '../../common/forms/save-error-banner';
import { useDiscardConfirmation } from '../../common/forms/use-discard-confirmation';
import { useUpdateProfile } from '../../database/profile-hooks';
import {
  getProfileFormValues,
  profileFormSchema,
  type ProfileFormValues,
} from '../../domain/contacts/profile-form-schema';
import type { Profile } from '../../domain/profile';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ProfileFields } from './profile-fields';

/** Saves without leaving the screen, unlike `useForm`. An unedited field follows `profile`. */
export function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
  const { haptics, toasts } = useServices();
  const updateProfile = useUpdateProfile();
  const [edits, setEdits] = useState<Partial<ProfileFormValues>>({});
  const [saveError, setSaveError] = useState<unknown>(null);
  const savedValues = getProfileFormValues(profile);
  const values = { ...savedValues, ...edits };
  const hasChanges =
    values.displayName.trim() !== savedValues.displayName ||
    values.medicalNotes.trim() !== savedValues.medicalNotes;
  useDiscardConfirmation(hasChanges);

  async function saveProfile(): Promise<void> {
    setSaveError(null);
    try {
      await updateProfile(v.parse(profileFormSchema, values));
      haptics.playEffect('success');
      toasts.showToast('Details saved');
    } catch (error) {
      setSaveError(error);
    }
  }

  return (
    <>
      <ProfileFields
        values={values}
        onChange={(name, text) => setEdits((current) => ({ ...current, [name]: text }))}
      />
      <SaveErrorBanner title="Your details were not saved" error={saveError} />
      <Button label="Save" variant={hasChanges ? 'primary' : 'tonal'} onPress={saveProfile} />
    </>
  );
}
