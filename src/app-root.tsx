import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { AppProviders } from './app-providers';
import type { Services } from './services/services';
import { FONT_FILES } from './ui/fonts';

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // After a font error the app starts with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders services={services}>
      {isReady && <ExpoRoot context={require.context('./app')} />}
    </AppProviders>
  );
}
