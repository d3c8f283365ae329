import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../services/clipboard';
import { logFailure } from './utils/log-failure';

export function createClipboardService(): ClipboardService {
  return {
    async copyText(text) {
      try {
        return (await setStringAsync(text)) ? 'copied' : 'failed';
      } catch (error) {
        logFailure('Clipboard.setStringAsync', error);
        return 'failed';
      }
    },
  };
}
