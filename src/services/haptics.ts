export type HapticEffect = 'selection' | 'impact' | 'beat' | 'success' | 'alert';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}
