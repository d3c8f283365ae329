import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { containsMedicalNotes, isContentOutdated } from '../../domain/help-message/message-edit';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { HelpDraft } from './use-help-draft';

function getRebuildReason({ edit, input }: HelpDraft): string | null {
  if (!edit || edit.text.trim() === '') return null;
  if (input.subject === 'companion' && containsMedicalNotes(edit.text, input.medicalNotes)) {
    return 'Your own medical notes are still in the message';
  }
  return isContentOutdated(edit, input) ? 'Your message lacks the latest details' : null;
}

/** Shown when an edited message disagrees with the options, the profile or the trip. */
export function RebuildNotice({ draft }: { draft: HelpDraft }): ReactElement | null {
  const reason = getRebuildReason(draft);
  if (!reason) return null;
  return (
    <Banner
      tone="amber"
      icon={Pencil}
      title={reason}
      message="Rebuilding replaces what you typed."
      isAlert
    >
      <Button label="Rebuild message" variant="surface" isCompact onPress={draft.discardEdit} />
    </Banner>
  );
}
