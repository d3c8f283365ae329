import type { PermissionService } from '../../src/services/permissions';
import type { FakeDevice } from './fake-device';

export function createFakePermissions(device: FakeDevice): PermissionService {
  return {
    getStatus: async (name) => device.getState()[`${name}Permission`],
    async requestPermission(name) {
      const currentStatus = device.getState()[`${name}Permission`];
      if (currentStatus !== 'requestable') return currentStatus;
      const isAllowed = await device.openSystemScreen({ kind: 'permission', name });
      const status = isAllowed ? 'granted' : 'blocked';
      device.setState({ [`${name}Permission`]: status });
      return status;
    },
    async openAppSettings() {
      void device.openSystemScreen({ kind: 'appSettings' });
    },
  };
}
