import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DatabaseGate } from '../../common/database-gate';
import { DetailScreen } from '../../common/screen/detail-screen';
import { useProfile } from '../../database/profile-hooks';
import { hasProfileDetails } from '../../domain/contacts/profile-form-schema';
import type { Profile } from '../../domain/profile';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FamilyContacts } from './family-contacts';

/** With large text, the name and the notes take the screen rather than their labels. */
const LABEL_MAX_FONT_SCALE = 1.3;

function OwnerDetails({ profile }: { profile: Profile }): ReactElement {
  return (
    <Card isFlush>
      <Card background="instrument" style={styles.owner}>
        <Text color="signal" isStrong maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
          Owner of this phone
        </Text>
        <Text variant="largeTitle" color="onInstrument" selectable>
          {profile.displayName ?? 'Name not given'}
        </Text>
        <Text variant="caption" color="onInstrument" maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
          These details apply to nobody else.
        </Text>
      </Card>
      <Column gap={6} style={styles.notes}>
        <Text color="critical" role="heading" isStrong maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
          Medical notes
        </Text>
        <Text variant="large" color={profile.medicalNotes ? 'text' : 'textMuted'} selectable>
          {profile.medicalNotes ?? 'None entered. Ask about allergies, conditions and medicines.'}
        </Text>
      </Column>
    </Card>
  );
}

function EditButton({ hasDetails }: { hasDetails: boolean }): ReactElement {
  return (
    <Button
      label={hasDetails ? 'Edit details' : 'Add details'}
      icon={Pencil}
      variant={hasDetails ? 'secondary' : 'primary'}
      onPress={() => router.navigate('/profile')}
    />
  );
}

export function MedicalCardScreen(): ReactElement {
  const profileQuery = useProfile();
  const hasDetails = profileQuery.data !== undefined && hasProfileDetails(profileQuery.data);
  return (
    <DetailScreen footer={profileQuery.data && <EditButton hasDetails={hasDetails} />}>
      <Text variant="largeTitle" role="heading">
        Medical card
      </Text>
      <DatabaseGate query={profileQuery}>
        {(profile) => (
          <>
            <OwnerDetails profile={profile} />
            {!hasDetails && (
              <Banner
                tone="blue"
                icon={Pencil}
                title="Is this your phone?"
                message="Add your name, allergies and medicines now, ready to show to a rescuer."
              />
            )}
            <FamilyContacts />
          </>
        )}
      </DatabaseGate>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  owner: { gap: 4, padding: 16, borderRadius: 0 },
  notes: { padding: 16 },
});
