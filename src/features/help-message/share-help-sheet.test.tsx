import { screen } from '@testing-library/react-native';

import { createPreparedPhone } from '../../../tests/support/prepared-phone';
import { enterText, pressControl, renderApp } from '../../../tests/support/render-app';
import type { ContactInput } from '../../domain/contact';

const url = '/share-help';
const granted = { locationPermission: 'granted' } as const;
const EDITED_TEXT = 'EMERGENCY: I need help. Broken leg.';
const HOME: ContactInput = { name: 'Home', phone: '+12025550142', type: 'family', note: null };
const INSURER: ContactInput = { name: 'Insurer', phone: '4001', type: 'insurance', note: null };

function getMessage(): string {
  return screen.getByLabelText('Message').props.value;
}

function createShareScreen(text: string) {
  return { kind: 'share', text: expect.stringContaining(text) };
}

describe('sending', () => {
  test.each(['slow', 'corrupt'] as const)('works with %s storage and no fix', async (storage) => {
    const app = await renderApp({ url, settings: { ...granted, storage, gps: 'searching' } });

    await pressControl('Send');

    expect(app.device.getState().systemScreen).toEqual(
      createShareScreen('EMERGENCY: I need help. Trip: none. Time:'),
    );
  });

  test('uses the time of the tap in an unedited message', async () => {
    const app = await renderApp({ url });
    jest.setSystemTime(new Date(2031, 4, 2, 9, 5));

    await pressControl('Send');

    expect(app.device.getState().systemScreen).toEqual(createShareScreen('2 May 2031 09:05'));
  });

  test('stays enabled afterwards and claims no delivery', async () => {
    const app = await renderApp({ url });

    await pressControl('Send');
    await app.closeSystemScreen();

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    expect(screen.queryByText(/sent|delivered/i)).toBeNull();
    expect(app.device.getState().toastTitle).toBeNull();
  });

  test('reports a share sheet that fails to open', async () => {
    const phone = await createPreparedPhone();
    phone.services.sharing.shareText = async () => 'failed';
    await renderApp({ url, phone });

    await pressControl('Send');

    expect(screen.getByText('The message was not shared')).toBeOnTheScreen();
  });

  test('copies the message with the selected options and the low battery', async () => {
    const app = await renderApp({ url, settings: { batteryPercent: 15 } });

    await pressControl('Someone with me', 'radio');
    await pressControl('Injured', 'checkbox');
    await pressControl('Copy');

    expect(app.device.getState().clipboardText).toContain(
      'Someone with me needs help. Situation: Injured. Phone battery: 15%.',
    );
  });

  test('invites a retry after a text fails', async () => {
    const phone = await createPreparedPhone({}, [HOME]);
    phone.services.sharing.composeSms = async () => 'failed';
    await renderApp({ url, phone });

    await pressControl('Text Home');

    expect(screen.getByText('The text was not sent')).toBeOnTheScreen();
  });

  test('reports a device that cannot text', async () => {
    await renderApp({ url, phone: await createPreparedPhone({ hasTelephony: false }, [HOME]) });

    await pressControl('Text Home');

    expect(screen.getByText('Texting is not available')).toBeOnTheScreen();
  });
});

describe('the contact picker', () => {
  async function renderPicker() {
    const app = await renderApp({ url, phone: await createPreparedPhone({}, [INSURER, HOME]) });
    await enterText('Message', EDITED_TEXT);
    await pressControl('Text a contact');
    return app;
  }

  test('lists Family first', async () => {
    await renderPicker();

    expect(screen.getAllByRole('button', { name: /^Text / })[0]).toHaveAccessibleName(/Home/);
  });

  test('texts the chosen contact', async () => {
    const app = await renderPicker();

    await pressControl(/^Text Insurer/);

    expect(app.device.getState().systemScreen).toMatchObject({ kind: 'sms', phoneNumber: '4001' });
  });

  test('returns to the message when it is closed', async () => {
    await renderPicker();

    await pressControl('Close');

    expect(getMessage()).toBe(EDITED_TEXT);
  });
});

