import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowContent, type RowContentProps } from './row-content';
import { RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: the system switch alone is below the minimum target size. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { title, subtitle, isOn } = props;
  const colors = useColors();
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.textMuted };
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => props.onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...props} />
      <View style={[styles.track, trackStyle]}>
        <View
          style={[
            isOn ? styles.onThumb : styles.offThumb,
            { backgroundColor: isOn ? colors.onPrimary : colors.textMuted },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, padding: 12 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
  onThumb: { width: 25, height: 25, marginLeft: 22, borderRadius: RADIUS.pill },
  offThumb: { width: 17, height: 17, marginLeft: 6, borderRadius: RADIUS.pill },
});
