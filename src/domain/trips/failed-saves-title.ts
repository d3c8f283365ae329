type MediaKind = 'photo' | 'voice';

const MEDIA_NOUNS: Record<MediaKind, string> = { photo: 'photo', voice: 'voice note' };

/** `kinds` has one item for each failed save. */
export function formatFailedSavesTitle(kinds: MediaKind[]): string {
  const [firstKind] = kinds;
  if (firstKind && kinds.length === 1) return `The ${MEDIA_NOUNS[firstKind]} was not saved`;
  const phrases = Object.entries(MEDIA_NOUNS).flatMap(([kind, noun]) => {
    const count = kinds.filter((failedKind) => failedKind === kind).length;
    return count === 0 ? [] : `${count} ${noun}${count === 1 ? '' : 's'}`;
  });
  return `${phrases.join(' and ')} were not saved`;
}
