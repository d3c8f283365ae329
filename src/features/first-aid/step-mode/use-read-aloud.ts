import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '../../../services/services-context';

interface ReadAloud {
  status: 'off' | 'on' | 'failed';
  toggleReading(): void;
}

/** While it is on and the screen has focus, speaks `text` each time that it changes. */
export function useReadAloud(text: string): ReadAloud {
  const { speech } = useServices();
  const [status, setStatus] = useState<ReadAloud['status']>('off');
  const isOn = status === 'on';

  useFocusEffect(
    useCallback(() => {
      if (!isOn) return undefined;
      void speech.speakText(text).then((result) => {
        if (result === 'failed') setStatus('failed');
      });
      return () => speech.stopSpeaking();
    }, [speech, isOn, text]),
  );

  return { status, toggleReading: () => setStatus(isOn ? 'off' : 'on') };
}
