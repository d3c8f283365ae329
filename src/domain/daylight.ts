import { getPosition, getTimes } from 'suncalc';

import type { Coordinates } from './position';

const DAY_MS = 24 * 60 * 60_000;
/** The refracted altitude of the sun's center when its upper edge touches the horizon. */
const HORIZON_ALTITUDE_DEGREES = -0.35;

/** `dawn` and `dusk` are the limits of civil twilight, with the sun 6° below the horizon. */
export const SUN_EVENT_NAMES = ['dawn', 'sunrise', 'sunset', 'dusk'] as const;

export type SunEventName = (typeof SUN_EVENT_NAMES)[number];

export interface SunEvent {
  name: SunEventName;
  occursAt: number;
}

interface Daylight {
  /** The events of the next 24 hours, earliest first. */
  events: SunEvent[];
  /** Set when the sun neither rises nor sets in the next 24 hours. */
  polarState: 'polarDay' | 'polarNight' | null;
}

function listSolarDayEvents({ latitude, longitude }: Coordinates, epochMs: number): SunEvent[] {
  const times = getTimes(new Date(epochMs), latitude, longitude);
  return SUN_EVENT_NAMES.flatMap((name) => {
    const time = times[name];
    return time ? [{ name, occursAt: time.getTime() }] : [];
  });
}

/** For a level horizon. The result does not depend on the device's time zone. */
export function getDaylight(coordinates: Coordinates, now: number): Daylight {
  const events = [now - DAY_MS, now, now + DAY_MS]
    .flatMap((epochMs) => listSolarDayEvents(coordinates, epochMs))
    .filter(({ occursAt }) => occursAt >= now && occursAt < now + DAY_MS)
    .sort((first, second) => first.occursAt - second.occursAt);
  if (events.some(({ name }) => name === 'sunrise' || name === 'sunset')) {
    return { events, polarState: null };
  }
  const { altitude } = getPosition(new Date(now), coordinates.latitude, coordinates.longitude);
  return { events, polarState: altitude > HORIZON_ALTITUDE_DEGREES ? 'polarDay' : 'polarNight' };
}
