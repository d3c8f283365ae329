import { useRef, type ReactElement } from 'react';

import type { ProfileFormValues } from '../../domain/contacts/profile-form-schema';
import { MAX_DISPLAY_NAME_CHARACTERS, MAX_MEDICAL_NOTES_CHARACTERS } from '../../domain/profile';
import { Text } from '../../ui/text';
import { TextField, type TextFieldHandle } from '../../ui/text-field';

interface ProfileFieldsProps {
  values: ProfileFormValues;
  onChange: (name: keyof ProfileFormValues, text: string) => void;
}

export function ProfileFields({ values, onChange }: ProfileFieldsProps): ReactElement {
  const notesField = useRef<TextFieldHandle>(null);
  return (
    <>
      <Text color="textMuted">Used in your help message and on your medical card.</Text>
      <TextField
        label="Your name"
        value={values.displayName}
        maxCharacters={MAX_DISPLAY_NAME_CHARACTERS}
        onChangeText={(text) => onChange('displayName', text)}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => notesField.current?.focus()}
      />
      <TextField
        ref={notesField}
        label="Medical notes"
        placeholder="Allergies, conditions, medicines. Put the most important first."
        value={values.medicalNotes}
        maxCharacters={MAX_MEDICAL_NOTES_CHARACTERS}
        onChangeText={(text) => onChange('medicalNotes', text)}
        autoComplete="off"
        multiline
      />
    </>
  );
}
