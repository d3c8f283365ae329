import type { Coordinates } from '../../src/domain/position';
import type { Connectivity } from '../../src/services/links';
import type { PermissionStatus } from '../../src/services/permissions';

/** The inputs of the simulated phone, set by the device panel and by tests. */
export interface DeviceSettings {
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  locationPermission: PermissionStatus;
  connectivity: Connectivity;
  hasTelephony: boolean;
  hasCamera: boolean;
  cameraStartDelayMs: number;
  /** `silent`: the sensors are reported as available but deliver no sample. */
  compass: 'working' | 'disturbed' | 'silent' | 'missing';
  headingDegrees: number;
  /** `searching`: requests stay pending until this setting changes. */
  gps: 'working' | 'searching' | 'timeout' | 'off';
  coordinates: Coordinates;
  fixAgeMinutes: number;
  /** `slow`: the database stays in its opening state until this setting changes. */
  storage: 'working' | 'full' | 'corrupt' | 'slow';
  documentDirectory: string;
  isAudioWorking: boolean;
  isSpeechWorking: boolean;
  batteryPercent: number | null;
  timeZone: string | null;
  regionCode: string | null;
  uses24HourClock: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  cameraPermission: 'requestable',
  microphonePermission: 'requestable',
  locationPermission: 'requestable',
  connectivity: 'offline',
  hasTelephony: true,
  hasCamera: true,
  cameraStartDelayMs: 100,
  compass: 'working',
  headingDegrees: 47,
  gps: 'working',
  coordinates: { latitude: 30.13215, longitude: 118.16648 },
  fixAgeMinutes: 0,
  storage: 'working',
  documentDirectory: 'documents',
  isAudioWorking: true,
  isSpeechWorking: true,
  batteryPercent: 80,
  timeZone: 'Asia/Shanghai',
  regionCode: 'CN',
  uses24HourClock: true,
};
