import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './app-providers';
import type { Services } from './services/services';
import { FONT_FILES } from './ui/fonts';

// The root layout hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // After a font error the app starts with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  return (
    <AppProviders services={services}>
      {isReady && <ExpoRoot context={require.context('./app')} />}
    </AppProviders>
  );
}
