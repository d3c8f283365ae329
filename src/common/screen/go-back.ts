import { router } from 'expo-router';

/** Closes the current screen. A screen opened by a deep link may have none below it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
