import type { Unsubscribe } from './subscription';

/** iOS `inactive` is `foreground`. Android reports `background` during a permission dialog too. */
export type AppVisibility = 'foreground' | 'background';

export interface AppStateService {
  getVisibility(): AppVisibility;
  /** Calls `listener` only when the visibility changes. */
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
}
