import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS, RADIUS } from '../../ui/theme';

const DASH_WIDTH_FACTOR = 2.8;
const PENDING_COLOR = '#45514A';
const SENT_COLOR = '#94752F';

interface MarkProgress {
  markIndex: number;
  isOn: boolean;
}

interface MarkRowProps {
  /** Dots and dashes. */
  code: string;
  /** `null` while nothing plays. */
  progress: MarkProgress | null;
  size?: number;
}

function getMarkColor(markIndex: number, progress: MarkProgress | null): string {
  if (!progress) return DARK_COLORS.signal;
  if (markIndex > progress.markIndex) return PENDING_COLOR;
  return markIndex === progress.markIndex && progress.isOn ? DARK_COLORS.signal : SENT_COLOR;
}

/** Draws a pattern on a dark surface. Decorative: adjacent text names the pattern. */
export function MarkRow({ code, progress, size = 14 }: MarkRowProps): ReactElement {
  return (
    <View aria-hidden style={[styles.row, { gap: size * 0.6, height: size }]}>
      {[...code].map((mark, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { backgroundColor: getMarkColor(index, progress) },
            mark === '-' ? { width: size * DASH_WIDTH_FACTOR, flexShrink: 1 } : { width: size },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', alignSelf: 'stretch' },
  mark: { borderRadius: RADIUS.pill },
});
