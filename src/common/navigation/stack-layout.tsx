import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { RADIUS, useColors } from '../../ui/theme';
import { renderInErrorBoundary } from '../screen/screen-error-boundary';

/** The routes in this group are presented as sheets. */
const SHEET_GROUP_PREFIX = '(sheets)/';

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
  const colors = useColors();
  return (
    <Stack
      screenLayout={renderInErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        ...(route.name.startsWith(SHEET_GROUP_PREFIX) && SHEET_OPTIONS),
      })}
    />
  );
}
