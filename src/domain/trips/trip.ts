export const TRIP_STATUSES = ['planned', 'active', 'ended'] as const;

export type TripStatus = (typeof TRIP_STATUSES)[number];

/** Dates are `YYYY-MM-DD` and have no time zone, so they read the same wherever the phone is. */
export interface TripInput {
  title: string;
  startDate: string;
  endDate: string | null;
  /** `HH:MM` on `endDate`, in the local time of the trip. */
  expectedReturnTime: string | null;
  notes: string;
}

export interface Trip extends TripInput {
  id: string;
  status: TripStatus;
  createdAt: number;
}
