import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { RADIUS, TARGET_SIZE, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  /** Getting help, or a destructive confirmation. */
  danger: { foreground: 'onDanger', background: 'danger' },
  signal: { foreground: 'onSignal', background: 'signal' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  tonal: { foreground: 'primary', background: 'primaryMuted' },
  dangerTonal: { foreground: 'critical', background: 'criticalMuted' },
  /** On a tinted surface such as a banner. */
  surface: { foreground: 'text', background: 'surface' },
  plain: { foreground: 'primary', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

/** Limits the height of a button in a footer, which reduces the height of the body. */
export const BUTTON_MAX_FONT_SCALE = 1.5;

type ButtonVariant = keyof typeof VARIANT_COLORS;

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconComponent;
  /** 48 points high instead of 56. */
  isCompact?: boolean;
  /** Replaces `label` for a screen reader where `label` is ambiguous alone. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'primary', isCompact } = props;
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => props.onPress()}
      isDisabled={props.isDisabled}
      style={[
        styles.button,
        !isCompact && styles.tall,
        background ? { backgroundColor: colors[background] } : styles.plain,
        props.style,
      ]}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isCompact ? 'body' : 'step'}
        color={foreground}
        isStrong
        isCentered
        maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconComponent;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, icon, variant = 'plain' } = props;
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => props.onPress()}
      isDisabled={props.isDisabled}
      style={[styles.round, background && { backgroundColor: colors[background] }, props.style]}
    >
      <Icon icon={icon} color={background ? foreground : 'textMuted'} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    maxWidth: '100%',
  },
  tall: { minHeight: TARGET_SIZE.primary, borderRadius: RADIUS.card },
  plain: { paddingHorizontal: 0, gap: 6 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
