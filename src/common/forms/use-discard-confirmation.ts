import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useServices } from '../../services/services-context';
import { goBack } from '../screen/go-back';

/**
 * Requires confirmation before a button, a swipe or Android's back gesture closes a screen with
 * unsaved changes. Returns a function that closes the screen without confirmation.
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
    // The user can close the screen during a slow write; `goBack` would then close another one.
    if (!navigation.isFocused()) return;
    isClosingAllowed.current = true;
    goBack();
  };
}
