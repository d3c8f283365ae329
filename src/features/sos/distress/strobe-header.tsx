import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBatteryLevel } from '../../../common/battery/use-battery-level';
import { BackButton } from '../../../common/screen/back-button';
import { HEADER_MAX_FONT_SCALE } from '../../../common/screen/screen-header';
import { isBatteryLow } from '../../../common/signals/signal-state';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN } from '../../../ui/theme';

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
        <BackButton color="signal" />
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
  trailing: { justifyContent: 'flex-end' },
});
