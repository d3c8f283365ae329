import type { ContactInput } from '../../src/domain/contact';
import type { ProfileInput } from '../../src/domain/profile';
import type { Trip } from '../../src/domain/trips/trip';
import type { UsageTarget } from '../../src/domain/usage-target';

/** Day offsets count from today. An event of today is at 12:00 or earlier. */
export type SampleEvent = { dayOffset: number; time: string } & (
  | { kind: 'text'; text: string }
  | { kind: 'photo' }
  | { kind: 'voice'; durationSec: number }
  | { kind: 'usage'; target: UsageTarget }
);

export interface SampleTrip extends Omit<Trip, 'startDate' | 'endDate' | 'createdAt'> {
  startDayOffset: number;
  endDayOffset: number;
  events: SampleEvent[];
}

export const SAMPLE_PROFILE: ProfileInput = {
  displayName: 'Sample Hiker',
  medicalNotes: 'Allergic to penicillin. Asthma inhaler in the lid of my pack.',
};

/** 555-0100 to 555-0199 are reserved for fiction. */
export const SAMPLE_CONTACTS: ContactInput[] = [
  { name: 'Home', phone: '+12025550142', type: 'family', note: 'Has the trip plan' },
  { name: 'Travel insurer', phone: '+12025550177', type: 'insurance', note: '24-hour assistance' },
  { name: 'Doctor’s surgery', phone: '+12025550119', type: 'medical', note: null },
  { name: 'Hut warden', phone: '+12025550163', type: 'other', note: 'Answers after 16:00' },
];

function createNote(dayOffset: number, time: string, text: string): SampleEvent {
  return { kind: 'text', dayOffset, time, text };
}

function createPhotos(dayOffset: number, times: string[]): SampleEvent[] {
  return times.map((time) => ({ kind: 'photo', dayOffset, time }));
}

function createClip(dayOffset: number, time: string, durationSec: number): SampleEvent {
  return { kind: 'voice', dayOffset, time, durationSec };
}

function createUsage(dayOffset: number, time: string, target: UsageTarget): SampleEvent {
  return { kind: 'usage', dayOffset, time, target };
}

const RIDGE_WALK_EVENTS: SampleEvent[] = [
  createNote(-4, '08:10', 'Left the car at the north trailhead. Signed the register.'),
  ...createPhotos(-4, ['11:20', '11:24']),
  createUsage(-4, '17:35', { targetType: 'camping', targetId: 'camp-pitch-tent' }),
  createClip(-3, '07:15', 42),
  createUsage(-3, '13:05', { targetType: 'tool', targetId: 'compass' }),
  createNote(-3, '13:20', 'Cloud down to 1,800 m. Took the lower path round the shoulder.'),
  ...createPhotos(-2, ['06:48']),
  createUsage(-2, '10:30', { targetType: 'camping', targetId: 'camp-river-crossing' }),
  createNote(-2, '11:02', 'Footbridge is gone. Crossed 300 m upstream, where the river braids.'),
  ...createPhotos(-1, ['16:40', '16:43']),
  createNote(-1, '19:15', 'At the hut. The warden expects clear weather until the evening.'),
  createUsage(-1, '21:42', { targetType: 'tool', targetId: 'flashlight' }),
  createNote(0, '07:05', 'Spring below the saddle is running. Filled both bottles.'),
  ...createPhotos(0, ['09:28', '09:29', '09:30']),
  createUsage(0, '10:56', { targetType: 'firstaid', targetId: 'fa-blister' }),
  createClip(0, '11:10', 10),
  createUsage(0, '11:42', { targetType: 'tool', targetId: 'compass' }),
];

/** The active trip is last, because activating a trip ends the previous one. */
export const SAMPLE_TRIPS: SampleTrip[] = [
  {
    id: 'sample-coast-path',
    title: 'Coast path',
    status: 'ended',
    startDayOffset: -150,
    endDayOffset: -149,
    expectedReturnTime: null,
    notes: 'Check the tide before the beach section.',
    events: [createNote(-150, '15:30', 'Cliff path closed after the lighthouse. Inland detour.')],
  },
  {
    id: 'sample-lake-camp',
    title: 'Lake camp',
    status: 'ended',
    startDayOffset: -100,
    endDayOffset: -98,
    expectedReturnTime: null,
    notes: '',
    events: [
      createUsage(-100, '18:20', { targetType: 'camping', targetId: 'camp-campfire' }),
      ...createPhotos(-99, ['06:55', '06:57']),
    ],
  },
  {
    id: 'sample-forest-loop',
    title: 'Forest loop',
    status: 'planned',
    startDayOffset: 26,
    endDayOffset: 27,
    expectedReturnTime: '16:00',
    notes: 'Book the shelter. Bring the water filter.',
    events: [],
  },
  {
    id: 'sample-ridge-walk',
    title: 'Ridge walk',
    status: 'active',
    startDayOffset: -4,
    endDayOffset: 0,
    expectedReturnTime: '19:00',
    notes: 'North route, hut on night four. Car at the north trailhead.',
    events: RIDGE_WALK_EVENTS,
  },
];
