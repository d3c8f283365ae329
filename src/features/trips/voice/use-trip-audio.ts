import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useConfirmStopSound } from '../../../common/signals/use-confirm-stop-sound';
import { useMediaStore } from '../../../database/database-context';
import { useServices } from '../../../services/services-context';
import { createClipPlayback, type ClipPlayback } from './clip-playback';
import { createVoiceRecorder, type VoiceRecorder } from './voice-recorder';

interface TripAudio {
  playback: ClipPlayback;
  recorder: VoiceRecorder;
  recordVoice: () => Promise<void>;
}

/** Leaving the screen stops playback, and stops and saves a recording. */
export function useTripAudio(tripId: string): TripAudio {
  const services = useServices();
  const mediaStore = useMediaStore();
  const confirmStopSound = useConfirmStopSound();
  const [playback] = useState(() => createClipPlayback(services.audio));
  const [recorder] = useState(() => createVoiceRecorder(services, mediaStore, tripId));

  useFocusEffect(
    useCallback(() => {
      void recorder.refreshPermission();
      const unsubscribe = services.appState.subscribe((visibility) => {
        if (visibility === 'foreground') void recorder.refreshPermission();
        else playback.stopPlayback();
      });
      return () => {
        unsubscribe();
        playback.stopPlayback();
        recorder.stopRecording();
      };
    }, [playback, recorder, services]),
  );

  function recordVoice(): Promise<void> {
    playback.stopPlayback();
    return recorder.recordClip(confirmStopSound);
  }

  return { playback, recorder, recordVoice };
}
