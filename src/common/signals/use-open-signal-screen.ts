import { useOpenScreen } from '../navigation/use-open-screen';
import type { SignalTool } from './signal-state';

const SIGNAL_SCREENS = {
  flashlight: { path: '/sos', isInsideTabs: true },
  morse: { path: '/sos/morse', isInsideTabs: true },
  whistle: { path: '/sos/whistle', isInsideTabs: true },
  strobe: { path: '/strobe', isInsideTabs: false },
  whiteFlash: { path: '/white-flash', isInsideTabs: false },
};

/** Returns a function that shows a signal's screen from any screen or sheet. It starts nothing. */
export function useOpenSignalScreen(): (target: SignalTool | 'whiteFlash') => void {
  const openScreen = useOpenScreen();
  return function openSignalScreen(target) {
    const { path, isInsideTabs } = SIGNAL_SCREENS[target];
    openScreen(path, { isInsideTabs });
  };
}
