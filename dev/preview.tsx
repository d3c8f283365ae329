import type { ReactElement } from 'react';

import { AppRoot } from '../src/app-root';
import type { Services } from '../src/services/services';
import { DeviceIndicators } from './device-panel/device-indicators';
import { DevicePanel } from './device-panel/device-panel';
import { SystemScreenOverlay } from './device-panel/system-screen-overlay';
import type { FakeDevice } from './fakes/fake-device';

interface PreviewProps {
  services: Services;
  device: FakeDevice;
  onLoadSampleData: () => void;
}

export function Preview({ services, device, onLoadSampleData }: PreviewProps): ReactElement {
  return (
    <div className="preview">
      <div className="phone">
        <div className="app">
          <AppRoot services={services} />
        </div>
        <DeviceIndicators device={device} />
        <SystemScreenOverlay device={device} />
      </div>
      <DevicePanel device={device} onLoadSampleData={onLoadSampleData} />
    </div>
  );
}
