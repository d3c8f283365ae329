import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'button', isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted }]}
    >
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
      <Text variant="caption" color={isSelected ? 'onPrimary' : 'text'} isStrong>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 13,
    borderRadius: RADIUS.small,
  },
});
