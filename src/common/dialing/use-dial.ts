import { router } from 'expo-router';

import { useServices } from '../../services/services-context';
import { failedCallStore } from './failed-call-store';

type Dial = (phoneNumber: string, recipient?: string) => Promise<void>;

/** Opens the system dialer. Where the device has none, a sheet shows the number to copy. */
export function useDial(): Dial {
  const { dialer, haptics, toasts } = useServices();
  return async function dial(phoneNumber, recipient) {
    haptics.playEffect('impact');
    const result = await dialer.openDialer(phoneNumber);
    // Usually the user canceled the iOS prompt, so a sheet would be in the way.
    if (result === 'unconfirmed') toasts.showToast('Call not started');
    if (result !== 'unavailable') return;
    failedCallStore.setState({ failedCall: { phoneNumber, recipient } });
    router.navigate('/call-unavailable');
  };
}
