import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, TARGET_SIZE, useColors } from '../../../ui/theme';
import type { CompassStore } from './compass-store';
import { formatBearing, formatTurn, type NorthReference } from './compass-text';

/** Keeps the instruction beside Release on a 320-point screen. */
const FOOTER_MAX_FONT_SCALE = 1.1;

interface BearingControlProps {
  compass: CompassStore;
  north: NorthReference;
  /** The held bearing, magnetic. */
  bearingDegrees: number | null;
  onChange: (bearingDegrees: number | null) => void;
}

function TurnInstruction(props: { compass: CompassStore; bearingDegrees: number }): ReactElement {
  const instruction = useStore(props.compass, ({ magneticHeadingDegrees: degrees }) =>
    degrees === null ? 'No heading yet' : formatTurn(degrees, props.bearingDegrees),
  );
  return (
    <Text
      variant="heading"
      color="onSignal"
      maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}
      isTabular
    >
      {instruction}
    </Text>
  );
}

/** "Hold this bearing", and then the turn that leads back to it. */
export function BearingControl(props: BearingControlProps): ReactElement {
  const { compass, north, bearingDegrees, onChange } = props;
  const { haptics } = useServices();
  const colors = useColors();
  const hasHeading = useStore(compass, (state) => state.magneticHeadingDegrees !== null);

  function changeBearing(degrees: number | null): void {
    haptics.playEffect('impact');
    onChange(degrees);
  }

  if (bearingDegrees === null) {
    return (
      <Button
        label="Hold this bearing"
        icon={Lock}
        isDisabled={!hasHeading}
        onPress={() => changeBearing(compass.getState().magneticHeadingDegrees)}
      />
    );
  }
  return (
    <Row style={[styles.bar, { backgroundColor: colors.signal }]}>
      <Column isFlexible style={styles.text}>
        <TurnInstruction compass={compass} bearingDegrees={bearingDegrees} />
        <Text variant="caption" color="onSignal" maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}>
          Holding {formatBearing(bearingDegrees, north)}
        </Text>
      </Column>
      <Button label="Release" isCompact variant="surface" onPress={() => changeBearing(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET_SIZE.primary,
    padding: 4,
    borderRadius: RADIUS.card,
  },
  text: { paddingLeft: 12 },
});
