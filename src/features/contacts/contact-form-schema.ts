import * as v from 'valibot';

import { isEmergencyNumberList } from '../../content/emergency-numbers';
import {
  CONTACT_TYPES,
  MAX_CONTACT_NAME_CHARACTERS,
  MAX_CONTACT_NOTE_CHARACTERS,
} from '../../domain/contact';
import { createOptionalTextSchema } from '../../domain/contacts/optional-text-schema';
import {
  MAX_PHONE_CHARACTERS,
  MIN_PHONE_DIGITS,
  parsePhoneNumber,
  splitAtSpaces,
  type PhoneNumberFault,
} from '../../domain/contacts/phone-number';

/** Well above a stored number, so that a paste with extra text gets a message about that text. */
export const MAX_PHONE_INPUT_CHARACTERS = 100;

const PHONE_FAULT_MESSAGES: Record<PhoneNumberFault, string> = {
  empty: 'Enter a phone number.',
  serviceCode: 'Phones do not dial * or # from an app. Put that part in the note.',
  extension: 'This number has an extension. Move the extension to the note.',
  multipleNumbers: 'This looks like two phone numbers. Keep one, and add the other separately.',
  letters: 'Enter the phone number in digits, without letters.',
  slash: 'A slash can mean two numbers. Enter one phone number, without the slash.',
  symbols: 'A phone number can have only digits, +, spaces and dashes.',
  misplacedPlus: 'A phone number can have one +, at the start.',
  ambiguousZero: 'The 0 in brackets may not be dialled from abroad. Enter only the digits to dial.',
  tooShort: `A phone number needs at least ${MIN_PHONE_DIGITS} digits.`,
  tooLong: `A phone number can have at most ${MAX_PHONE_CHARACTERS} characters.`,
};

const phoneSchema = v.pipe(
  v.string(),
  v.check(
    (input) => !isEmergencyNumberList(splitAtSpaces(input)),
    'These look like separate emergency numbers. Keep one, or remove the spaces if it is one number.',
  ),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = parsePhoneNumber(dataset.value);
    if (result.status === 'valid') return result.phoneNumber;
    addIssue({ message: PHONE_FAULT_MESSAGES[result.fault] });
    return NEVER;
  }),
);

export const contactFormSchema = v.object({
  name: v.pipe(createOptionalTextSchema(MAX_CONTACT_NAME_CHARACTERS), v.string('Enter a name.')),
  phone: phoneSchema,
  type: v.picklist(CONTACT_TYPES),
  note: createOptionalTextSchema(MAX_CONTACT_NOTE_CHARACTERS),
});
