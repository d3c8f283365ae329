import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, type ColorName } from '../../../ui/theme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** From 0 to 100. */
  levels: readonly number[];
  /** The share of the bars, from 0 to 1, that is drawn in `color`. */
  progress: number;
  color: ColorName;
}

export function Waveform({ levels, progress, color }: WaveformProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT) },
            index < progress * levels.length
              ? { backgroundColor: colors[color] }
              : { backgroundColor: colors.textMuted, opacity: 0.4 },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
  },
  bar: { flex: 1, maxWidth: 3.5, borderRadius: 2 },
});
