import type { DisplayService, ReleaseRequest } from '../../src/services/display';
import type { FakeDevice } from './fake-device';

export function createFakeDisplay(device: FakeDevice): DisplayService {
  function addRequest(counterName: 'keepAwakeCount' | 'fullBrightnessCount'): ReleaseRequest {
    let isReleased = false;
    device.setState((state) => ({ [counterName]: state[counterName] + 1 }));
    return () => {
      if (isReleased) return;
      isReleased = true;
      device.setState((state) => ({ [counterName]: state[counterName] - 1 }));
    };
  }

  return {
    requestKeepAwake: () => addRequest('keepAwakeCount'),
    requestFullBrightness: () => addRequest('fullBrightnessCount'),
  };
}
