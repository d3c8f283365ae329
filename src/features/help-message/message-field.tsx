import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_MESSAGE_CHARACTERS } from '../../domain/help-message/help-message';
import { TextField } from '../../ui/text-field';
import type { HelpDraft } from './use-help-draft';

/** Grows with its text, so that the user sees everything that they send. */
export function MessageField({ draft }: { draft: HelpDraft }): ReactElement {
  return (
    <TextField
      label="Message"
      note={draft.edit ? 'Edited' : 'Tap to edit'}
      hint="After sending, check that it went through."
      placeholder="Say what happened and where you are."
      value={draft.text}
      onChangeText={draft.editText}
      maxCharacters={MAX_MESSAGE_CHARACTERS}
      multiline
      scrollEnabled={false}
      autoComplete="off"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Ten lines: a typical message with a position and notes fits, so a late fix moves nothing.
  input: { minHeight: 276 },
});
