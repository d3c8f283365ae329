import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { StackLayout } from '../common/navigation/stack-layout';

/** A deep link opens above the tabs, so that Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <>
      <StatusBar style="auto" />
      <StackLayout />
    </>
  );
}
