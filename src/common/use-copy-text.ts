import { useServices } from '../services/services-context';

/** Returns a function that copies text to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { clipboard, haptics, toasts } = useServices();
  return async function copyText(text) {
    const isCopied = (await clipboard.copyText(text)) === 'copied';
    if (isCopied) haptics.playEffect('success');
    toasts.showToast(isCopied ? 'Copied' : 'Could not copy');
  };
}
