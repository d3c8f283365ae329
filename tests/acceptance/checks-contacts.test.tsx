import { screen } from '@testing-library/react-native';

import { enterText, pressControl, pressTab, renderApp } from '../support/render-app';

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
