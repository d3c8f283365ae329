import { createStore } from 'zustand/vanilla';

interface FailedCall {
  phoneNumber: string;
  /** Whose number it is. */
  recipient?: string;
}

/**
 * Hands a failed call to its sheet. With a route parameter instead, a deep link could present any
 * number as the one to call.
 */
export const failedCallStore = createStore<{ failedCall: FailedCall | null }>(() => ({
  failedCall: null,
}));
