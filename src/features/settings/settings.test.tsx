import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../../../tests/support/render-app';

describe('Settings', () => {
  const url = '/settings';

  test('saves the details across a restart', async () => {
    const app = await renderApp({ url });
    await enterText('Medical notes', ' 青霉素过敏 "severe" 🐝 ');

    await pressControl('Save');
    await app.restart(url);

    expect(screen.getByLabelText('Medical notes')).toHaveDisplayValue('青霉素过敏 "severe" 🐝');
  });

  test('closes without a question after a save', async () => {
    const app = await renderApp({ url });
    await enterText('Your name', 'Hiker ');
    await pressControl('Save');

    await pressControl('Back');

    expect(app.getPathname()).toBe('/');
  });

  test('asks before discarding unsaved details', async () => {
    const app = await renderApp({ url });
    await enterText('Your name', 'Hiker');

    await pressControl('Back');

    expect(app.device.getState().systemScreen).toMatchObject({ kind: 'alert' });
  });

  test('keeps the input when the save fails', async () => {
    const app = await renderApp({ url });
    await enterText('Your name', 'Hiker');
    await app.setDeviceState({ storage: 'full' });

    await pressControl('Save');

    expect(screen.getByText('Your details were not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Hiker');
  });

  test('changes the region with a corrupt database', async () => {
    await renderApp({ url, settings: { storage: 'corrupt' } });

    await pressControl('Country or region, China (detected)');
    await pressControl('Albania');

    expect(screen.getByRole('button', { name: 'Country or region, Albania' })).toBeOnTheScreen();
  });

  test.each([/not medical advice/, /not backed up/, /not been reviewed by a clinician/])(
    'states %s with a corrupt database',
    async (text) => {
      await renderApp({ url, settings: { storage: 'corrupt' } });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );
});

describe('the medical card', () => {
  const url = '/medical-card';

  async function addContact(name: string, type: string) {
    await pressControl('Add a family contact');
    await enterText('Name', name);
    await enterText('Phone number', '202 555 0142');
    await pressControl(type, 'radio');
    await pressControl('Save');
  }

  test("shows details entered from it as the owner's", async () => {
    await renderApp({ url });

    await pressControl('Add details');
    await enterText('Medical notes', 'Asthma');
    await pressControl('Save');

    expect(screen.getByText('Owner of this phone')).toBeOnTheScreen();
    expect(screen.getByText('Asthma')).toBeOnTheScreen();
  });

  test('dials a Family contact', async () => {
    const app = await renderApp({ url });
    await addContact('Home', 'Family');

    await pressControl(/^Call Home/);

    expect(app.device.getState().systemScreen).toMatchObject({ phoneNumber: '2025550142' });
  });

  test('omits other contacts', async () => {
    await renderApp({ url });

    await addContact('Insurer', 'Insurance');

    expect(screen.queryByRole('button', { name: /^Call Insurer/ })).toBeNull();
  });
});

describe('"Before you set out"', () => {
  const url = '/trips';

  test('moves on to the next task once one is done', async () => {
    await renderApp({ url });

    await pressControl(/^Add name and medical notes/);
    await enterText('Your name', 'Hiker');
    await pressControl('Save');

    expect(screen.getByText('Call or text them in one tap')).toBeOnTheScreen();
  });

  test('marks a task as done on return from it', async () => {
    await renderApp({ url });
    await pressControl('All steps, 0 of 5 done');

    await pressControl(/^Choose your region/);
    await pressControl('Albania');

    expect(screen.getByRole('button', { name: 'Choose your region, Done' })).toBeOnTheScreen();
  });

  test('notices a permission granted in the system settings', async () => {
    const app = await renderApp({ url });

    await app.setDeviceState({ visibility: 'background' });
    await app.setDeviceState({ visibility: 'foreground', locationPermission: 'granted' });

    expect(screen.getByRole('button', { name: 'All steps, 1 of 5 done' })).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderApp({ url });
    await pressControl('Dismiss checklist');

    await app.restart(url);

    expect(screen.queryByText('Before you set out')).toBeNull();
  });

  test('returns through Settings', async () => {
    await renderApp({ url });
    await pressControl('Dismiss checklist');

    await pressControl('Settings');
    await pressControl('Before you set out', 'switch');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Before you set out' })).toBeOnTheScreen();
  });
});
