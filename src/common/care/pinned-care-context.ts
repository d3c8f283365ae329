import { createContext } from 'react';

/** What the screen displays in a fixed position, and the care bar therefore omits. */
interface PinnedCare {
  hasMetronome?: boolean;
  timerId?: string;
}

export const PinnedCareContext = createContext<PinnedCare>({});
