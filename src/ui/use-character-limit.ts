import { useState } from 'react';

import { exceedsCharacterLimit } from '../domain/text-length';

interface CharacterLimit {
  limitError: string | null;
  handleChangeText: (text: string) => void;
}

/**
 * Rejects an edit over `maxCharacters` and keeps `value`. The native `maxLength` would truncate a
 * paste silently, and counts UTF-16 units.
 */
export function useCharacterLimit(
  value: string,
  maxCharacters: number,
  onChangeText: (text: string) => void,
): CharacterLimit {
  // The error is displayed only while the field still has this value.
  const [valueAtRejection, setValueAtRejection] = useState<string | null>(null);
  if (valueAtRejection !== null && valueAtRejection !== value) setValueAtRejection(null);

  function handleChangeText(text: string): void {
    // The parent can set a `value` over the limit, which the user must be able to shorten.
    const isShortening = text.length < value.length && exceedsCharacterLimit(value, maxCharacters);
    const isRejected = !isShortening && exceedsCharacterLimit(text, maxCharacters);
    setValueAtRejection(isRejected ? value : null);
    if (!isRejected) onChangeText(text);
  }

  const message = `That is too long. The limit is ${maxCharacters} characters.`;
  return { limitError: valueAtRejection === null ? null : message, handleChangeText };
}
