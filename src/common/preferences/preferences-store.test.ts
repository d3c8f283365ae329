import type { DeviceSettings } from '../../../dev/fakes/device-settings';
import { createFakePhone, type FakePhone } from '../../../tests/support/fake-phone';
import { StorageFullError } from '../../services/storage-full-error';
import { selectCurrentRegionCode, selectOfferedRegionCode } from '../region/region-selectors';
import { PREFERENCES_PATH } from './preferences-file';
import { createPreferencesStore, type PreferencesStore } from './preferences-store';

async function startStore(phone: FakePhone) {
  const store = createPreferencesStore(phone.services);
  store.start();
  await store.synchronize();
  return store;
}

async function startPhone(settings?: Partial<DeviceSettings>) {
  const phone = await createFakePhone(settings);
  return { phone, store: await startStore(phone) };
}

async function changeTimeZone(phone: FakePhone, store: PreferencesStore, timeZone: string) {
  phone.device.setState({ visibility: 'background', timeZone });
  phone.device.setState({ visibility: 'foreground' });
  await store.synchronize();
}

function readSavedPreferences(phone: FakePhone) {
  return JSON.parse(phone.disk.files.get(PREFERENCES_PATH) ?? 'null');
}

describe('the preferences file', () => {
  test('is not created before a choice', async () => {
    const { phone } = await startPhone();

    expect(readSavedPreferences(phone)).toBeNull();
  });

  test('restores a choice after a restart', async () => {
    const { phone, store } = await startPhone();
    await store.chooseRegion('NO');

    const restartedStore = await startStore(phone);

    expect(restartedStore.getState().chosenRegionCode).toBe('NO');
  });

  test('holds all of several concurrent changes', async () => {
    const { phone, store } = await startPhone();

    await Promise.all([store.chooseRegion('NO'), store.setPreparationDismissed(true)]);

    expect(readSavedPreferences(phone)).toMatchObject({
      chosenRegionCode: 'NO',
      isPreparationDismissed: true,
    });
  });

  test.each(['{"chosenRegionCode":', 'null', '{"chosenRegionCode":"ZZ"}'])(
    'yields no choice when it holds %s',
    async (text) => {
      const phone = await createFakePhone();
      phone.disk.files.set(PREFERENCES_PATH, text);

      const store = await startStore(phone);

      expect(store.getState()).toMatchObject({ chosenRegionCode: null, isLoading: false });
    },
  );

  test('keeps the fields of a newer app version', async () => {
    const phone = await createFakePhone();
    phone.disk.files.set(PREFERENCES_PATH, '{"units":"imperial"}');
    const store = await startStore(phone);

    await store.chooseRegion('NO');

    expect(readSavedPreferences(phone).units).toBe('imperial');
  });
});

describe('when the file cannot be read', () => {
  async function startWithUnreadableFile() {
    const phone = await createFakePhone();
    phone.disk.files.set(PREFERENCES_PATH, '{"chosenRegionCode":"NO"}');
    const readText = jest.spyOn(phone.services.files, 'readText');
    readText.mockRejectedValue(new Error('EIO'));
    return { phone, readText, store: await startStore(phone) };
  }

  test('a change does not overwrite it', async () => {
    const { phone, store } = await startWithUnreadableFile();

    await store.setPreparationDismissed(true);

    expect(readSavedPreferences(phone)).toEqual({ chosenRegionCode: 'NO' });
  });

  test('a change is merged into it once a read succeeds', async () => {
    const { phone, readText, store } = await startWithUnreadableFile();
    await store.setPreparationDismissed(true);

    readText.mockRestore();
    await store.synchronize();

    expect(readSavedPreferences(phone)).toMatchObject({
      chosenRegionCode: 'NO',
      isPreparationDismissed: true,
    });
  });
});

describe('when the write fails', () => {
  test('the choice stays in memory with the error', async () => {
    const { store } = await startPhone({ storage: 'full' });

    await store.chooseRegion('NO');

    expect(store.getState()).toMatchObject({
      chosenRegionCode: 'NO',
      saveError: expect.any(StorageFullError),
    });
  });

  test('a retry saves the choice and clears the error', async () => {
    const { phone, store } = await startPhone({ storage: 'full' });
    await store.chooseRegion('NO');

    phone.device.setState({ storage: 'working' });
    await store.synchronize();

    expect(readSavedPreferences(phone).chosenRegionCode).toBe('NO');
    expect(store.getState().saveError).toBeNull();
  });
});

describe('the current region', () => {
  test.each([
    ['the time zone over the region setting', 'Europe/Oslo', 'GB', 'NO'],
    ['the first country of a shared time zone', 'Europe/Berlin', 'NO', 'DE'],
    ['the region setting of a country without its own time zone', 'Europe/Belgrade', 'XK', 'XK'],
    ['Serbia for a visitor from a country with its own time zone', 'Europe/Belgrade', 'HR', 'RS'],
    ['the destination of a traveler from Kosovo', 'Europe/Berlin', 'XK', 'DE'],
    ["the time zone's country even without numbers", 'Asia/Vientiane', 'GB', 'LA'],
    ['the region setting when the time zone has no country', 'UTC', 'GB', 'GB'],
    ['unknown without either', null, null, null],
  ])('is %s', async (_description, timeZone, regionCode, expectedCode) => {
    const { store } = await startPhone({ timeZone, regionCode });

    expect(selectCurrentRegionCode(store.getState())).toBe(expectedCode);
  });

  test('follows the time zone on return to the foreground', async () => {
    const { phone, store } = await startPhone();

    await changeTimeZone(phone, store, 'Europe/Oslo');

    expect(selectCurrentRegionCode(store.getState())).toBe('NO');
  });

  test('stays as chosen when the time zone changes', async () => {
    const { phone, store } = await startPhone();
    await store.chooseRegion('FR');

    await changeTimeZone(phone, store, 'Europe/Oslo');

    expect(selectCurrentRegionCode(store.getState())).toBe('FR');
  });
});

describe('after France is chosen in London', () => {
  test.each([
    ['nothing while the time zone is unchanged', ['Europe/London'], null],
    ['nothing on arrival in France', ['Europe/Paris'], null],
    ['nothing for a time zone without a country', ['UTC'], null],
    ['Norway on arrival there', ['Europe/Oslo'], 'NO'],
    ['the United Kingdom on return from France', ['Europe/Paris', 'Europe/London'], 'GB'],
  ])('the offer is %s', async (_description, timeZones, expectedCode) => {
    const { phone, store } = await startPhone({ timeZone: 'Europe/London' });
    await store.chooseRegion('FR');

    for (const timeZone of timeZones) await changeTimeZone(phone, store, timeZone);

    expect(selectOfferedRegionCode(store.getState())).toBe(expectedCode);
  });
});

test('offers no switch to Serbia on arrival in Kosovo, which shares its time zone', async () => {
  const { phone, store } = await startPhone({ timeZone: 'Europe/London' });
  await store.chooseRegion('XK');

  await changeTimeZone(phone, store, 'Europe/Belgrade');

  expect(selectOfferedRegionCode(store.getState())).toBeNull();
});
