export type SpeechResult = 'finished' | 'stopped' | 'failed';

export interface SpeechService {
  /** Replaces any current speech. Resolves to `failed` on an error or a start timeout. */
  speakText(text: string): Promise<SpeechResult>;
  stopSpeaking(): void;
}
