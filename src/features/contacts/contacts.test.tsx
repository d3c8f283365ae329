import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePhone } from '../../../tests/support/fake-phone';
import { enterText, pressControl, renderApp } from '../../../tests/support/render-app';

const url = '/contacts';

async function fillNewContact(phone = '\u2068+1 (202) 555-0142\u2069') {
  await pressControl('Add contact');
  await enterText('Name', 'Home');
  await enterText('Phone number', phone);
}

async function renderWithContact() {
  const app = await renderApp({ url });
  await fillNewContact();
  await pressControl('Save');
  return app;
}

async function chooseRegion(query: string, name: string) {
  await pressControl(/^Country or region/);
  await enterText('Find a country', query);
  await pressControl(name);
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

describe('official numbers', () => {
  test('dial with a corrupt database', async () => {
    const app = await renderApp({
      url,
      settings: { storage: 'corrupt', timeZone: 'Europe/Paris' },
    });

    await pressControl('Call 15, Ambulance, France');

    expect(app.device.getState().systemScreen).toEqual({ kind: 'dialer', phoneNumber: '15' });
  });

  test('show only the chosen region, also after a restart', async () => {
    const app = await renderApp({ url });
    await chooseRegion('UK', 'United Kingdom');

    await app.restart(url);

    expect(queryButton('Call 999, All emergencies, United Kingdom')).toBeOnTheScreen();
    expect(queryButton(/China/)).toBeNull();
  });

  test('say that a choice was not saved', async () => {
    const app = await renderApp({ url });
    await app.setDeviceState({ storage: 'full' });

    await chooseRegion('UK', 'United Kingdom');

    expect(screen.getByText('Your choice lasts only until the app closes')).toBeOnTheScreen();
  });

  test('suggest 112 where no ambulance number is listed', async () => {
    await renderApp({ url, settings: { timeZone: 'Africa/Windhoek' } });

    expect(screen.getByText(/^No ambulance .* for Namibia$/)).toBeOnTheScreen();
    expect(queryButton('Call 112')).toBeOnTheScreen();
  });

  async function renderSwitchOffer() {
    const app = await renderApp({ url });
    await chooseRegion('UK', 'United Kingdom');
    await app.setDeviceState({ visibility: 'background', timeZone: 'Europe/Oslo' });
    await app.setDeviceState({ visibility: 'foreground' });
  }

  test('switch to the region of a new time zone in one tap', async () => {
    await renderSwitchOffer();

    await pressControl('Switch to Norway');

    expect(queryButton('Call 113, Ambulance, Norway')).toBeOnTheScreen();
  });

  test('stop offering a switch that was declined', async () => {
    await renderSwitchOffer();

    await pressControl('Keep United Kingdom');

    expect(queryButton('Switch to Norway')).toBeNull();
  });

  test('request no position until "What to say" is expanded', async () => {
    const app = await renderApp({ url, settings: { locationPermission: 'granted' } });

    expect(app.device.log.positionRequestCount).toBe(0);
  });

  test('show the position under "What to say"', async () => {
    await renderApp({ url, settings: { locationPermission: 'granted' } });

    await pressControl('What to say');

    expect(screen.getByText(/30\.13215/)).toBeOnTheScreen();
  });
});

describe('a failed call', () => {
  test('offers the number to copy', async () => {
    const app = await renderApp({ url, settings: { hasTelephony: false } });
    await pressControl(/^Call 120/);

    await pressControl('Copy number');

    expect(screen.getByText('Calling is not available on this device')).toBeOnTheScreen();
    expect(app.device.getState().clipboardText).toBe('120');
  });

  test('cannot be shown by a deep link', async () => {
    await renderApp({ url: '/call-unavailable?phoneNumber=900123' });

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
  });

  test('is not reported when the iOS prompt may have been canceled', async () => {
    const phone = await createFakePhone();
    jest.spyOn(phone.services.dialer, 'openDialer').mockResolvedValue('unconfirmed');
    const app = await renderApp({ url, phone });

    await pressControl(/^Call 120/);

    expect(app.getPathname()).toBe(url);
  });
});

describe('my contacts', () => {
  test('dial the normalized number of a paste', async () => {
    const app = await renderWithContact();

    await pressControl(/^Call Home/);

    expect(app.device.getState().systemScreen).toMatchObject({ phoneNumber: '+12025550142' });
  });

  test('show an edit in the list', async () => {
    await renderWithContact();
    await pressControl('Edit Home');

    await pressControl('Medical', 'radio');
    await enterText('Note', 'Night line');
    await pressControl('Save');

    expect(queryButton('Call Home, Medical, +12025550142, Night line')).toBeOnTheScreen();
  });

  test.each([
    ['lose a contact when its deletion is confirmed', true, 0],
    ['keep a contact when its deletion is canceled', false, 1],
  ])('%s', async (_title, isConfirmed, expectedCount) => {
    const app = await renderWithContact();
    await pressControl('Edit Home');

    await pressControl('Delete contact');
    await app.closeSystemScreen(isConfirmed);
    await app.restart(url);

    expect(screen.queryAllByRole('button', { name: /^Call Home/ })).toHaveLength(expectedCount);
  });

  test('gain one row when Save is tapped twice', async () => {
    await renderApp({ url });
    await fillNewContact();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(screen.getAllByRole('button', { name: /^Call Home/ })).toHaveLength(1);
  });

  test('keep the input when the save fails', async () => {
    const app = await renderApp({ url });
    await fillNewContact();
    await app.setDeviceState({ storage: 'full' });

    await pressControl('Save');

    expect(screen.getByText('The contact was not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  test('ask before discarding a changed form', async () => {
    const app = await renderApp({ url });
    await fillNewContact();

    await pressControl('Close');

    expect(app.device.getState().systemScreen).toMatchObject({ kind: 'alert' });
  });

  test('show the not-found screen for an unknown id', async () => {
    await renderApp({ url: '/contacts/unknown' });

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
  });
});
