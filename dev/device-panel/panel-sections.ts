import type { DeviceState } from '../fakes/fake-device';

export interface PanelControl {
  label: string;
  stateKey: keyof DeviceState;
  /** Option values by label. Without it, the control is a slider from 0 to `maximum`. */
  options?: Record<string, unknown>;
  maximum?: number;
  /** Explains an effect that is delayed or partial. */
  hint?: string;
  /** The app does not observe this setting, so a change reloads the preview. */
  requiresReload?: boolean;
}

function listOptions(...values: string[]): Record<string, string> {
  return Object.fromEntries(values.map((value) => [value, value]));
}

const PERMISSION_OPTIONS = listOptions('requestable', 'granted', 'blocked');
const PRESENCE_OPTIONS = { present: true, missing: false };
const FAILURE_OPTIONS = { working: true, failing: false };

const POSITION_OPTIONS = {
  'Huangshan, China': { latitude: 30.13215, longitude: 118.16648 },
  'Ben Nevis, UK': { latitude: 56.79685, longitude: -5.00351 },
  'Yosemite, US': { latitude: 37.74604, longitude: -119.53294 },
  'Patagonia, Chile': { latitude: -50.94233, longitude: -73.40679 },
  'Svalbard, Norway': { latitude: 78.22317, longitude: 15.62672 },
  'South Pole': { latitude: -89.99, longitude: 139.27 },
};

const TIME_ZONE_OPTIONS = listOptions(
  'Asia/Shanghai',
  'Europe/London',
  'Europe/Oslo',
  'Europe/Paris',
  'America/Los_Angeles',
  'Australia/Sydney',
  'UTC',
);

export const PANEL_SECTIONS: Record<string, PanelControl[]> = {
  Permissions: [
    { label: 'Camera', stateKey: 'cameraPermission', options: PERMISSION_OPTIONS },
    { label: 'Microphone', stateKey: 'microphonePermission', options: PERMISSION_OPTIONS },
    {
      label: 'Location',
      stateKey: 'locationPermission',
      options: { ...PERMISSION_OPTIONS, approximate: 'approximate' },
    },
  ],
  Hardware: [
    { label: 'Camera and torch', stateKey: 'hasCamera', options: PRESENCE_OPTIONS },
    { label: 'Telephony', stateKey: 'hasTelephony', options: PRESENCE_OPTIONS },
    { label: 'Audio', stateKey: 'isAudioWorking', options: FAILURE_OPTIONS },
    { label: 'Speech', stateKey: 'isSpeechWorking', options: FAILURE_OPTIONS },
    {
      label: 'Compass',
      stateKey: 'compass',
      options: listOptions('working', 'disturbed', 'silent', 'missing'),
    },
    { label: 'Heading', stateKey: 'headingDegrees', maximum: 359 },
    {
      label: 'Battery',
      stateKey: 'batteryPercent',
      maximum: 100,
      hint: 'An open screen reads it every 30 seconds.',
    },
  ],
  Position: [
    {
      label: 'GPS',
      stateKey: 'gps',
      options: listOptions('working', 'searching', 'timeout', 'off'),
    },
    { label: 'Position', stateKey: 'coordinates', options: POSITION_OPTIONS },
    {
      label: 'Fix age (min)',
      stateKey: 'fixAgeMinutes',
      maximum: 180,
      hint: 'An open screen requests a fix every 30 seconds.',
    },
    {
      label: 'Time zone',
      stateKey: 'timeZone',
      options: TIME_ZONE_OPTIONS,
      requiresReload: true,
      hint: 'Sets the detected country. Times follow the browser.',
    },
    {
      label: 'Region setting',
      stateKey: 'regionCode',
      options: { ...listOptions('CN', 'GB', 'US', 'NO'), none: null },
      requiresReload: true,
    },
  ],
  System: [
    {
      label: 'Connectivity',
      stateKey: 'connectivity',
      options: listOptions('offline', 'online', 'unknown'),
    },
    {
      label: 'Storage',
      stateKey: 'storage',
      options: listOptions('working', 'full', 'corrupt', 'slow'),
      hint: 'Reload the page to open a corrupt or slow database.',
    },
    {
      label: 'Clock',
      stateKey: 'uses24HourClock',
      options: { '24-hour': true, '12-hour': false },
      requiresReload: true,
    },
    {
      label: 'App state',
      stateKey: 'visibility',
      options: listOptions('foreground', 'background'),
    },
  ],
};
