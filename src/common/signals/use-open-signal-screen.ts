import { router, useNavigation } from 'expo-router';

import { useIsInsideTabs } from '../screen/inside-tabs-context';
import type { SignalTool } from './signal-state';

const TAB_PATHS = { flashlight: '/sos', morse: '/sos/morse', whistle: '/sos/whistle' } as const;
const FULL_SCREEN_PATHS = { strobe: '/strobe', whiteFlash: '/white-flash' } as const;

/** Returns a function that shows a signal's screen from any screen or sheet. It starts nothing. */
export function useOpenSignalScreen(): (target: SignalTool | 'whiteFlash') => void {
  const navigation = useNavigation();
  const isInsideTabs = useIsInsideTabs();

  function isOnSheet(): boolean {
    const state = navigation.getState();
    return state?.routes[state.index]?.name.startsWith('(sheets)/') ?? false;
  }

  return (target) => {
    if (target === 'strobe' || target === 'whiteFlash') {
      // On iOS a screen that is pushed above a sheet is presented as a sheet too.
      if (isOnSheet()) router.replace(FULL_SCREEN_PATHS[target]);
      else router.navigate(FULL_SCREEN_PATHS[target]);
      return;
    }
    // From above the tabs, `navigate` would push a second tab navigator.
    if (!isInsideTabs) router.dismissAll();
    router.navigate(TAB_PATHS[target], { withAnchor: true });
  };
}
