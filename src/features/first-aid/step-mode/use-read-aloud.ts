import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '../../../services/services-context';

interface ReadAloud {
  isReading: boolean;
  /** Reading the current `text` failed, which also turned reading off. */
  hasFailed: boolean;
  toggleReading(): void;
}

/** While it is on and the screen has focus, speaks `text` each time that it changes. */
export function useReadAloud(text: string): ReadAloud {
  const { speech } = useServices();
  const [isReading, setIsReading] = useState(false);
  const [failedText, setFailedText] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isReading) return undefined;
      void speech.speakText(text).then((result) => {
        if (result !== 'failed') return;
        setIsReading(false);
        setFailedText(text);
      });
      return () => speech.stopSpeaking();
    }, [speech, isReading, text]),
  );

  function toggleReading(): void {
    setIsReading(!isReading);
    setFailedText(null);
  }

  return { isReading, hasFailed: failedText === text, toggleReading };
}
