import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { getCardinalLabel, roundHeading } from '../../../domain/compass/heading';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import type { CompassStore } from './compass-store';
import { formatAnnouncement, type NorthReference } from './compass-text';

const MIN_FONT_SIZE = 12;

interface HeadingReadoutProps {
  compass: CompassStore;
  north: NorthReference;
  bearingDegrees: number | null;
  diameter: number;
}

/** Renders only when the whole degree changes. Its label is constant, so it speaks on a tap only. */
export function HeadingReadout(props: HeadingReadoutProps): ReactElement {
  const { compass, north, bearingDegrees, diameter } = props;
  const headingDegrees = useStore(compass, ({ magneticHeadingDegrees: degrees }) =>
    degrees === null ? null : roundHeading(degrees + north.offsetDegrees),
  );

  function announceHeading(): void {
    const { magneticHeadingDegrees } = compass.getState();
    const announcement = formatAnnouncement(magneticHeadingDegrees, bearingDegrees, north);
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  /** The text scales with the dial, not with the system font size. */
  function getFontStyle(diameterRatio: number): TextStyle {
    const fontSize = Math.max(MIN_FONT_SIZE, diameter * diameterRatio);
    return { fontSize, lineHeight: fontSize * 1.15 };
  }

  const textProps = { color: 'onInstrument', maxFontSizeMultiplier: 1 } as const;
  return (
    <Touchable label="Read out the heading" onPress={announceHeading} style={styles.readout}>
      <Text {...textProps} variant="display" style={getFontStyle(0.19)}>
        {headingDegrees === null ? '–' : `${headingDegrees}°`}
      </Text>
      <Text {...textProps} variant="heading" color="signal" style={getFontStyle(0.08)}>
        {headingDegrees === null ? ' ' : getCardinalLabel(headingDegrees)}
      </Text>
      <Text {...textProps} variant="heading" style={getFontStyle(0.044)}>
        {north.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', justifyContent: 'center' },
});
