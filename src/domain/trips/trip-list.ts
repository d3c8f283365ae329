import type { Trip } from './trip';

export interface TripSummary extends Trip {
  /** The trip's latest photo. */
  coverPath: string | null;
}

export type TripPeriod = 'upcoming' | 'today' | 'earlier';

export interface TripListRow {
  trip: TripSummary;
  period: TripPeriod;
  isFirstInPeriod: boolean;
  isLastInPeriod: boolean;
}

function getTripPeriod(trip: Trip, today: string): TripPeriod {
  if (trip.startDate === today) return 'today';
  return trip.startDate > today ? 'upcoming' : 'earlier';
}

/** `trips` is sorted by start date, so each period is contiguous. */
export function groupTrips(trips: readonly TripSummary[], today: string): TripListRow[] {
  const periods = trips.map((trip) => getTripPeriod(trip, today));
  return trips.map((trip, index) => {
    const period = getTripPeriod(trip, today);
    return {
      trip,
      period,
      isFirstInPeriod: period !== periods[index - 1],
      isLastInPeriod: period !== periods[index + 1],
    };
  });
}
