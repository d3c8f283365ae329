export const CONTACT_TYPES = ['family', 'insurance', 'medical', 'other'] as const;

export type ContactType = (typeof CONTACT_TYPES)[number];

export const MAX_CONTACT_NAME_CHARACTERS = 40;
export const MAX_CONTACT_NOTE_CHARACTERS = 500;

/** Validated and normalized form output. */
export interface ContactInput {
  name: string;
  phone: string;
  type: ContactType;
  note: string | null;
}

export interface Contact extends ContactInput {
  id: string;
  createdAt: number;
  updatedAt: number;
}
