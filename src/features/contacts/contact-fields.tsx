import { useRef, type ReactElement } from 'react';
import type * as v from 'valibot';

import type { Form } from '../../common/forms/use-form';
import {
  CONTACT_TYPES,
  MAX_CONTACT_NAME_CHARACTERS,
  MAX_CONTACT_NOTE_CHARACTERS,
} from '../../domain/contact';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { Field } from '../../ui/field';
import { TextField, type TextFieldHandle } from '../../ui/text-field';
import { MAX_PHONE_INPUT_CHARACTERS, type contactFormSchema } from './contact-form-schema';
import { CONTACT_TYPE_STYLES } from './contact-types';

interface ContactFieldsProps {
  form: Form<v.InferInput<typeof contactFormSchema>>;
}

/** Autofill is off because it offers the phone owner's own name and number. */
export function ContactFields({ form }: ContactFieldsProps): ReactElement {
  const { values, errors, setValue } = form;
  const phoneField = useRef<TextFieldHandle>(null);
  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        maxCharacters={MAX_CONTACT_NAME_CHARACTERS}
        onChangeText={(text) => setValue('name', text)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneField.current?.focus()}
      />
      <TextField
        ref={phoneField}
        label="Phone number"
        hint="Add + and the country code to call from abroad."
        value={values.phone}
        error={errors.phone}
        maxCharacters={MAX_PHONE_INPUT_CHARACTERS}
        onChangeText={(text) => setValue('phone', text)}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Field label="Type">
        <ChipGroup role="radiogroup" label="Type">
          {CONTACT_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={CONTACT_TYPE_STYLES[type].label}
              isSelected={type === values.type}
              onPress={() => setValue('type', type)}
            />
          ))}
        </ChipGroup>
      </Field>
      <TextField
        label="Note"
        note="Optional"
        placeholder="Policy number, extension, language"
        value={values.note}
        error={errors.note}
        maxCharacters={MAX_CONTACT_NOTE_CHARACTERS}
        onChangeText={(text) => setValue('note', text)}
        autoComplete="off"
        multiline
      />
    </>
  );
}