describe('location switch', () => {
  test('offers the precise position under an approximate permission', async () => {
    const app = await renderApp({ url, settings: { locationPermission: 'approximate' } });
    const requestPermission = jest.spyOn(app.services.permissions, 'requestPermission');

    await pressControl('Use precise location');

    expect(requestPermission).toHaveBeenCalledWith('location');
  });

  test('keeps a late fix out of the message', async () => {
    const app = await renderApp({ url, settings: { ...granted, gps: 'searching' } });

    await pressControl('Finding your location', 'switch');
    await app.setDeviceState({ gps: 'working' });

    expect(getMessage()).not.toContain('Location');
  });

  test('removes the position from an edited message', async () => {
    await renderApp({ url, settings: granted });
    await enterText('Message', `${getMessage()} Broken leg.`);

    await pressControl('Location added', 'switch');

    expect(getMessage()).toMatch(/^EMERGENCY: I need help\. Trip: .* Broken leg\.$/);
  });

  test('asks before sending reworded coordinates while it is off', async () => {
    const app = await renderApp({ url, settings: granted });
    await enterText('Message', 'We are at 30.13215 N, 118.16648 E');
    await pressControl('Location added', 'switch');

    await pressControl('Send');

    expect(app.device.getState().systemScreen).toMatchObject({
      request: { title: 'Your message still has a position' },
    });
  });
});

describe('edits', () => {
  async function renderEditWithLateFix() {
    const app = await renderApp({ url, settings: { ...granted, gps: 'searching' } });
    await enterText('Message', EDITED_TEXT);
    await app.setDeviceState({ gps: 'working' });
  }

  test('survive a late fix', async () => {
    await renderEditWithLateFix();

    expect(getMessage()).toBe(EDITED_TEXT);
  });

  test('receive a late fix on request', async () => {
    await renderEditWithLateFix();

    await pressControl('Insert location');

    expect(getMessage()).toMatch(/^EMERGENCY: I need help\. Location: 30\.13215 N.* Broken leg\.$/);
  });

  test('survive a late profile, with an offer to rebuild', async () => {
    const app = await renderApp({ url, phone: await createPreparedPhone({ storage: 'slow' }) });
    await enterText('Message', EDITED_TEXT);

    await app.setDeviceState({ storage: 'working' });

    expect(getMessage()).toBe(EDITED_TEXT);
    expect(screen.getByRole('button', { name: 'Rebuild message' })).toBeOnTheScreen();
  });

  test('receive a selected situation', async () => {
    await renderApp({ url });
    await enterText('Message', EDITED_TEXT);

    await pressControl('Lost', 'checkbox');

    expect(getMessage()).toBe('EMERGENCY: I need help. Situation: Lost. Broken leg.');
  });

  test('that leave no position for an option are replaced by "Rebuild message"', async () => {
    await renderApp({ url });
    await enterText('Message', 'Broken leg.');
    await pressControl('Lost', 'checkbox');

    await pressControl('Rebuild message');

    expect(getMessage()).toContain('Situation: Lost.');
  });

  test("warn about the owner's reworded notes when a companion needs help", async () => {
    await renderApp({ url, phone: await createPreparedPhone() });
    await enterText('Message', getMessage().replace('penicillin', 'penicillin and nuts'));

    await pressControl('Someone with me', 'radio');

    expect(screen.getByText('Your own medical notes are still in the message')).toBeOnTheScreen();
  });

  test('that empty the message can be undone', async () => {
    await renderApp({ url });
    await enterText('Message', ' ');

    await pressControl('Restore message');

    expect(getMessage()).toMatch(/^EMERGENCY: I need help\./);
  });

  test('need a confirmation before the sheet closes', async () => {
    const app = await renderApp();
    await pressControl('Share help');
    await enterText('Message', EDITED_TEXT);

    await pressControl('Close');

    expect(app.device.getState().systemScreen).toMatchObject({
      request: { title: 'Discard your changes?' },
    });
  });
});
