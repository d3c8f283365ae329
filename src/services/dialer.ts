/** `unconfirmed`: iOS rejects alike when the user cancels its prompt and when the call fails. */
export type DialResult = 'opened' | 'unconfirmed' | 'unavailable';

export interface DialerService {
  /** Opens the system dialer with `phoneNumber` prefilled. Never places the call. */
  openDialer(phoneNumber: string): Promise<DialResult>;
}
