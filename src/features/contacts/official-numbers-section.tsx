import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PreferencesErrorBanner } from '../../common/preferences/preferences-error-banner';
import { usePreferences } from '../../common/preferences/use-preferences';
import { selectIsRegionChosen } from '../../common/region/region-selectors';
import { useCurrentRegion } from '../../common/region/use-region';
import { getRegionNumbers } from '../../content/emergency-numbers';
import type { Region } from '../../content/regions';
import { Icon } from '../../ui/icon';
import { Column, Grid } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { OfficialNumberTile } from './official-number-tile';
import { FallbackNumberNotice, RegionSwitchOffer } from './region-notices';

const CHINA: Region = { code: 'CN', name: 'China' };
/** Keeps the first number on the screen below a long region name. */
const REGION_MAX_FONT_SCALE = 1.4;

function RegionButton({ region }: { region: Region | null }): ReactElement {
  const name = region?.name ?? 'Choose';
  return (
    <Touchable
      label={`Country or region: ${name}`}
      onPress={() => router.navigate('/region')}
      style={styles.regionButton}
    >
      <Icon icon={Globe} color="primary" size={18} />
      <Text color="primary" isStrong maxFontSizeMultiplier={REGION_MAX_FONT_SCALE}>
        {name}
      </Text>
      <Icon icon={ChevronDown} color="primary" size={18} />
    </Touchable>
  );
}

function RegionGroup({ region }: { region: Region }): ReactElement {
  const { officialNumbers, medicalNumber } = getRegionNumbers(region.code);
  const hasNumbers = officialNumbers.length > 0;
  const missingNumber = hasNumbers ? 'ambulance or general number' : 'official number';
  return (
    <>
      <RegionSwitchOffer region={region} />
      {medicalNumber === null && (
        <FallbackNumberNotice title={`No ${missingNumber} is listed for ${region.name}`} />
      )}
      {hasNumbers && (
        <Grid>
          {officialNumbers.map((entry) => (
            <OfficialNumberTile key={entry.number} officialNumber={entry} region={region} />
          ))}
        </Grid>
      )}
    </>
  );
}

/** Shown until a region is chosen, because detection can be wrong. */
function ChinaGroup(): ReactElement {
  const { officialNumbers } = getRegionNumbers(CHINA.code);
  const landNumbers = officialNumbers.filter((entry) => entry.service !== 'sea');
  return (
    <Column gap={8} style={styles.chinaGroup}>
      <Text variant="caption" color="textMuted" role="heading" isStrong>
        If you are in China
      </Text>
      <Grid>
        {landNumbers.map((entry) => (
          <OfficialNumberTile key={entry.number} officialNumber={entry} region={CHINA} isSubdued />
        ))}
      </Grid>
    </Column>
  );
}

export function OfficialNumbersSection(): ReactElement {
  const region = useCurrentRegion();
  const isRegionChosen = usePreferences(selectIsRegionChosen);
  return (
    <Column gap={10}>
      <SectionHeader title="Official numbers" action={<RegionButton region={region} />} />
      {region ? (
        <RegionGroup region={region} />
      ) : (
        <FallbackNumberNotice title="Choose your country or region to see its numbers" />
      )}
      <PreferencesErrorBanner />
      {!isRegionChosen && region?.code !== CHINA.code && <ChinaGroup />}
    </Column>
  );
}

const styles = StyleSheet.create({
  regionButton: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  chinaGroup: { marginTop: 4 },
});
