import { useState, type ReactElement } from 'react';

import { MAX_MESSAGE_CHARACTERS } from '../../domain/help-message/help-message';
import { TextField } from '../../ui/text-field';
import type { HelpDraft } from './use-help-draft';

const MIN_FIELD_HEIGHT = 112;

/** Grows with its text, so that the user sees everything that they send. */
export function MessageField({ draft }: { draft: HelpDraft }): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <TextField
      label="Message"
      note={draft.edit ? 'Edited' : 'Tap to edit'}
      hint="After sending, check that it went through."
      value={draft.text}
      onChangeText={draft.editText}
      maxCharacters={MAX_MESSAGE_CHARACTERS}
      multiline
      scrollEnabled={false}
      autoComplete="off"
      onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
      style={{ minHeight: Math.max(MIN_FIELD_HEIGHT, contentHeight) }}
    />
  );
}
