import type { ReactElement } from 'react';

import { DatabaseFallback } from '../../common/database-gate';
import { FormFooter } from '../../common/forms/form-footer';
import { useForm } from '../../common/forms/use-form';
import { SheetScreen } from '../../common/screen/sheet-screen';
import { useProfile, useUpdateProfile } from '../../database/profile-hooks';
import { getProfileFormValues, profileFormSchema } from '../../domain/contacts/profile-form-schema';
import type { Profile } from '../../domain/profile';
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
  const footer = <FormFooter form={form} failureTitle="Your details were not saved" />;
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
