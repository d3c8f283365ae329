import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useIsLargeText } from './theme';

const GRID_GAP = 10;
const TWO_COLUMN_MIN_WIDTH = 350;

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 0, isFlexible, style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[{ gap }, isFlexible && styles.flexible, style]} />;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  /** Pushes the children apart, and wraps them when they do not fit. */
  isSpread?: boolean;
}

export function Row({ gap = 8, isWrapping, isSpread, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
    />
  );
}

/** Two equal columns, or one on a narrow screen and with large text. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useWindowDimensions().width < TWO_COLUMN_MIN_WIDTH;
  const isSingleColumn = useIsLargeText() || isNarrow;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={isSingleColumn ? styles.fullCell : styles.halfCell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  fullCell: { width: '100%' },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
});
