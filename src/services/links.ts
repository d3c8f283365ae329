export type Connectivity = 'online' | 'offline' | 'unknown';

export interface LinkService {
  /** Reads the operating system's state without network traffic. Never rejects. */
  getConnectivity(): Promise<Connectivity>;
  /** Opens an `https` URL in the system browser. */
  openUrl(url: string): Promise<'opened' | 'failed'>;
}
