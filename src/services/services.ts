import type { AlertService } from './alerts';
import type { AppStateService } from './app-state';
import type { AudioService } from './audio';
import type { BatteryService } from './battery';
import type { ClipboardService } from './clipboard';
import type { DatabaseService } from './database';
import type { DatePickerService } from './date-picker';
import type { DialerService } from './dialer';
import type { DisplayService } from './display';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { IdService } from './ids';
import type { LinkService } from './links';
import type { LocaleService } from './locale';
import type { LocationService } from './location';
import type { PermissionService } from './permissions';
import type { PhotoService } from './photos';
import type { SensorService } from './sensors';
import type { SharingService } from './sharing';
import type { SpeechService } from './speech';
import type { ToastService } from './toasts';
import type { TorchService } from './torch';

/** Every device capability. `index.ts` injects the adapters and `dev/index.tsx` the fakes. */
export interface Services {
  alerts: AlertService;
  appState: AppStateService;
  audio: AudioService;
  battery: BatteryService;
  clipboard: ClipboardService;
  database: DatabaseService;
  datePicker: DatePickerService;
  dialer: DialerService;
  display: DisplayService;
  files: FileService;
  haptics: HapticsService;
  ids: IdService;
  links: LinkService;
  locale: LocaleService;
  location: LocationService;
  permissions: PermissionService;
  photos: PhotoService;
  sensors: SensorService;
  sharing: SharingService;
  speech: SpeechService;
  toasts: ToastService;
  torch: TorchService;
}
