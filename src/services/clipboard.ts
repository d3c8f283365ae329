export interface ClipboardService {
  copyText(text: string): Promise<'copied' | 'failed'>;
}
