import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES } from './fonts';
import { useColors, type ColorName } from './theme';

const { regular, strong, heading, title } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: title, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  largeTitle: { fontFamily: title, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: title, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: heading, fontSize: 21, lineHeight: 26 },
  large: { fontFamily: regular, fontSize: 21, lineHeight: 30 },
  step: { fontFamily: regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
});

type TextVariant = keyof typeof TEXT_STYLES;

/** As in the system's own text styles, large text grows less than body text. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  largeTitle: 1.3,
  title: 1.4,
  heading: 1.7,
  large: 1.7,
  step: 2,
  body: 2,
  caption: 2,
  small: 2,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isStrong?: boolean;
  isCentered?: boolean;
  /** Equal-width digits, for a number that changes. */
  isTabular?: boolean;
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', isStrong, isCentered, isTabular, ...rest } = props;
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...rest}
      style={[
        TEXT_STYLES[variant],
        styles.base,
        { color: colors[color] },
        isStrong && styles.strong,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        props.style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  strong: { fontFamily: strong },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
