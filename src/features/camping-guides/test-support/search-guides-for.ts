import { advanceTime, enterText } from '../../../../tests/support/render-app';

/** Types `query` and waits out the pause in typing. */
export async function searchGuidesFor(query: string) {
  await enterText('Search guides', query);
  await advanceTime(200);
}
