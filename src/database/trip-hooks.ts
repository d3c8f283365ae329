import type { UseQueryResult } from '@tanstack/react-query';

import type { NoteItem, PhotoItem, TimelineItem } from '../domain/trips/timeline';
import type { Trip } from '../domain/trips/trip';
import type { TripSummary } from '../domain/trips/trip-list';
import { listTimelinePage, TIMELINE_PAGE_SIZE } from './timeline';
import { countEntries, findNote, listPhotos, type EntryCounts } from './trip-entries';
import { findActiveTrip, findDueTrip, findTrip, listTripPage, TRIP_PAGE_SIZE } from './trips';
import { useDatabaseQuery } from './use-database-query';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export function useActiveTrip(): UseQueryResult<TripSummary | null> {
  return useDatabaseQuery(['activeTrip'], findActiveTrip);
}

export function useDueTrip(today: string): UseQueryResult<Trip | null> {
  return useDatabaseQuery(['dueTrip', today], (sql) => findDueTrip(sql, today));
}

/** The data is `null` for an unknown or absent `tripId`. */
export function useTrip(tripId: string | undefined): UseQueryResult<Trip | null> {
  return useDatabaseQuery(['trip', tripId], (sql) => findTrip(sql, tripId ?? ''));
}

export function useInactiveTrips(): PagedQuery<TripSummary> {
  return usePagedQuery<TripSummary>(['inactiveTrips'], TRIP_PAGE_SIZE, listTripPage);
}

export function useTimeline(tripId: string): PagedQuery<TimelineItem> {
  return usePagedQuery<TimelineItem>(
    ['timeline', tripId],
    TIMELINE_PAGE_SIZE,
    (sql, previousItem) => listTimelinePage(sql, tripId, previousItem),
  );
}

export function useEntryCounts(tripId: string): UseQueryResult<EntryCounts> {
  return useDatabaseQuery(['entryCounts', tripId], (sql) => countEntries(sql, tripId));
}

export function useNote(entryId: string): UseQueryResult<NoteItem | null> {
  return useDatabaseQuery(['note', entryId], (sql) => findNote(sql, entryId));
}

export function usePhotos(tripId: string): UseQueryResult<PhotoItem[]> {
  return useDatabaseQuery(['photos', tripId], (sql) => listPhotos(sql, tripId));
}
