import { shallow } from 'zustand/vanilla/shallow';

import type { SignalState, SignalStore } from './signal-state';

type Cleanup = () => void;

/**
 * The counterpart of `useEffect` outside React: runs `startEffect` while `selectInput` gives a
 * truthy value, and cleans up and runs it again when that value changes by shallow comparison.
 * `startEffect` may update the store, but must not change its own input synchronously.
 */
export function runStoreEffect<Input>(
  store: SignalStore,
  selectInput: (state: SignalState) => Input | false | null,
  startEffect: (input: Input) => Cleanup,
): Cleanup {
  let currentInput: Input | false | null = null;
  let cleanUp: Cleanup | null = null;

  function updateEffect(): void {
    const input = selectInput(store.getState());
    if (shallow(input, currentInput)) return;
    currentInput = input;
    cleanUp?.();
    cleanUp = input ? startEffect(input) : null;
  }

  const unsubscribe = store.subscribe(updateEffect);
  updateEffect();
  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
