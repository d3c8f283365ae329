import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatLatitude, formatLongitude } from '../../../domain/coordinates';
import { formatFixQuality } from '../../../domain/fix-quality';
import type { PositionFix } from '../../../domain/position';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { InstrumentCard } from '../instrument-card';

/** Larger scales would wrap `179.99999° W` on a 320-point screen. */
const MAX_COORDINATE_FONT_SCALE = 1;
/** Keeps the labels smaller than the coordinates. */
const MAX_LABEL_FONT_SCALE = 1.3;

/** The decimal coordinates, large enough to read aloud in glare. */
export function CoordinatesPanel({ fix, now }: { fix: PositionFix; now: number }): ReactElement {
  return (
    <InstrumentCard style={styles.panel}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        Decimal degrees · WGS84
      </Text>
      <Column accessible>
        {[formatLatitude(fix.latitude), formatLongitude(fix.longitude)].map((line) => (
          <Text
            key={line}
            variant="display"
            maxFontSizeMultiplier={MAX_COORDINATE_FONT_SCALE}
            style={styles.coordinate}
          >
            {line}
          </Text>
        ))}
      </Column>
      <Text color="signal" isStrong maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {formatFixQuality(fix, now)}
      </Text>
    </InstrumentCard>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 16, gap: 4 },
  coordinate: { fontSize: 44, lineHeight: 50 },
});
