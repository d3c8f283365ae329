import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import palettes from './colors.json';
import { ColorsContext } from './theme';

/** Follows the system's light or dark setting. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

/** For content on a surface that is dark in both themes. */
export function DarkTheme({ children }: { children: ReactNode }): ReactElement {
  return <ColorsContext value={palettes.dark}>{children}</ColorsContext>;
}
