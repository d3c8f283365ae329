import type { Services } from '../services/services';
import { createAlertService } from './alerts';
import { createAppStateService } from './app-state';
import { createAudioService } from './audio/audio';
import { createAudioSession } from './audio/audio-session';
import { createSpeechService } from './audio/speech';
import { createBatteryService } from './battery';
import { createClipboardService } from './clipboard';
import { createDatePickerService } from './date-picker';
import { createDialerService } from './dialer';
import { createDisplayService } from './display';
import { createHapticsService } from './haptics';
import { createIdService } from './ids';
import { createLinkService } from './links';
import { createLocaleService } from './locale';
import { createLocationService } from './location';
import { createPermissionService } from './permissions';
import { createPhotoService } from './photos';
import { createSensorService } from './sensors';
import { createSharingService } from './sharing';
import { createDataDirectory } from './storage/data-directory';
import { createDatabaseService } from './storage/database';
import { createFileService } from './storage/files';
import { createToastService } from './toasts';
import { createTorchService } from './torch';

/** Makes no native call: each adapter starts its work at first use. */
export function createNativeServices(): Services {
  const appState = createAppStateService();
  const audioSession = createAudioSession();
  const dataDirectory = createDataDirectory();
  const files = createFileService(dataDirectory);
  const permissions = createPermissionService();

  return {
    alerts: createAlertService(),
    appState,
    audio: createAudioService({ session: audioSession, appState, files }),
    battery: createBatteryService(),
    clipboard: createClipboardService(),
    database: createDatabaseService(dataDirectory),
    datePicker: createDatePickerService(),
    dialer: createDialerService(),
    display: createDisplayService(),
    files,
    haptics: createHapticsService(),
    ids: createIdService(),
    links: createLinkService(),
    locale: createLocaleService(),
    location: createLocationService(permissions),
    permissions,
    photos: createPhotoService(permissions),
    sensors: createSensorService(),
    sharing: createSharingService(),
    speech: createSpeechService(audioSession),
    toasts: createToastService(),
    torch: createTorchService(appState),
  };
}
