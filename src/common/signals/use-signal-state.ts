import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '../stores-context';
import type { SignalState } from './signal-state';

/** Re-renders when the selected value changes by shallow comparison. */
export function useSignalState<Value>(selectValue: (state: SignalState) => Value): Value {
  return useStore(useStores().signals.store, useShallow(selectValue));
}
