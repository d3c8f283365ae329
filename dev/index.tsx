import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { insertSampleData } from './device-panel/sample-data';
import { createFakeServices } from './fakes/fake-services';
import { Preview } from './preview';
import { restoreDevice, restoreDisk } from './preview-storage';

async function startPreview(): Promise<void> {
  const device = restoreDevice();
  const disk = await restoreDisk();
  const services = createFakeServices(device, disk);

  async function loadSampleData(): Promise<void> {
    await insertSampleData(services, disk);
    location.reload();
  }

  // The end-to-end tests and the screenshots control the device through this global.
  Object.assign(window, { previewDevice: device, loadSampleData });
  registerRootComponent(() => (
    <Preview services={services} device={device} onLoadSampleData={loadSampleData} />
  ));
}

void startPreview();
