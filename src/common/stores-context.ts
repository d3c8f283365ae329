import { createContext, use } from 'react';

import type { CareStore } from './care/care-store';
import type { LocationStore } from './location/location-store';
import type { PreferencesStore } from './preferences/preferences-store';
import type { SignalController } from './signals/signal-controller';

/** The state that outlives a screen. */
export interface Stores {
  care: CareStore;
  location: LocationStore;
  preferences: PreferencesStore;
  signals: SignalController;
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}
