import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { DARK_COLORS, RADIUS, TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Docked controls do not scroll, so their text grows less than the body's. */
export const DOCK_MAX_FONT_SCALE = 1.3;

/** Secondary text on a surface that is dark in both themes. */
export function MutedInstrumentText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="caption" {...props} style={[styles.mutedText, props.style]} />;
}

interface InstrumentButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  /** Amber on a dark ground; `isFilled` inverts that for the main action. */
  isFilled?: boolean;
  /** The size of a primary action. */
  isTall?: boolean;
  onPress: () => void;
}

/** A button for a surface that is dark in both themes. */
export function InstrumentButton(props: InstrumentButtonProps): ReactElement {
  const { label, icon: Glyph, isFilled, isTall } = props;
  const color = isFilled ? 'onSignal' : 'signal';
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <View style={[styles.button, isFilled && styles.filled, isTall && styles.tall]}>
        {Glyph && <Glyph aria-hidden color={DARK_COLORS[color]} size={isTall ? 20 : 16} />}
        <Text
          variant={isTall ? 'step' : 'caption'}
          color={color}
          isStrong
          maxFontSizeMultiplier={DOCK_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mutedText: { color: DARK_COLORS.textMuted },
  target: { justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: RADIUS.small,
    backgroundColor: DARK_COLORS.seriousMuted,
  },
  tall: {
    minHeight: TARGET_SIZE.primary,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: DARK_COLORS.signal,
  },
  filled: { backgroundColor: DARK_COLORS.signal },
});
