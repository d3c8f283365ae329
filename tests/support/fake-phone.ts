import type { DeviceSettings } from '../../dev/fakes/device-settings';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeDisk, type FakeDisk } from '../../dev/fakes/fake-disk';
import { createFakeServices } from '../../dev/fakes/fake-services';

/** Pass the `disk` of an earlier phone to simulate a restart. */
export async function createFakePhone(settings: Partial<DeviceSettings> = {}, disk?: FakeDisk) {
  const device = createFakeDevice(settings);
  const phoneDisk = disk ?? (await createFakeDisk());
  return { device, disk: phoneDisk, services: createFakeServices(device, phoneDisk) };
}

export type FakePhone = Awaited<ReturnType<typeof createFakePhone>>;
