import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../../ui/theme';
import type { CompassStore } from './compass-store';
import type { NorthReference } from './compass-text';
import { DialFace } from './dial-face';
import { HeadingReadout } from './heading-readout';
import { useDialRotation } from './use-dial-rotation';

const MIN_DIAMETER_POINTS = 194;
const POINTER_SIZE = 24;
/** The part of the pointer that lies outside the dial. */
const POINTER_OVERHANG_POINTS = 16;

interface CompassDialProps {
  compass: CompassStore;
  north: NorthReference;
  /** The held bearing, magnetic. */
  bearingDegrees: number | null;
}

/** Fills the space that the screen's other controls leave. */
export function CompassDial({ compass, north, bearingDegrees }: CompassDialProps): ReactElement {
  const colors = useColors();
  const [diameter, setDiameter] = useState(MIN_DIAMETER_POINTS);
  const rotationDegrees = useDialRotation(compass, north.offsetDegrees);

  function updateDiameter({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(
      Math.max(
        MIN_DIAMETER_POINTS,
        Math.min(layout.width, layout.height - POINTER_OVERHANG_POINTS),
      ),
    );
  }

  const discStyle = { width: diameter, height: diameter, backgroundColor: colors.instrument };
  return (
    <View style={styles.area} onLayout={updateDiameter}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <View aria-hidden style={styles.pointer}>
          <Svg width={POINTER_SIZE} height={POINTER_SIZE} viewBox="0 0 24 24">
            <Path d="M1 0H23L12 24Z" fill={colors.danger} />
          </Svg>
        </View>
        <View style={[styles.centered, styles.disc, discStyle]}>
          <DialFace
            diameter={diameter}
            rotationDegrees={rotationDegrees}
            markDegrees={bearingDegrees === null ? null : bearingDegrees + north.offsetDegrees}
          />
          <HeadingReadout
            compass={compass}
            north={north}
            bearingDegrees={bearingDegrees}
            diameter={diameter}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAMETER_POINTS + POINTER_OVERHANG_POINTS },
  centered: { alignItems: 'center', justifyContent: 'center' },
  pointer: { marginBottom: POINTER_OVERHANG_POINTS - POINTER_SIZE, zIndex: 1 },
  disc: { borderRadius: '50%', overflow: 'hidden' },
});
