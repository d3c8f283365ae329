import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ToastService } from '../services/toasts';

const TOAST_DURATION_SEC = 2.5;

export function createToastService(): ToastService {
  return {
    showToast(title) {
      // The default preset adds a check mark, which is wrong for a failure.
      toast({ title, preset: 'none', duration: TOAST_DURATION_SEC });
      // TalkBack reads an Android toast; VoiceOver does not read burnt's view.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
    },
  };
}
