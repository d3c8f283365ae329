import { Linking, Platform } from 'react-native';

import type { DialerService, DialResult } from '../services/dialer';
import { logFailure } from './utils/log-failure';

/** Percent-encodes everything but the `+` prefix, so that `#`, `?` and `/` are not URL syntax. */
function buildTelUrl(phoneNumber: string): string {
  // iOS can refuse a number that contains spaces.
  const compactNumber = phoneNumber.replace(/\s/g, '');
  return `tel:${encodeURIComponent(compactNumber).replace(/^%2B/, '+')}`;
}

async function openIosCallPrompt(url: string): Promise<DialResult> {
  if (!(await Linking.canOpenURL(url))) return 'unavailable';
  return Linking.openURL(url).then(
    () => 'opened',
    () => 'unconfirmed',
  );
}

export function createDialerService(): DialerService {
  return {
    async openDialer(phoneNumber) {
      try {
        const url = buildTelUrl(phoneNumber);
        if (Platform.OS === 'ios') return await openIosCallPrompt(url);
        // Package visibility makes `canOpenURL` false on Android 11+ phones that can dial.
        await Linking.openURL(url);
        return 'opened';
      } catch (error) {
        logFailure('openDialer', error);
        return 'unavailable';
      }
    },
  };
}
