import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useDial } from '../../common/dialing/use-dial';
import { useOfferedRegion } from '../../common/region/use-region';
import { useStores } from '../../common/stores-context';
import type { Region } from '../../content/regions';
import { FALLBACK_EMERGENCY_NUMBER } from '../../domain/contacts/official-numbers';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsLargeText } from '../../ui/theme';

export function RegionSwitchOffer({ region }: { region: Region }): ReactElement | null {
  const { preferences } = useStores();
  const offeredRegion = useOfferedRegion();
  if (!offeredRegion) return null;
  return (
    <Banner
      tone="amber"
      icon={Globe}
      title={`Your time zone now suggests ${offeredRegion.name}`}
      isAlert
    >
      <Button
        label={`Switch to ${offeredRegion.name}`}
        isCompact
        onPress={() => preferences.chooseRegion(offeredRegion.code)}
      />
      <Button
        label="Keep"
        accessibilityLabel={`Keep ${region.name}`}
        variant="surface"
        isCompact
        onPress={() => preferences.chooseRegion(region.code)}
      />
    </Banner>
  );
}

/** For an unknown region, and for one without a general or an ambulance number. */
export function FallbackNumberNotice({ title }: { title: string }): ReactElement {
  const dial = useDial();
  // Large text would push a button below the notice off the screen.
  const isButtonFirst = useIsLargeText();
  const callButton = (
    <Button
      label={`Call ${FALLBACK_EMERGENCY_NUMBER}`}
      icon={Phone}
      variant="danger"
      onPress={() => dial(FALLBACK_EMERGENCY_NUMBER, 'Emergency services')}
    />
  );
  return (
    <>
      {isButtonFirst && callButton}
      <Banner
        tone="amber"
        icon={TriangleAlert}
        title={title}
        message={`Try ${FALLBACK_EMERGENCY_NUMBER}. Many mobile networks route it to emergency services.`}
      />
      {!isButtonFirst && callButton}
    </>
  );
}
