import { createContext } from 'react';

/** What the screen displays in a fixed position, and the care bar therefore omits. */
export interface PinnedCare {
  hasMetronome?: boolean;
  timerId?: string;
  /** The care log includes the elapsed time of each timer without an alert. */
  hasCareLog?: boolean;
}

export const PinnedCareContext = createContext<PinnedCare>({});
