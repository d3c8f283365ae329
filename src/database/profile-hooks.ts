import type { UseQueryResult } from '@tanstack/react-query';

import type { Profile, ProfileInput } from '../domain/profile';
import { useDatabase } from './database-context';
import { getProfile, updateProfile } from './profile';
import { useDatabaseQuery } from './use-database-query';

export function useProfile(): UseQueryResult<Profile> {
  return useDatabaseQuery(['profile'], getProfile);
}

export function useUpdateProfile(): (input: ProfileInput) => Promise<void> {
  const database = useDatabase();
  return (input) => database.write((sql) => updateProfile(sql, input));
}
