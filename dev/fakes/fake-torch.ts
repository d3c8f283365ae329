import type { TorchService } from '../../src/services/torch';
import type { FakeDevice } from './fake-device';

export function createFakeTorch(device: FakeDevice): TorchService {
  let isReady = false;

  function setLit(isLit: boolean): void {
    if (!isReady) return;
    device.log.torchCommands.push({ isLit, atMs: performance.now() });
    device.setState({ isTorchLit: isLit });
  }

  return {
    TorchHost: () => null,
    async openSession() {
      if (isReady) return 'ready';
      device.setState({ isCameraSessionOpen: true });
      await new Promise((resolve) => setTimeout(resolve, device.getState().cameraStartDelayMs));
      const { isCameraSessionOpen, hasCamera, cameraPermission } = device.getState();
      isReady = isCameraSessionOpen && hasCamera && cameraPermission === 'granted';
      device.setState({ isCameraSessionOpen: isReady });
      return isReady ? 'ready' : 'unavailable';
    },
    setLit,
    closeSession() {
      if (device.getState().isTorchLit) setLit(false);
      isReady = false;
      device.setState({ isCameraSessionOpen: false });
    },
  };
}
