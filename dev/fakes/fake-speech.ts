import type { SpeechResult, SpeechService } from '../../src/services/speech';
import type { FakeDevice } from './fake-device';

const CHARACTER_DURATION_MS = 60;

export function createFakeSpeech(device: FakeDevice): SpeechService {
  let finishSpeech: ((result: SpeechResult) => void) | null = null;

  return {
    async speakText(text) {
      finishSpeech?.('stopped');
      if (!device.getState().isSpeechWorking) return 'failed';
      device.setState({ spokenText: text });
      return new Promise((resolve) => {
        const timer = setTimeout(
          () => finishSpeech?.('finished'),
          text.length * CHARACTER_DURATION_MS,
        );
        finishSpeech = (result) => {
          clearTimeout(timer);
          finishSpeech = null;
          device.setState({ spokenText: null });
          resolve(result);
        };
      });
    },
    stopSpeaking: () => finishSpeech?.('stopped'),
  };
}
