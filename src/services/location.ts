import type { PositionFix } from '../domain/position';

export type PositionResult =
  | { status: 'found'; fix: PositionFix }
  | { status: 'permissionDenied' }
  | { status: 'locationOff' }
  | { status: 'timeout' };

export interface LocationService {
  /** Never prompts and never rejects. Concurrent calls share one request. */
  getPosition(): Promise<PositionResult>;
}
