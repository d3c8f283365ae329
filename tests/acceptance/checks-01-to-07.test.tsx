import { screen } from '@testing-library/react-native';

import { FIRST_AID_GUIDES } from '../../src/content/library';
import { searchGuidesFor } from '../../src/features/camping-guides/test-support/search-guides-for';
import { advanceTime, enterText, pressControl, pressTab, renderApp } from '../support/render-app';
import { listMarkDurationsMs } from '../support/torch-log';

describe('check 1: offline first aid', () => {
  test('lists Critical, then Serious, then Minor', async () => {
    await renderApp({ settings: { connectivity: 'offline' } });

    await pressTab('First Aid');

    const headings = screen.getAllByRole('heading', { name: /^(Critical|Serious|Minor)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Critical',
      'Serious',
      'Minor',
    ]);
  });

  test('shows the steps and source links of a guide', async () => {
    const guides = FIRST_AID_GUIDES.filter(({ id }) => id === 'fa-bleeding');
    await renderApp({ url: '/first-aid', settings: { connectivity: 'offline' } });

    await pressControl(/^Heavy bleeding/);

    for (const step of guides.flatMap((guide) => guide.steps)) {
      expect(screen.getByText(step.text)).toBeOnTheScreen();
    }
    expect(screen.getAllByRole('link')).toHaveLength(
      guides.flatMap((guide) => guide.sources).length,
    );
  });
});

describe('check 2: camping search', () => {
  test('lists only matching guides for "fire"', async () => {
    await renderApp();

    await searchGuidesFor('fire');

    expect(screen.getByRole('button', { name: /^Build a campfire/ })).toBeOnTheScreen();
    expect(screen.queryByText('Bowline')).not.toBeOnTheScreen();
    expect(screen.queryByText('Topics')).not.toBeOnTheScreen();
  });

  test('restores the topics when the search is cleared', async () => {
    await renderApp();
    await searchGuidesFor('fire');

    await pressControl('Clear search');

    expect(screen.getByRole('button', { name: /^Knots, \d+ guides/ })).toBeOnTheScreen();
  });
});

test.each(['Asia/Shanghai', 'Europe/Oslo', 'UTC'])(
  'check 3: tapping 120 on a fresh install in %s opens the dialer with 120',
  async (timeZone) => {
    const app = await renderApp({ settings: { timeZone, regionCode: null } });
    await pressTab('Contacts');

    await pressControl('Call 120, Ambulance, China');

    expect(app.device.getState().systemScreen).toEqual({ kind: 'dialer', phoneNumber: '120' });
  },
);

async function saveInsurer(phone: string) {
  await enterText('Name', 'Insurer');
  await enterText('Phone number', phone);
  await pressControl('Save');
}

test('check 4: the phone number "abc" blocks Save with a phone error', async () => {
  const app = await renderApp({ url: '/contacts' });
  await pressControl(/^Add family, insurer or guide numbers/);

  await saveInsurer('abc');

  expect(screen.getByText('Enter the phone number in digits, without letters.')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/contacts/new');
});

test('check 4: the corrected number is saved with the spaces removed', async () => {
  await renderApp({ url: '/contacts' });
  await pressControl('Add contact');
  await saveInsurer('abc');

  await saveInsurer('+86 400 123 4567');

  expect(screen.getByRole('button', { name: /^Call Insurer.*\+864001234567$/ })).toBeOnTheScreen();
});

const SOS_MARKS_MS = [200, 200, 200, 600, 600, 600, 200, 200, 200];

test('check 5: the strobe flashes SOS repeatedly until Stop is tapped', async () => {
  const app = await renderApp();
  await pressTab('SOS');

  await pressControl('Start');
  await app.closeSystemScreen(true);
  await advanceTime(11_500);
  await pressControl('Stop');
  await advanceTime(12_000);

  expect(listMarkDurationsMs(app.device)).toEqual([...SOS_MARKS_MS, ...SOS_MARKS_MS]);
  expect(app.device.getState().isTorchLit).toBe(false);
});

test('check 6: "SOS 1" reads "... --- ... / .----" and Play flashes it', async () => {
  const app = await renderApp({ url: '/sos', settings: { cameraPermission: 'granted' } });
  await pressControl('Morse');

  await enterText('Message', 'SOS 1');
  expect(screen.getByText('... --- ... / .----')).toBeOnTheScreen();
  await pressControl('Play');
  await advanceTime(15_000);

  expect(listMarkDurationsMs(app.device)).toEqual([...SOS_MARKS_MS, 200, 600, 600, 600, 600]);
});

test('check 7: shows that the compass is not available without a magnetometer', async () => {
  await renderApp({ url: '/sos', settings: { compass: 'missing' } });

  await pressControl(/^Compass/);

  expect(screen.getByText('Compass not available on this device')).toBeOnTheScreen();
});
