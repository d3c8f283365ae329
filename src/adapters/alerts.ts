import { Alert } from 'react-native';

import type { AlertService, ConfirmationRequest } from '../services/alerts';

function showConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;

  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android calls no button handler for the back gesture or a tap outside the dialog.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function createAlertService(): AlertService {
  return { confirm: showConfirmation };
}
