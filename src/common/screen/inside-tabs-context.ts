import { createContext, use } from 'react';

/** Inside the tabs, the tab bar covers the bottom safe area. */
export const InsideTabsContext = createContext(false);

export function useIsInsideTabs(): boolean {
  return use(InsideTabsContext);
}
