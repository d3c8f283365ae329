import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Linking } from 'react-native';

import type { LinkService } from '../services/links';
import { logFailure } from './utils/log-failure';

export function createLinkService(): LinkService {
  return {
    async getConnectivity() {
      try {
        // `isInternetReachable` is not used: Android's validation can fail on a working network.
        const { isConnected, type } = await getNetworkStateAsync();
        if (isConnected) return 'online';
        // Android also reports `isConnected: false` for an unknown transport and for its own errors.
        return type === NetworkStateType.NONE ? 'offline' : 'unknown';
      } catch (error) {
        logFailure('getNetworkStateAsync', error);
        return 'unknown';
      }
    },

    async openUrl(url) {
      if (!url.startsWith('https://')) return 'failed';
      try {
        await Linking.openURL(url);
        return 'opened';
      } catch (error) {
        logFailure('Linking.openURL', error);
        return 'failed';
      }
    },
  };
}
