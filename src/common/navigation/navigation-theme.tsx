import { DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useColors } from '../../ui/theme';

/** Navigators paint this background behind their screens. Their default is light in dark mode. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
