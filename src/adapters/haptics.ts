import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticEffect, HapticsService } from '../services/haptics';
import { logRejection } from './utils/log-failure';

// Three 400 ms pulses. Android alternates off and on durations; iOS lists the delays between the
// starts of its fixed-length pulses.
const ALERT_PATTERN_MS = Platform.OS === 'ios' ? [0, 600, 600] : [0, 400, 200, 400, 200, 400];

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  beat: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  alert: async () => Vibration.vibrate(ALERT_PATTERN_MS),
};

export function createHapticsService(): HapticsService {
  return {
    playEffect: (effect) => logRejection(`Haptic effect "${effect}"`, EFFECT_PLAYERS[effect]()),
  };
}
