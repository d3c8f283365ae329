import type { ComponentType } from 'react';

export interface TorchService {
  /** Mounted once outside the navigator, so that the torch outlives a screen. */
  TorchHost: ComponentType;
  /**
   * Starts the camera session, or joins the current one. The caller obtains the camera permission
   * first. `unavailable` follows a mount error, a ready timeout or `closeSession`. A missing flash
   * unit is undetectable and gives `ready`.
   */
  openSession(): Promise<'ready' | 'unavailable'>;
  /** Has no effect unless the session is ready. */
  setLit(isLit: boolean): void;
  /** Turns the torch off and releases the camera. */
  closeSession(): void;
}
