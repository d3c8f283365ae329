import type { UseQueryResult } from '@tanstack/react-query';

import type { Trip } from '../domain/trips/trip';
import { findActiveTrip } from './trips';
import { useDatabaseQuery } from './use-database-query';

export function useActiveTrip(): UseQueryResult<Trip | null> {
  return useDatabaseQuery(['activeTrip'], findActiveTrip);
}
