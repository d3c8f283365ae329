import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatLatitude, formatLongitude } from '../../../domain/coordinates';
import { formatFixQuality } from '../../../domain/fix-quality';
import type { PositionFix } from '../../../domain/position';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';

/** Larger scales would wrap `179.99999° W` on a 320-point screen. */
const MAX_COORDINATE_FONT_SCALE = 1;

/** The decimal coordinates, large enough to read aloud in glare. */
export function CoordinatesPanel({ fix, now }: { fix: PositionFix; now: number }): ReactElement {
  return (
    <Card background="instrument" style={styles.panel}>
      <Text variant="caption" color="onInstrument">
        Decimal degrees · WGS84
      </Text>
      <Column accessible>
        {[formatLatitude(fix.latitude), formatLongitude(fix.longitude)].map((line) => (
          <Text
            key={line}
            variant="display"
            color="onInstrument"
            maxFontSizeMultiplier={MAX_COORDINATE_FONT_SCALE}
            style={styles.coordinate}
          >
            {line}
          </Text>
        ))}
      </Column>
      <Text color="signal" isStrong>
        {formatFixQuality(fix, now)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 16, gap: 4 },
  coordinate: { fontSize: 44, lineHeight: 50 },
});
