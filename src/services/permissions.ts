export type PermissionName = 'camera' | 'microphone' | 'location';

/**
 * `approximate` applies to `location` only. `requestable`: a request may show the system dialog;
 * Android reveals `blocked` only in the result of a request.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'requestable' | 'blocked';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system dialog when it can. Any result but `granted` or `approximate` is a denial. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
}
