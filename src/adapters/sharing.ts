import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Platform, Share } from 'react-native';

import type { SharingService } from '../services/sharing';
import { logFailure } from './utils/log-failure';

export function createSharingService(): SharingService {
  let isComposerOpen = false;

  return {
    async shareText(text) {
      try {
        await Share.share({ message: text });
        return 'opened';
      } catch (error) {
        logFailure('Share.share', error);
        return 'failed';
      }
    },

    async composeSms(phoneNumber, text) {
      // iOS rejects a second request while its composer is open, as after a double tap.
      if (isComposerOpen && Platform.OS === 'ios') return 'opened';
      isComposerOpen = true;
      try {
        if (!(await isAvailableAsync())) return 'unavailable';
        await sendSMSAsync([phoneNumber], text);
        return 'opened';
      } catch (error) {
        logFailure('sendSMSAsync', error);
        return 'unavailable';
      } finally {
        isComposerOpen = false;
      }
    },
  };
}
