import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, renderApp } from '../../../tests/support/render-app';
import { searchGuidesFor } from './test-support/search-guides-for';

test('waits for a 200 ms pause in typing', async () => {
  await renderApp();

  await enterText('Search guides', 'fire');
  await advanceTime(190);

  expect(screen.getByText('Topics')).toBeOnTheScreen();
});

test('shows "No guides match" for nonsense', async () => {
  await renderApp();

  await searchGuidesFor('xyzzy');

  expect(screen.getByText('No guides match')).toBeOnTheScreen();
});

test('refuses a pasted megabyte and states the limit', async () => {
  await renderApp();

  await enterText('Search guides', 'x'.repeat(1_000_000));

  expect(screen.getByText(/The limit is 200 characters/)).toBeOnTheScreen();
});

test('opens a guide through its topic', async () => {
  await renderApp();

  await pressControl(/^Fire, /);
  await pressControl(/^Build a campfire/);

  expect(screen.getByRole('heading', { name: 'Build a campfire' })).toBeOnTheScreen();
});
