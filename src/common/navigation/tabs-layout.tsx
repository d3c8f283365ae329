import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { InsideTabsContext } from '../screen/inside-tabs-context';
import { renderInErrorBoundary } from '../screen/error-screen';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <InsideTabsContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={renderInErrorBoundary}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
    </InsideTabsContext>
  );
}
