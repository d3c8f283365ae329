import type { ReactElement } from 'react';

import { DatabaseFallback } from '../../common/database-gate';
import { SaveErrorBanner } from '../../common/forms/save-error-banner';
import { useForm } from '../../common/forms/use-form';
import { SheetScreen } from '../../common/screen/sheet-screen';
import { useProfile, useUpdateProfile } from '../../database/profile-hooks';
import { getProfileFormValues, profileFormSchema } from '../../domain/contacts/profile-form-schema';
import type { Profile } from '../../domain/profile';
import { Button } from '../../ui/button';
import { ProfileFields } from './profile-fields';

const TITLE = 'Your details';

function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const updateProfile = useUpdateProfile();
  const form = useForm({
    initialValues: getProfileFormValues(profile),
    schema: profileFormSchema,
    async save(input) {
      await updateProfile(input);
      return 'saved';
    },
  });
  const footer = (
    <>
      <SaveErrorBanner title="Your details were not saved" error={form.saveError} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
  return (
    <SheetScreen title={TITLE} footer={footer}>
      <ProfileFields values={form.values} onChange={form.setValue} />
    </SheetScreen>
  );
}

export function ProfileSheet(): ReactElement {
  const profileQuery = useProfile();
  if (profileQuery.data) return <ProfileForm profile={profileQuery.data} />;
  return (
    <SheetScreen title={TITLE}>
      <DatabaseFallback query={profileQuery} />
    </SheetScreen>
  );
}
