import { render, screen } from '@testing-library/react-native';

import type { DeviceSettings } from '../../../dev/fakes/device-settings';
import { createFakePhone } from '../../../tests/support/fake-phone';
import { advanceTime, pressControl } from '../../../tests/support/render-app';
import { AppProviders } from '../../app-providers';
import { PREFERENCES_PATH } from '../preferences/preferences-file';
import { EmergencyCallButton } from './emergency-call-button';

async function renderButton(settings: Partial<DeviceSettings>, chosenRegionCode?: string) {
  const phone = await createFakePhone({ storage: 'slow', regionCode: null, ...settings });
  phone.disk.files.set(PREFERENCES_PATH, JSON.stringify({ chosenRegionCode }));
  jest.useFakeTimers();
  render(
    <AppProviders services={phone.services}>
      <EmergencyCallButton />
    </AppProviders>,
  );
  await advanceTime();
  return phone;
}

test.each([
  ['Europe/Oslo', 'Call 113 (Norway)', '113'],
  ['Africa/Windhoek', 'Call 112', '112'],
  ['UTC', 'Call 112', '112'],
])('in %s, "%s" dials %s without the database', async (timeZone, label, phoneNumber) => {
  const phone = await renderButton({ timeZone });

  await pressControl(label);

  expect(phone.device.getState().systemScreen).toEqual({ kind: 'dialer', phoneNumber });
});

test('switches from an outdated choice to the region of the time zone', async () => {
  await renderButton({ timeZone: 'Europe/Oslo' }, 'GB');

  await pressControl('Switch to Norway');

  expect(screen.getByRole('button', { name: 'Call 113 (Norway)' })).toBeOnTheScreen();
});
