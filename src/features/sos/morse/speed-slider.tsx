import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MORSE_UNIT_MS } from '../../../domain/signals/morse-timeline';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';

const STEP_MS = 50;

interface SpeedSliderProps {
  unitDurationMs: number;
  onChange: (unitDurationMs: number) => void;
}

/** The system slider is below the minimum target size, so two buttons give the same steps. */
export function SpeedSlider({ unitDurationMs, onChange }: SpeedSliderProps): ReactElement {
  const colors = useColors();
  return (
    <Column>
      <Row isSpread>
        <Text isStrong>Speed</Text>
        <Text variant="caption" color="textMuted" isTabular>
          {unitDurationMs} ms a dot
        </Text>
      </Row>
      <Row gap={10}>
        <Button
          variant="plain"
          isCompact
          label="Faster"
          accessibilityLabel={`Faster than ${unitDurationMs} ms a dot`}
          isDisabled={unitDurationMs <= MORSE_UNIT_MS.minimum}
          onPress={() => onChange(unitDurationMs - STEP_MS)}
        />
        <View aria-hidden style={styles.slider}>
          <Slider
            role="none"
            minimumValue={MORSE_UNIT_MS.minimum}
            maximumValue={MORSE_UNIT_MS.maximum}
            step={STEP_MS}
            value={unitDurationMs}
            onValueChange={onChange}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.primary}
          />
        </View>
        <Button
          variant="plain"
          isCompact
          label="Slower"
          accessibilityLabel={`Slower than ${unitDurationMs} ms a dot`}
          isDisabled={unitDurationMs >= MORSE_UNIT_MS.maximum}
          onPress={() => onChange(unitDurationMs + STEP_MS)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
