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
        // iOS also rejects after the sheet has opened, when the selected app reports an error.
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
        // Android rejects without a default SMS app; iOS after its composer fails to send.
        logFailure('sendSMSAsync', error);
        return 'failed';
      } finally {
        isComposerOpen = false;
      }
    },
  };
}
