import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getCardinalLabel, toRadians } from '../../../domain/compass/heading';
import { Text } from '../../../ui/text';
import { DARK_COLORS } from '../../../ui/theme';

// Lengths are in view box units: the dial is centered on the origin, with a radius of 100.
const TICK_OUTER_RADIUS = 93;
const LABEL_RADIUS = 69;
const LABEL_BOX_SIZE = 28;

function listAngles(stepDegrees: number): number[] {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => index * stepDegrees);
}

function getPoint(angleDegrees: number, radius: number): { x: number; y: number } {
  const radians = toRadians(angleDegrees);
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function buildTickPath(angles: number[], length: number): string {
  const segments = angles.map((angleDegrees) => {
    const outer = getPoint(angleDegrees, TICK_OUTER_RADIUS);
    const inner = getPoint(angleDegrees, TICK_OUTER_RADIUS - length);
    return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
  });
  return segments.join('');
}

const LABEL_ANGLES = listAngles(30);
const MINOR_TICKS = buildTickPath(listAngles(2), 5);
const MEDIUM_TICKS = buildTickPath(listAngles(10), 7.5);
const MAJOR_TICKS = buildTickPath(LABEL_ANGLES.slice(1), 10);
const NORTH_TICK = buildTickPath([0], 11);

interface DialLabelProps {
  angleDegrees: number;
  /** Points per view box unit. */
  scale: number;
  rotationDegrees: SharedValue<number>;
}

/** Rotates against the dial, so that it stays upright. */
function DialLabel({ angleDegrees, scale, rotationDegrees }: DialLabelProps): ReactElement {
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get()}deg` }],
  }));
  const { x, y } = getPoint(angleDegrees, LABEL_RADIUS);
  const size = LABEL_BOX_SIZE * scale;
  const box = { left: (100 + x) * scale - size / 2, top: (100 + y) * scale - size / 2 };
  const isCardinal = angleDegrees % 90 === 0;
  const fontSize = (isCardinal ? 17 : 9.5) * scale;
  const regularColor = isCardinal ? DARK_COLORS.onInstrument : DARK_COLORS.textMuted;
  const color = angleDegrees === 0 ? DARK_COLORS.critical : regularColor;
  return (
    <Animated.View style={[styles.label, box, { width: size, height: size }, uprightStyle]}>
      <Text
        variant="heading"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.2, color }}
      >
        {isCardinal ? getCardinalLabel(angleDegrees) : angleDegrees}
      </Text>
    </Animated.View>
  );
}

interface DialFaceProps {
  diameter: number;
  rotationDegrees: SharedValue<number>;
  /** The held bearing, from the displayed north. */
  markDegrees: number | null;
}

/** The rotating part of the compass. */
export function DialFace({ diameter, rotationDegrees, markDegrees }: DialFaceProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-rotationDegrees.get()}deg` }],
  }));
  const { onInstrument, critical, signal, instrument, border } = DARK_COLORS;
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={diameter} height={diameter} viewBox="-100 -100 200 200">
        <Circle r={99.6} fill="none" stroke={border} strokeWidth={0.8} />
        <Circle r={53} fill="none" stroke={onInstrument} strokeOpacity={0.16} strokeWidth={0.6} />
        <Path d={MINOR_TICKS} stroke={onInstrument} strokeOpacity={0.35} strokeWidth={0.5} />
        <Path d={MEDIUM_TICKS} stroke={onInstrument} strokeOpacity={0.6} strokeWidth={0.7} />
        <Path d={MAJOR_TICKS} stroke={onInstrument} strokeWidth={1.5} />
        <Path d={NORTH_TICK} stroke={critical} strokeWidth={2.2} />
        {markDegrees !== null && (
          <G transform={`rotate(${markDegrees})`}>
            <Path d="M0 -96L8 -79H-8Z" fill={signal} stroke={instrument} strokeWidth={1.5} />
          </G>
        )}
      </Svg>
      {LABEL_ANGLES.map((angleDegrees) => (
        <DialLabel
          key={angleDegrees}
          angleDegrees={angleDegrees}
          scale={diameter / 200}
          rotationDegrees={rotationDegrees}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
