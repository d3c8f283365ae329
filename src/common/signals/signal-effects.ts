import { buildDistressTimeline } from '../../domain/signals/distress-patterns';
import {
  buildMorseTimeline,
  WHITE_FLASH_MIN_UNIT_MS,
  type MorseMessage,
} from '../../domain/signals/morse-timeline';
import { playTimeline } from '../../domain/signals/scheduler';
import type { SignalStep } from '../../domain/signals/signal-step';
import type { Services } from '../../services/services';
import { watchBatteryLevel } from '../battery/watch-battery-level';
import { runStoreEffect } from './run-store-effect';
import {
  selectIsLit,
  selectIsRunning,
  selectReadyLightTool,
  type CurrentStep,
  type Light,
  type SignalState,
  type SignalStore,
  type TorchFailure,
} from './signal-state';

function toCurrentStep(step: SignalStep): CurrentStep {
  return { ...step, endsAtEpochMs: Date.now() + step.durationMs };
}

function runDistressTimeline(store: SignalStore): () => void {
  return runStoreEffect(
    store,
    (state) => {
      // The outputs are part of the input, so that a new one starts a cycle and not within a gap.
      const { distress, isWhistleOn, light } = state;
      const strobeOutput = selectReadyLightTool(state) === 'strobe' ? light?.output : undefined;
      if (!strobeOutput && !isWhistleOn) return null;
      return { ...distress, strobeOutput, isWhistleOn };
    },
    (settings) => {
      const stopTimeline = playTimeline(buildDistressTimeline(settings), {
        onStep: (step) => store.setState({ distressStep: toCurrentStep(step) }),
      });
      return () => {
        stopTimeline();
        store.setState({ distressStep: null });
      };
    },
  );
}

/** Includes the output, so that a change of output starts the message again. */
function selectPlayingMessage(state: SignalState): (MorseMessage & Light) | null {
  const { light, morse } = state;
  if (!light || selectReadyLightTool(state) !== 'morse') return null;
  const minUnitMs = light.output === 'screen' ? WHITE_FLASH_MIN_UNIT_MS : 0;
  return { ...morse, ...light, unitDurationMs: Math.max(morse.unitDurationMs, minUnitMs) };
}

function runMorseTimeline(store: SignalStore): () => void {
  return runStoreEffect(store, selectPlayingMessage, (message) => {
    const stopTimeline = playTimeline(buildMorseTimeline(message), {
      onStep: (step) => store.setState({ morseStep: toCurrentStep(step) }),
      onEnd: () => store.setState({ light: null }),
    });
    return () => {
      stopTimeline();
      store.setState({ morseStep: null });
    };
  });
}

function runTorchOutput(store: SignalStore, { torch }: Services): () => void {
  return runStoreEffect(
    store,
    (state) => state.light?.output === 'torch' && selectIsLit(state),
    () => {
      torch.setLit(true);
      return () => torch.setLit(false);
    },
  );
}

function runTorchSession(store: SignalStore, { permissions, torch }: Services): () => void {
  function reportFailure(reason: TorchFailure['reason']): void {
    const { light } = store.getState();
    if (light) store.setState({ light: null, torchFailure: { tool: light.tool, reason } });
  }

  async function obtainPermission(): Promise<boolean> {
    if ((await permissions.getStatus('camera')) === 'granted') return true;
    return (await permissions.requestPermission('camera')) === 'granted';
  }

  function startSession(): () => void {
    let isCanceled = false;

    async function openSession(): Promise<void> {
      const hasPermission = await obtainPermission();
      if (isCanceled) return;
      if (!hasPermission) return reportFailure('permissionDenied');
      const result = await torch.openSession();
      if (isCanceled) return;
      if (result === 'ready') store.setState({ isTorchReady: true });
      else reportFailure('cameraUnavailable');
    }

    openSession().catch((error: unknown) => {
      console.warn('Opening the torch session failed', error);
      if (!isCanceled) reportFailure('cameraUnavailable');
    });
    return () => {
      isCanceled = true;
      torch.closeSession();
      store.setState({ isTorchReady: false });
    };
  }

  const selectNeedsTorch = (state: SignalState): boolean =>
    state.light?.output === 'torch' && !state.isLightPaused;
  return runStoreEffect(store, selectNeedsTorch, startSession);
}

function runWhistleOutput(store: SignalStore, { audio }: Services): () => void {
  function startWhistle(): () => void {
    const player = audio.createSoundPlayer('whistle');

    function startBlast(): () => void {
      void player.play().then((result) => {
        if (result === 'failed') store.setState({ isWhistleOn: false, hasWhistleFailed: true });
      });
      return () => player.stop();
    }

    const stopBlasts = runStoreEffect(store, (state) => !!state.distressStep?.isOn, startBlast);
    return () => {
      stopBlasts();
      player.release();
    };
  }

  return runStoreEffect(store, (state) => state.isWhistleOn, startWhistle);
}

function runBatteryWatch(store: SignalStore, { battery }: Services): () => void {
  return runStoreEffect(store, selectIsRunning, () => {
    const stopWatching = watchBatteryLevel(battery, (batteryPercent) =>
      store.setState({ batteryPercent }),
    );
    return () => {
      stopWatching();
      store.setState({ batteryPercent: null, isLowBatteryDismissed: false });
    };
  });
}

/** Makes the device follow the state of `store`, until the returned function is called. */
export function runSignalEffects(store: SignalStore, services: Services): () => void {
  const { display } = services;
  // The timelines come first, so that an output never acts on the step of a replaced timeline.
  const stopFunctions = [
    runDistressTimeline(store),
    runMorseTimeline(store),
    runTorchOutput(store, services),
    runTorchSession(store, services),
    runWhistleOutput(store, services),
    runBatteryWatch(store, services),
    runStoreEffect(store, selectIsRunning, () => display.requestKeepAwake()),
    runStoreEffect(
      store,
      (state) => state.light?.output === 'screen',
      () => display.requestFullBrightness(),
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
