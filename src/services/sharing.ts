/**
 * No result proves delivery. A promise can resolve before the system screen appears, after it
 * closes, or never, so no control waits for it.
 */
export interface SharingService {
  shareText(text: string): Promise<'opened' | 'failed'>;
  /** Opens the SMS composer prefilled. On iOS, `failed` can also follow the user's attempt to send. */
  composeSms(phoneNumber: string, text: string): Promise<'opened' | 'unavailable' | 'failed'>;
}
