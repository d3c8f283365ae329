import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import palettes from './colors.json';

export type Colors = typeof palettes.light;
export type ColorName = keyof Colors;

/** For surfaces that are dark in both themes: instruments, the strobe and the photo viewer. */
export const DARK_COLORS: Colors = palettes.dark;

export const SCREEN_MARGIN = 16;
export const RADIUS = { small: 12, control: 16, card: 18, pill: 999 };
export const TARGET_SIZE = { minimum: 48, primary: 56 };

export type Tone = 'green' | 'amber' | 'blue' | 'red' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  green: { foreground: 'primary', background: 'primaryMuted' },
  amber: { foreground: 'serious', background: 'seriousMuted' },
  blue: { foreground: 'minor', background: 'minorMuted' },
  red: { foreground: 'critical', background: 'criticalMuted' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
};

const LARGE_TEXT_FONT_SCALE = 1.4;

export const ColorsContext = createContext<Colors>(palettes.light);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Whether the system font size is so large that rows must stack and drop their decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
