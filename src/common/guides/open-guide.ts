import { router } from 'expo-router';

import { isFirstAidGuide } from '../../content/library';
import type { Guide } from '../../content/schemas';

export function openGuide(guide: Guide): void {
  router.navigate(isFirstAidGuide(guide) ? `/first-aid/${guide.id}` : `/guides/${guide.id}`);
}
