import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { DatabaseGate } from '../../common/database-gate';
import { DisclaimerBanner } from '../../common/disclaimer-banner';
import { PreferencesErrorBanner } from '../../common/preferences/preferences-error-banner';
import { usePreferences } from '../../common/preferences/use-preferences';
import { selectIsRegionChosen } from '../../common/region/region-selectors';
import { useCurrentRegion } from '../../common/region/use-region';
import { DetailScreen } from '../../common/screen/detail-screen';
import { useStores } from '../../common/stores-context';
import { useProfile } from '../../database/profile-hooks';
import { Banner } from '../../ui/banner';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { AboutSection } from './about-section';
import { ProfileEditor } from './profile-editor';

function RegionRow(): ReactElement {
  const region = useCurrentRegion();
  const isRegionChosen = usePreferences(selectIsRegionChosen);
  const detectedName = region ? `${region.name} (detected)` : 'Not chosen';
  return (
    <ListRow
      title="Country or region"
      subtitle={isRegionChosen ? region?.name : detectedName}
      leading={<IconTile icon={Globe} tone="green" />}
      onPress={() => router.navigate('/region')}
    />
  );
}

function PreparationSwitch(): ReactElement {
  const { preferences } = useStores();
  const isDismissed = usePreferences((state) => state.isPreparationDismissed);
  return (
    <SwitchRow
      title="Before you set out"
      subtitle="Show the checklist on Trips"
      leading={<IconTile icon={ListChecks} tone="amber" />}
      isOn={!isDismissed}
      onChange={(isShown) => preferences.setPreparationDismissed(!isShown)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const profileQuery = useProfile();
  return (
    <DetailScreen>
      <Text variant="largeTitle" role="heading">
        Settings
      </Text>
      <Column gap={24}>
        <Column gap={10}>
          <SectionHeader title="Your details" />
          <DatabaseGate query={profileQuery} isCompact>
            {(profile) => <ProfileEditor profile={profile} />}
          </DatabaseGate>
        </Column>
        <Column gap={10}>
          <SectionHeader title="Preferences" />
          <PreferencesErrorBanner />
          <ListGroup>
            <RegionRow />
            <PreparationSwitch />
          </ListGroup>
        </Column>
        <Column gap={10}>
          <SectionHeader title="Safety and privacy" />
          <DisclaimerBanner />
          <Banner
            tone="blue"
            icon={Lock}
            title="Your data stays on this phone"
            message="There is no account, and the app collects nothing. Your trips, contacts and details are not backed up and do not move to a new phone."
          />
        </Column>
        <AboutSection />
      </Column>
    </DetailScreen>
  );
}
