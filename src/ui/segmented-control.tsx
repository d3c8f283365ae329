import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, useColors, useIsLargeText } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const colors = useColors();
  const isStacked = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, !isStacked && styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => props.onChange(option.value)}
            style={[
              styles.segment,
              !isStacked && styles.flexible,
              isSelected && { backgroundColor: colors.surface, borderColor: colors.textMuted },
            ]}
          >
            <Text color={isSelected ? 'text' : 'textMuted'} isStrong isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADIUS.control },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  segment: {
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.control - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
