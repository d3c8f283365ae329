import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS, RADIUS } from '../../ui/theme';

const DOT_SIZE = 14;
const DASH_WIDTH = 40;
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
}

function getMarkColor(markIndex: number, progress: MarkProgress | null): string {
  if (!progress) return DARK_COLORS.signal;
  if (markIndex > progress.markIndex) return PENDING_COLOR;
  return markIndex === progress.markIndex && progress.isOn ? DARK_COLORS.signal : SENT_COLOR;
}

/** Draws a pattern on a dark surface. Decorative: adjacent text names the pattern. */
export function MarkRow({ code, progress }: MarkRowProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {[...code].map((mark, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { backgroundColor: getMarkColor(index, progress) },
            mark === '-' ? styles.dash : styles.dot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', alignSelf: 'stretch', gap: 8 },
  mark: { height: DOT_SIZE, borderRadius: RADIUS.pill },
  dot: { width: DOT_SIZE },
  dash: { width: DASH_WIDTH, flexShrink: 1 },
});
