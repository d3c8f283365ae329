import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechResult, SpeechService } from '../../services/speech';
import { logRejection } from '../utils/log-failure';
import type { AudioSession } from './audio-session';

const START_TIMEOUT_MS = 5_000;
// Android passes the tag to `Locale(language)`, where a region suffix selects the device's language.
const LANGUAGE = Platform.OS === 'ios' ? 'en-GB' : 'en';

interface SpeechRequest {
  startTimer: ReturnType<typeof setTimeout>;
  resolveResult: (result: SpeechResult) => void;
}

/**
 * Android queues utterances while its engine starts, and `stop` does not clear that queue. A silent
 * utterance starts the engine, so that no canceled text is spoken later.
 */
function startAndroidEngine(): Promise<void> {
  return new Promise((resolve) => {
    const handleEvent = (): void => resolve();
    Speech.speak('a', {
      volume: 0,
      language: LANGUAGE,
      onStart: handleEvent,
      onStopped: handleEvent,
      onError: handleEvent,
    });
  });
}

export function createSpeechService(session: AudioSession): SpeechService {
  let currentRequest: SpeechRequest | null = null;
  let isEngineStarted = Platform.OS === 'ios';

  function finishRequest(request: SpeechRequest, result: SpeechResult): void {
    if (request !== currentRequest) return;
    currentRequest = null;
    clearTimeout(request.startTimer);
    request.resolveResult(result);
  }

  function cancelSpeech(result: SpeechResult): void {
    if (!currentRequest) return;
    finishRequest(currentRequest, result);
    logRejection('Speech.stop', Speech.stop());
  }

  async function speakRequest(request: SpeechRequest, text: string): Promise<void> {
    await session.preparePlayback();
    if (!isEngineStarted) await startAndroidEngine();
    isEngineStarted = true;
    if (request !== currentRequest) return;

    Speech.speak(text, {
      language: LANGUAGE,
      // The app's session plays in silent mode and mixes with the metronome.
      useApplicationAudioSession: true,
      onStart: () => clearTimeout(request.startTimer),
      onDone: () => finishRequest(request, 'finished'),
      onStopped: () => finishRequest(request, 'stopped'),
      onError: () => finishRequest(request, 'failed'),
    });
  }

  return {
    speakText(text) {
      cancelSpeech('stopped');
      return new Promise((resolveResult) => {
        // iOS has no error event, and neither system reports a missing voice.
        const startTimer = setTimeout(() => cancelSpeech('failed'), START_TIMEOUT_MS);
        currentRequest = { startTimer, resolveResult };
        logRejection('Speech.speak', speakRequest(currentRequest, text));
      });
    },

    stopSpeaking: () => cancelSpeech('stopped'),
  };
}
