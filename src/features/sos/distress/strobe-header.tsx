import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBatteryLevel } from '../../../common/battery/use-battery-level';
import { goBack } from '../../../common/screen/go-back';
import { HEADER_MAX_FONT_SCALE } from '../../../common/screen/screen-header';
import { isBatteryLow } from '../../../common/signals/signal-state';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

function BatteryLevel(): ReactElement | null {
  const levelPercent = useBatteryLevel();
  if (levelPercent === null) return null;
  const isLow = isBatteryLow(levelPercent);
  const color = isLow ? 'critical' : 'textMuted';
  return (
    <Row gap={6} accessible role="img" aria-label={`Battery ${levelPercent}%`}>
      <Icon icon={isLow ? BatteryLow : BatteryMedium} color={color} size={22} />
      <Text color={color} isStrong isTabular maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {levelPercent}%
      </Text>
    </Row>
  );
}

export function StrobeHeader(): ReactElement {
  return (
    <Row style={styles.header}>
      <Row isFlexible>
        <Touchable label="Back" onPress={goBack} style={styles.backButton}>
          <Icon icon={ChevronLeft} color="signal" size={26} />
          <Text color="signal" isStrong maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            Back
          </Text>
        </Touchable>
      </Row>
      <Text variant="heading" role="heading" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        Strobe
      </Text>
      <Row isFlexible style={styles.trailing}>
        <BatteryLevel />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
  backButton: { flexDirection: 'row', alignItems: 'center', marginLeft: -8, paddingRight: 4 },
  trailing: { justifyContent: 'flex-end' },
});
