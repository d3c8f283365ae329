import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { NavigationTheme } from '../common/navigation/navigation-theme';
import { StackLayout } from '../common/navigation/stack-layout';

/** A deep link opens above the tabs, so that Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  // The router mounts this layout only once it has the launch URL and the safe area insets.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <NavigationTheme>
      <StatusBar style="auto" />
      <StackLayout />
    </NavigationTheme>
  );
}
