import type { Services } from '../../src/services/services';
import { createFakeAudio } from './fake-audio';
import { createFakeDatabase } from './fake-database';
import { FakeDatePicker } from './fake-date-picker';
import type { FakeDevice } from './fake-device';
import type { FakeDisk } from './fake-disk';
import { createFakeDisplay } from './fake-display';
import { createFakeFiles } from './fake-files';
import { createFakeLocation } from './fake-location';
import { createFakePermissions } from './fake-permissions';
import { createFakePhotos } from './fake-photos';
import { createFakeSensors } from './fake-sensors';
import { createFakeSpeech } from './fake-speech';
import { createFakeTorch } from './fake-torch';

/** `crypto.randomUUID` is undefined when the preview is opened through a LAN address. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function createFakeServices(device: FakeDevice, disk: FakeDisk): Services {
  return {
    alerts: { confirm: (request) => device.openSystemScreen({ kind: 'alert', request }) },
    appState: {
      getVisibility: () => device.getState().visibility,
      subscribe: (listener) =>
        device.subscribe((state, previousState) => {
          if (state.visibility !== previousState.visibility) listener(state.visibility);
        }),
    },
    audio: createFakeAudio(device, disk),
    battery: { getLevelPercent: async () => device.getState().batteryPercent },
    clipboard: {
      async copyText(clipboardText) {
        device.setState({ clipboardText });
        return 'copied';
      },
    },
    database: createFakeDatabase(device, disk),
    datePicker: { DatePicker: FakeDatePicker },
    dialer: {
      async openDialer(phoneNumber) {
        if (!device.getState().hasTelephony) return 'unavailable';
        void device.openSystemScreen({ kind: 'dialer', phoneNumber });
        return 'opened';
      },
    },
    display: createFakeDisplay(device),
    files: createFakeFiles(device, disk),
    haptics: { playEffect: (effect) => device.log.hapticEffects.push(effect) },
    ids: { createUuid },
    links: {
      getConnectivity: async () => device.getState().connectivity,
      async openUrl(url) {
        void device.openSystemScreen({ kind: 'browser', url });
        return 'opened';
      },
    },
    locale: {
      getTimeZone: () => device.getState().timeZone,
      getRegionCode: () => device.getState().regionCode,
      uses24HourClock: () => device.getState().uses24HourClock,
    },
    location: createFakeLocation(device),
    permissions: createFakePermissions(device),
    photos: createFakePhotos(device, disk),
    sensors: createFakeSensors(device),
    sharing: {
      async shareText(text) {
        void device.openSystemScreen({ kind: 'share', text });
        return 'opened';
      },
      async composeSms(phoneNumber, text) {
        if (!device.getState().hasTelephony) return 'unavailable';
        void device.openSystemScreen({ kind: 'sms', phoneNumber, text });
        return 'opened';
      },
    },
    speech: createFakeSpeech(device),
    toasts: { showToast: (toastTitle) => device.setState({ toastTitle }) },
    torch: createFakeTorch(device),
  };
}
