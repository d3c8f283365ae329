import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useServices } from '../../services/services-context';
import { goBack } from '../screen/go-back';

/**
 * Asks before a screen with unsaved changes is closed by its button, a swipe or Android's back
 * gesture. Returns a function that closes the screen without asking.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { alerts } = useServices();
  const navigation = useNavigation();
  const isClosingAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return alerts.confirm({
      title: 'Discard your changes?',
      message: 'What you entered here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isClosingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function closeWithoutConfirmation() {
    isClosingAllowed.current = true;
    goBack();
  };
}
