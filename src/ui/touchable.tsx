import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TARGET_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  /** The accessible name. It replaces the children's text for a screen reader. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, the minimum target size and a pressed state. */
export function Touchable({ label, isDisabled, style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE.minimum, minWidth: TARGET_SIZE.minimum },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
