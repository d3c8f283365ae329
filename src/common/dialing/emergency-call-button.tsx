import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getRegionNumbers } from '../../content/emergency-numbers';
import type { Region } from '../../content/regions';
import { FALLBACK_EMERGENCY_NUMBER } from '../../domain/contacts/official-numbers';
import { Button, BUTTON_MAX_FONT_SCALE } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCurrentRegion, useOfferedRegion } from '../region/use-region';
import { useStores } from '../stores-context';
import { useDial } from './use-dial';

function getEmergencyCall(region: Region | null): { number: string; label: string } {
  const number = region && getRegionNumbers(region.code).medicalNumber;
  if (region && number) return { number, label: `Call ${number} (${region.name})` };
  return { number: FALLBACK_EMERGENCY_NUMBER, label: `Call ${FALLBACK_EMERGENCY_NUMBER}` };
}

interface EmergencyCallButtonProps {
  /** A second line, such as "Use speaker and keep going". */
  caption?: string;
}

/** Dials the region's general or ambulance number. It needs no database. */
export function EmergencyCallButton({ caption }: EmergencyCallButtonProps): ReactElement {
  const colors = useColors();
  const dial = useDial();
  const { preferences } = useStores();
  const { number, label } = getEmergencyCall(useCurrentRegion());
  const offeredRegion = useOfferedRegion();
  return (
    <Column gap={6}>
      <Touchable
        label={caption ? `${label}. ${caption}` : label}
        onPress={() => dial(number, 'Emergency services')}
        style={[styles.button, { backgroundColor: colors.danger }]}
      >
        <Icon icon={Phone} color="onDanger" size={22} />
        <Column style={styles.labels}>
          <Text
            variant="step"
            color="onDanger"
            isStrong
            maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}
          >
            {label}
          </Text>
          {caption ? (
            <Text variant="caption" color="onDanger" maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}>
              {caption}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {offeredRegion && (
        <Button
          label={`Switch to ${offeredRegion.name}`}
          variant="dangerTonal"
          isCompact
          onPress={() => preferences.chooseRegion(offeredRegion.code)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: TARGET_SIZE.primary,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  labels: { flexShrink: 1 },
});
