import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { unwrapHeading } from '../../../domain/compass/heading';
import type { CompassStore } from './compass-store';

/** Bridges the gap between samples at 5 Hz. Reanimated skips it under reduced motion. */
const ROTATION_TIMING = { duration: 200, easing: Easing.out(Easing.quad) };

/** The displayed heading, unwrapped beyond 0 to 360°. Samples reach it without a render. */
export function useDialRotation(compass: CompassStore, offsetDegrees: number): SharedValue<number> {
  const rotationDegrees = useSharedValue(0);
  useEffect(() => {
    let targetDegrees = rotationDegrees.get();
    return compass.subscribe(({ magneticHeadingDegrees }) => {
      if (magneticHeadingDegrees === null) return;
      targetDegrees = unwrapHeading(targetDegrees, magneticHeadingDegrees + offsetDegrees);
      rotationDegrees.set(withTiming(targetDegrees, ROTATION_TIMING));
    });
  }, [compass, offsetDegrees, rotationDegrees]);
  return rotationDegrees;
}
