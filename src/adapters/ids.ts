import { randomUUID } from 'expo-crypto';

import type { IdService } from '../services/ids';

export function createIdService(): IdService {
  return { createUuid: randomUUID };
}
