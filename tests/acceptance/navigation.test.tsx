import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from '../support/render-app';

test.each(['Guides', 'First Aid', 'SOS', 'Contacts', 'Trips'])(
  'shows "Share help" in the header of the %s tab',
  async (tabName) => {
    await renderApp();

    await pressTab(tabName);

    expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share help' })).toBeOnTheScreen();
  },
);

test.each(['/guides/unknown', '/topics/unknown', '/unknown'])(
  'shows the not-found screen for %s',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
  },
);
