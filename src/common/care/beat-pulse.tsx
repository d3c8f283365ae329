import Heart from 'lucide-react-native/icons/heart';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useStores } from '../stores-context';

// The pulse only fades, without movement, so it stays on with reduced motion.
const ATTACK = { duration: 30, reduceMotion: ReduceMotion.Never };
const DECAY = { duration: 420, reduceMotion: ReduceMotion.Never };
const CORE_SIZE_RATIO = 0.66;

/** The only component that renders on each beat. */
export function BeatPulse({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const step = useStore(useStores().care.metronome.state, (state) => state.step);
  const intensity = useSharedValue(0);

  useEffect(() => {
    if (step?.phase !== 'compression') return;
    intensity.set(withSequence(ReduceMotion.Never, withTiming(1, ATTACK), withTiming(0, DECAY)));
  }, [step, intensity]);

  const haloStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));
  const fillStyle = { borderRadius: size / 2, backgroundColor: colors.signal };
  const coreSize = size * CORE_SIZE_RATIO;
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle, haloStyle]} />
      <View style={[styles.centered, fillStyle, { width: coreSize, height: coreSize }]}>
        {step?.compressionNumber ? (
          <Text variant="heading" color="onSignal" isTabular maxFontSizeMultiplier={1}>
            {step.compressionNumber}
          </Text>
        ) : (
          <Icon
            icon={step?.phase === 'breaths' ? Wind : Heart}
            color="onSignal"
            size={size * 0.4}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
