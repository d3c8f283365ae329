import { useState } from 'react';

import { exceedsCharacterLimit } from '../domain/text-length';

interface CharacterLimit {
  limitError: string | null;
  handleChangeText: (text: string) => void;
}

/**
 * Refuses an edit over `maxCharacters` and keeps the previous text. The native `maxLength` would
 * truncate a paste silently, and counts UTF-16 units.
 */
export function useCharacterLimit(
  maxCharacters: number,
  onChangeText: (text: string) => void,
): CharacterLimit {
  const [isRefused, setIsRefused] = useState(false);
  return {
    limitError: isRefused ? `That is too long. The limit is ${maxCharacters} characters.` : null,
    handleChangeText(text) {
      const isOverLimit = exceedsCharacterLimit(text, maxCharacters);
      setIsRefused(isOverLimit);
      if (!isOverLimit) onChangeText(text);
    },
  };
}
