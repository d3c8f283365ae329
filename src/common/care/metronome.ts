import { createStore, type StoreApi } from 'zustand/vanilla';

import { INCIDENT_GAP_MS } from '../../domain/care/incident';
import {
  createMetronomeTimeline,
  isSwapPromptDue,
  type MetronomeMode,
  type MetronomeStep,
} from '../../domain/care/metronome-timeline';
import { playTimeline } from '../../domain/signals/scheduler';
import type { AppVisibility } from '../../services/app-state';
import type { SoundPlayer } from '../../services/audio';
import type { Services } from '../../services/services';
import type { CareLog } from './care-log';

/** Stop replaces Start on the screen, so a stop within this interval is a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 700;

export interface MetronomeSession {
  guideId: string;
  mode: MetronomeMode;
  startedAt: number;
}

interface MetronomeState {
  session: MetronomeSession | null;
  /** A new object for each step of the timeline. */
  step: MetronomeStep | null;
  isSwapDue: boolean;
  isSoundFailing: boolean;
}

const IDLE_STATE: MetronomeState = {
  session: null,
  step: null,
  isSwapDue: false,
  isSoundFailing: false,
};

export interface Metronome {
  state: StoreApi<MetronomeState>;
  startBeat(guideId: string, mode: MetronomeMode): void;
  setMode(mode: MetronomeMode): void;
  stopBeat(): void;
  start(): () => void;
}

export function createMetronome(services: Services, log: CareLog): Metronome {
  const state = createStore<MetronomeState>(() => IDLE_STATE);
  let stopPlayback: (() => void) | null = null;
  let suspendedAt = 0;

  async function playSound(player: SoundPlayer): Promise<void> {
    const isSoundFailing = (await player.play()) === 'failed';
    const { session, isSoundFailing: wasSoundFailing } = state.getState();
    if (session && isSoundFailing !== wasSoundFailing) state.setState({ isSoundFailing });
  }

  function suspendPlayback(): void {
    stopPlayback?.();
    stopPlayback = null;
  }

  /** Each playback has a new player, because a call can leave the previous one unusable. */
  function restartPlayback(session: MetronomeSession): void {
    suspendPlayback();
    state.setState({ session });
    const player = services.audio.createSoundPlayer('metronome-beat');
    const releaseKeepAwake = services.display.requestKeepAwake();
    const stopTimeline = playTimeline(createMetronomeTimeline(session.mode), {
      onStep(step) {
        if (step.phase === 'compression') {
          void playSound(player);
          services.haptics.playEffect('beat');
        }
        const isSwapDue = isSwapPromptDue(Date.now() - session.startedAt);
        state.setState({ step: { ...step }, isSwapDue });
      },
    });
    stopPlayback = () => {
      stopTimeline();
      releaseKeepAwake();
      player.release();
    };
  }

  function endSession(): void {
    suspendPlayback();
    state.setState(IDLE_STATE);
  }

  function handleVisibility(visibility: AppVisibility): void {
    const { session } = state.getState();
    if (!session) return;
    if (visibility === 'background') {
      suspendedAt = Date.now();
      suspendPlayback();
    } else if (Date.now() - suspendedAt < INCIDENT_GAP_MS) restartPlayback(session);
    else endSession();
  }

  return {
    state,
    startBeat(guideId, mode) {
      if (state.getState().session) return;
      restartPlayback({ guideId, mode, startedAt: Date.now() });
      log.recordEvent('cprStarted', guideId);
    },
    setMode(mode) {
      const { session } = state.getState();
      if (session) restartPlayback({ ...session, mode });
    },
    stopBeat() {
      const { session } = state.getState();
      if (!session || Math.abs(Date.now() - session.startedAt) < DOUBLE_TAP_INTERVAL_MS) return;
      endSession();
      services.haptics.playEffect('impact');
    },
    start() {
      const unsubscribe = services.appState.subscribe(handleVisibility);
      return () => {
        unsubscribe();
        endSession();
      };
    },
  };
}
