import { router, useRoute } from 'expo-router';

import { useIsInsideTabs } from '../screen/inside-tabs-context';
import { SHEET_GROUP } from './sheet-group';

type OpenScreen = (path: string, options?: { isInsideTabs: boolean }) => void;

/**
 * Returns a function that opens a screen from any screen or sheet. Each case is one navigation
 * action, so a form with unsaved changes can still prevent it.
 */
export function useOpenScreen(): OpenScreen {
  const isOnSheet = useRoute().name.startsWith(SHEET_GROUP);
  const isAboveTabs = !useIsInsideTabs();

  return function openScreen(path, options) {
    const withAnchor = options?.isInsideTabs ?? false;
    // iOS presents a screen above a sheet as a sheet. Above the tabs,
    // `navigate` would push a second tab navigator.
    if (isOnSheet || (withAnchor && isAboveTabs)) router.dismissTo(path, { withAnchor });
    else router.navigate(path, { withAnchor });
  };
}
