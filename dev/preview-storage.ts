import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from './fakes/device-settings';
import { createFakeDevice, type FakeDevice } from './fakes/fake-device';
import { createFakeDisk, exportDatabase, type FakeDisk } from './fakes/fake-disk';

const SETTINGS_STORAGE_KEY = 'preview.settings';
const DISK_STORAGE_KEY = 'preview.disk';

interface StoredDisk {
  /** One character for each byte. */
  database: string;
  files: [string, string][];
}

/** A device whose settings persist in `localStorage`. */
export function restoreDevice(): FakeDevice {
  const settings: Partial<DeviceSettings> = JSON.parse(
    localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}',
  );
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const device = createFakeDevice({ timeZone, ...settings });
  device.subscribe((state) => {
    const entries = Object.entries(state).filter(([name]) => name in DEFAULT_DEVICE_SETTINGS);
    localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
  });
  return device;
}

/** A disk whose database and files persist in `localStorage`. */
export async function restoreDisk(): Promise<FakeDisk> {
  const stored: StoredDisk | null = JSON.parse(localStorage.getItem(DISK_STORAGE_KEY) ?? 'null');
  let database = stored?.database ?? '';
  const disk = await createFakeDisk(Uint8Array.from(database, (byte) => byte.charCodeAt(0)));
  disk.files = new Map(stored?.files);
  disk.onChange = () => {
    // Exporting would roll back an open transaction.
    if (!disk.isInTransaction) {
      database = Array.from(exportDatabase(disk), (byte) => String.fromCharCode(byte)).join('');
    }
    const snapshot: StoredDisk = { database, files: [...disk.files] };
    localStorage.setItem(DISK_STORAGE_KEY, JSON.stringify(snapshot));
  };
  return disk;
}

export function resetPreview(): void {
  localStorage.removeItem(SETTINGS_STORAGE_KEY);
  localStorage.removeItem(DISK_STORAGE_KEY);
  location.assign('/');
}
