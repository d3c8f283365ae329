import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { RADIUS } from '../../ui/theme';
import { renderInErrorBoundary } from '../screen/error-screen';
import { SHEET_GROUP } from './sheet-group';

// Android cannot prevent the swipe that dismisses a `formSheet`, which would discard typed text.
const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? {
        presentation: 'formSheet',
        sheetAllowedDetents: [1],
        sheetGrabberVisible: true,
        sheetCornerRadius: RADIUS.card,
      }
    : { presentation: 'modal', animation: 'slide_from_bottom' };

export function StackLayout(): ReactElement {
  return (
    <Stack
      screenLayout={renderInErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        // From iOS 26, a swipe anywhere goes back by default, and competes with sliders.
        fullScreenGestureEnabled: false,
        ...(route.name.startsWith(SHEET_GROUP) && SHEET_OPTIONS),
      })}
    />
  );
}
