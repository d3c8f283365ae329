import type { PositionFix } from '../../position';
import { DEFAULT_HELP_TEMPLATE } from '../../profile';
import type { HelpMessageInput } from '../help-message';

/** 17:48 in the time zone of the test process. */
export const NOW = new Date(2027, 0, 11, 17, 48).getTime();
export const LOCATION_SENTENCE = 'Location: 30.13215 N, 118.16648 E (WGS84, within 8 m, at 17:47).';

export function buildFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return {
    latitude: 30.13215,
    longitude: 118.16648,
    accuracyMeters: 8,
    altitudeMeters: null,
    measuredAt: NOW - 30_000,
    ...overrides,
  };
}

export function buildInput(overrides: Partial<HelpMessageInput> = {}): HelpMessageInput {
  return {
    template: DEFAULT_HELP_TEMPLATE,
    displayName: null,
    medicalNotes: null,
    tripTitle: null,
    subject: 'self',
    situations: [],
    fix: null,
    batteryPercent: 80,
    now: NOW,
    ...overrides,
  };
}
