import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, TARGET_SIZE, useColors, useIsLargeText } from '../../../ui/theme';
import type { CompassStore } from './compass-store';
import { formatBearing, formatTurn, type NorthReference } from './compass-text';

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
    <Text variant="heading" color="onSignal" isTabular>
      {instruction}
    </Text>
  );
}

/** "Hold this bearing", and then the turn that leads back to it. */
export function BearingControl(props: BearingControlProps): ReactElement {
  const { compass, north, bearingDegrees, onChange } = props;
  const { haptics } = useServices();
  const colors = useColors();
  const isLargeText = useIsLargeText();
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
    <Row style={[styles.bar, isLargeText && styles.stacked, { backgroundColor: colors.signal }]}>
      <Column style={styles.text}>
        <TurnInstruction compass={compass} bearingDegrees={bearingDegrees} />
        <Text variant="caption" color="onSignal">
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
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexGrow: 1, paddingLeft: 12 },
});
