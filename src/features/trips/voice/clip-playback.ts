import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioService, ClipPlayer, ClipStatus } from '../../../services/audio';

interface PlaybackState {
  entryId: string | null;
  status: ClipStatus | null;
}

/** Plays one voice clip at a time. */
export interface ClipPlayback {
  state: StoreApi<PlaybackState>;
  toggleClip(entryId: string, uri: string): void;
  stopPlayback(): void;
}

export function createClipPlayback(audio: AudioService): ClipPlayback {
  const state = createStore<PlaybackState>(() => ({ entryId: null, status: null }));
  let player: ClipPlayer | null = null;

  function stopPlayback(): void {
    player?.release();
    player = null;
    state.setState({ entryId: null, status: null });
  }

  function toggleClip(entryId: string, uri: string): void {
    const current = state.getState();
    if (!player || current.entryId !== entryId || current.status?.state === 'failed') {
      stopPlayback();
      state.setState({ entryId });
      player = audio.createClipPlayer(uri, (status) => state.setState({ status }));
    }
    if (state.getState().status?.state === 'playing') player.pause();
    else player.play();
  }

  return { state, toggleClip, stopPlayback };
}
