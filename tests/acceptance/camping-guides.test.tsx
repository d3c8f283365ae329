import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, renderApp } from '../support/render-app';

async function searchFor(query: string) {
  await enterText('Search guides', query);
  await advanceTime(200);
}

describe('check 2: camping search', () => {
  test('lists only matching guides for "fire"', async () => {
    await renderApp();

    await searchFor('fire');

    expect(screen.getByRole('button', { name: /^Build a campfire/ })).toBeOnTheScreen();
    expect(screen.queryByText('Bowline')).not.toBeOnTheScreen();
    expect(screen.queryByText('Topics')).not.toBeOnTheScreen();
  });

  test('restores the topics when the search is cleared', async () => {
    await renderApp();
    await searchFor('fire');

    await pressControl('Clear search');

    expect(screen.getByRole('button', { name: /^Knots, \d+ guides/ })).toBeOnTheScreen();
  });
});

test('waits for a 200 ms pause in typing', async () => {
  await renderApp();

  await enterText('Search guides', 'fire');
  await advanceTime(190);

  expect(screen.getByText('Topics')).toBeOnTheScreen();
});

test('shows "No guides match" for nonsense', async () => {
  await renderApp();

  await searchFor('xyzzy');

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
