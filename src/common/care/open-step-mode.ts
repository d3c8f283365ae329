import { router } from 'expo-router';

export function openStepMode(guideId: string, stepOrder = 1): void {
  router.navigate(`/first-aid/${guideId}/steps?step=${stepOrder}`);
}
