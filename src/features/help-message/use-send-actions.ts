import { useState } from 'react';

import { useCopyText } from '../../common/use-copy-text';
import type { Contact } from '../../domain/contact';
import { containsCoordinates } from '../../domain/help-message/message-edit';
import { useServices } from '../../services/services-context';
import type { HelpDraft } from './use-help-draft';

export type SendFailure = 'shareFailed' | 'smsFailed' | 'smsUnavailable';

interface SendActions {
  failure: SendFailure | null;
  shareMessage(): Promise<void>;
  textContact(contact: Contact): Promise<void>;
  copyMessage(): Promise<void>;
}

/** Hands the message to the system. No result proves delivery, so only failures are state. */
export function useSendActions(draft: HelpDraft): SendActions {
  const { alerts, haptics, sharing } = useServices();
  const copyText = useCopyText();
  const [failure, setFailure] = useState<SendFailure | null>(null);

  /** Resolves to `null` when the user cancels. */
  async function prepareText(): Promise<string | null> {
    setFailure(null);
    const text = draft.getOutgoingText();
    // The switch cannot remove coordinates that the user has typed or reworded.
    if (draft.isLocationOn || !draft.edit || !containsCoordinates(text)) return text;
    const isConfirmed = await alerts.confirm({
      title: 'Your message still has a position',
      message: 'Location is switched off, but the text you edited contains coordinates.',
      confirmLabel: 'Continue',
      cancelLabel: 'Keep editing',
    });
    return isConfirmed ? text : null;
  }

  return {
    failure,
    async shareMessage() {
      const text = await prepareText();
      if (text === null) return;
      haptics.playEffect('impact');
      if ((await sharing.shareText(text)) === 'failed') setFailure('shareFailed');
    },
    async textContact({ phone }) {
      const text = await prepareText();
      if (text === null) return;
      haptics.playEffect('impact');
      const result = await sharing.composeSms(phone, text);
      if (result !== 'opened') setFailure(result === 'failed' ? 'smsFailed' : 'smsUnavailable');
    },
    async copyMessage() {
      const text = await prepareText();
      if (text !== null) await copyText(text);
    },
  };
}
