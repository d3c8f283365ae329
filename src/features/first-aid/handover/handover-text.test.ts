import type { CareEvent } from '../../../domain/care-event';
import { formatHandoverText } from './handover-text';

const NOW = new Date(2027, 4, 2, 6, 30).getTime();
const MINUTE_MS = 60_000;

const SEIZURE: CareEvent = {
  id: 'event-1',
  kind: 'symptomsBegan',
  guideId: 'fa-seizure',
  occurredAt: NOW - 20 * MINUTE_MS,
};
const TOURNIQUET: CareEvent = {
  id: 'event-2',
  kind: 'tourniquetApplied',
  guideId: 'fa-bleeding',
  occurredAt: new Date(2027, 4, 1, 18, 0).getTime(),
};
const HANDOVER = {
  log: {
    currentIncident: { id: 'incident-1', startedAt: NOW, events: [SEIZURE] },
    earlierIncidents: [],
  },
  stopTimes: {},
  fix: null,
  now: NOW,
};

test('states the date, the UTC offset, and each time with its age', () => {
  expect(formatHandoverText(HANDOVER).split('\n')).toEqual([
    expect.stringMatching(/^First aid log at 2 May 2027 06:30 \(UTC[+-]\d+(:\d\d)?\)$/),
    '06:10 (20 min ago): Symptoms began - Seizure (fit)',
  ]);
});

test('states how long a seizure was timed', () => {
  const stopTimes = { [SEIZURE.id]: SEIZURE.occurredAt + 200_000 };

  expect(formatHandoverText({ ...HANDOVER, stopTimes })).toContain('timer stopped after 3:20');
});

test('lists an earlier incident separately, with its date', () => {
  const earlierIncidents = [{ id: 'incident-0', startedAt: 0, events: [TOURNIQUET] }];

  const text = formatHandoverText({ ...HANDOVER, log: { ...HANDOVER.log, earlierIncidents } });

  expect(text).toContain('same emergency:\n1 May, 18:00 (12 h 30 min ago): Tourniquet applied');
});

test('states the position with its accuracy and age', () => {
  const fix = {
    latitude: 46.5,
    longitude: -7.25,
    accuracyMeters: 8,
    altitudeMeters: null,
    measuredAt: NOW - 3 * MINUTE_MS,
  };

  expect(formatHandoverText({ ...HANDOVER, fix })).toContain(
    'Position: 46.50000° N, 7.25000° W (WGS84, within 8 m, measured 3 min ago)',
  );
});
