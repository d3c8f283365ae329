import { Platform } from 'react-native';
import GetLocation, { type Location } from 'react-native-get-location';

import type { PositionFix } from '../domain/position';
import type { LocationService, PositionResult } from '../services/location';
import type { PermissionService } from '../services/permissions';
import { getErrorCode } from './utils/error-code';
import { logFailure } from './utils/log-failure';
import { resolveWithin } from './utils/timeout';

// A native request cannot be canceled, so this also limits how long the GPS outlives its screen.
const POSITION_TIMEOUT_MS = 30_000;
const RETRY_DELAY_MS = 1_000;
const TIMEOUT_RESULT: PositionResult = { status: 'timeout' };

function getAltitudeMeters({ altitude, verticalAccuracy = 0 }: Location): number | null {
  // Android reports a missing altitude as 0; iOS marks it with a non-positive vertical accuracy.
  const hasAltitude = Platform.OS === 'android' ? altitude !== 0 : verticalAccuracy > 0;
  return hasAltitude ? altitude : null;
}

function toPositionFix(location: Location): PositionFix {
  return {
    latitude: location.latitude,
    longitude: location.longitude,
    accuracyMeters: location.accuracy > 0 ? location.accuracy : null,
    altitudeMeters: getAltitudeMeters(location),
    measuredAt: Math.round(location.time),
  };
}

/** Resolves to `null` when another attempt may succeed. */
async function attemptRequest(
  enableHighAccuracy: boolean,
  timeoutMs: number,
): Promise<PositionResult | null> {
  try {
    const location = await GetLocation.getCurrentPosition({
      enableHighAccuracy,
      timeout: timeoutMs,
    });
    // iOS marks invalid coordinates with a negative accuracy.
    return location.accuracy < 0 ? null : { status: 'found', fix: toPositionFix(location) };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'UNAUTHORIZED') return { status: 'permissionDenied' };
    if (code === 'UNAVAILABLE' && Platform.OS === 'android') return { status: 'locationOff' };
    // On iOS, UNAVAILABLE with permission is the transient "location unknown" error, and a timer
    // left over from an earlier request can raise TIMEOUT early.
    return null;
  }
}

/** On iOS, the library resolves with the system's cached fix until a newer one exists. */
function isRepeatedFix(result: PositionResult, previousMeasuredAt: number | null): boolean {
  return result.status === 'found' && result.fix.measuredAt === previousMeasuredAt;
}

async function requestPosition(
  permissions: PermissionService,
  previousMeasuredAt: number | null,
): Promise<PositionResult> {
  const deadlineMs = performance.now() + POSITION_TIMEOUT_MS;

  // `getCurrentPosition` prompts for a missing permission; with high accuracy, for the precise one.
  const status = await permissions.getStatus('location');
  if (status !== 'granted' && status !== 'approximate') return { status: 'permissionDenied' };

  while (performance.now() < deadlineMs) {
    // The library treats a timeout of 0 as no timeout.
    const remainingMs = Math.max(1, Math.ceil(deadlineMs - performance.now()));
    const result = await attemptRequest(status === 'granted', remainingMs);
    if (result && !isRepeatedFix(result, previousMeasuredAt)) return result;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
  return TIMEOUT_RESULT;
}

export function createLocationService(permissions: PermissionService): LocationService {
  let pendingResult: Promise<PositionResult> | null = null;
  let previousMeasuredAt: number | null = null;

  async function runSharedRequest(): Promise<PositionResult> {
    try {
      const request = requestPosition(permissions, previousMeasuredAt);
      const result = await resolveWithin(request, POSITION_TIMEOUT_MS, TIMEOUT_RESULT);
      if (result.status === 'found') previousMeasuredAt = result.fix.measuredAt;
      return result;
    } catch (error) {
      logFailure('requestPosition', error);
      return TIMEOUT_RESULT;
    } finally {
      pendingResult = null;
    }
  }

  return {
    getPosition() {
      // A second native request would cancel the first.
      pendingResult ??= runSharedRequest();
      return pendingResult;
    },
  };
}
