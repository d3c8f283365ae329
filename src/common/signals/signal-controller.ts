import { createStore } from 'zustand/vanilla';

import type { DistressSettings } from '../../domain/signals/distress-patterns';
import { encodeMorse, hasPlayableCharacter } from '../../domain/signals/morse-code';
import type { MorseMessage } from '../../domain/signals/morse-timeline';
import type { Services } from '../../services/services';
import { runSignalEffects } from './signal-effects';
import { createSignalLifecycle, type SignalLifecycle } from './signal-lifecycle';
import {
  INITIAL_SIGNAL_STATE,
  type Light,
  type SignalState,
  type SignalStore,
  type SignalTool,
} from './signal-state';
import { trackSystemScreens } from './track-system-screens';

export type SignalNoticeKind = 'torchFailure' | 'whistleFailure' | 'interruption' | 'lowBattery';

const DISMISSED_STATES: Record<SignalNoticeKind, Partial<SignalState>> = {
  torchFailure: { torchFailure: null },
  whistleFailure: { hasWhistleFailed: false },
  interruption: { interruptedLight: null, isWhistleInterrupted: false },
  lowBattery: { isLowBatteryDismissed: true },
};

/** The actions only change the state; `runSignalEffects` drives the device from it. */
export interface SignalController extends SignalLifecycle {
  store: SignalStore;
  /** Replaces the running light tool. Morse does not start without a playable character. */
  startLight(light: Light): void;
  startWhistle(): void;
  /** Stops those of `tools` that run, and withdraws the offer to restart them. */
  stopTools(tools: readonly SignalTool[]): void;
  /** A running strobe or whistle restarts with the new settings. */
  updateDistress(settings: Partial<DistressSettings>): void;
  /** A change of `text` stops playback; other changes restart it. */
  updateMorse(message: Partial<MorseMessage>): void;
  dismissNotice(kind: SignalNoticeKind): void;
}

export function createSignalController(services: Services): SignalController {
  const store = createStore(() => INITIAL_SIGNAL_STATE);
  const lifecycle = createSignalLifecycle(store, services.appState);

  function stopTools(tools: readonly SignalTool[]): void {
    const { light, interruptedLight } = store.getState();
    store.setState({
      ...(light && tools.includes(light.tool) && { light: null }),
      ...(interruptedLight && tools.includes(interruptedLight.tool) && { interruptedLight: null }),
      ...(tools.includes('whistle') && { isWhistleOn: false, isWhistleInterrupted: false }),
    });
  }

  return {
    store,
    stopTools,
    beginSystemScreen: lifecycle.beginSystemScreen,

    startLight(light) {
      const { text } = store.getState().morse;
      if (light.tool === 'morse' && !hasPlayableCharacter(encodeMorse(text))) return;
      store.setState({ light, isLightPaused: false, interruptedLight: null, torchFailure: null });
    },

    startWhistle() {
      store.setState({ isWhistleOn: true, isWhistleInterrupted: false, hasWhistleFailed: false });
    },

    updateDistress(settings) {
      store.setState(({ distress }) => ({ distress: { ...distress, ...settings } }));
    },

    updateMorse(message) {
      if (message.text !== undefined) {
        stopTools(['morse']);
        if (store.getState().torchFailure?.tool === 'morse') store.setState({ torchFailure: null });
      }
      store.setState(({ morse }) => ({ morse: { ...morse, ...message } }));
    },

    dismissNotice: (kind) => store.setState(DISMISSED_STATES[kind]),

    start() {
      const stopLifecycle = lifecycle.start();
      // The torch's own permission dialog is a system screen too.
      const stopEffects = runSignalEffects(store, trackSystemScreens(services, lifecycle));
      return () => {
        stopLifecycle();
        stopEffects();
      };
    },
  };
}
