import { useStore } from 'zustand';

import { useStores } from '../stores-context';
import type { PreferencesState } from './preferences-store';

export function usePreferences<Value>(select: (state: PreferencesState) => Value): Value {
  return useStore(useStores().preferences, select);
}
