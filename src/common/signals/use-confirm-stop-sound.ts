import { useCallback } from 'react';

import { useServices } from '../../services/services-context';
import { useStores } from '../stores-context';

/** Returns a function that resolves to `true` when no signal sounds or the user stops it. */
export function useConfirmStopSound(): () => Promise<boolean> {
  const { alerts } = useServices();
  const { signals } = useStores();

  return useCallback(async () => {
    if (!signals.store.getState().isWhistleOn) return true;
    const isConfirmed = await alerts.confirm({
      title: 'Stop the whistle?',
      message: 'It would drown out other sound. Any light stays on.',
      confirmLabel: 'Stop whistle',
      cancelLabel: 'Keep whistling',
    });
    if (isConfirmed) signals.stopTools(['whistle']);
    return isConfirmed;
  }, [alerts, signals]);
}
