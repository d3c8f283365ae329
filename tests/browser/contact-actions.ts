import { expect } from '@playwright/test';

import type { PreviewPage } from './preview-page';

interface ContactEntry {
  name: string;
  phone: string;
  type?: string;
  note?: string;
}

/** Fills and saves the open contact form. */
export async function saveContact(preview: PreviewPage, contact: ContactEntry) {
  await preview.enterText('Name', contact.name);
  await preview.enterText('Phone number', contact.phone);
  await preview.pressControl(contact.type ?? 'Family', 'radio');
  await preview.enterText('Note', contact.note ?? '');
  await preview.pressControl('Save');
  await expect(preview.getControl('Save')).toBeHidden();
}

/** Starts on Contacts. */
export async function addContact(preview: PreviewPage, contact: ContactEntry) {
  await preview.pressControl('Add contact');
  await saveContact(preview, contact);
}

/** Starts on Contacts or Settings. */
export async function chooseRegion(preview: PreviewPage, name: string) {
  await preview.pressControl(/^Country or region/);
  await preview.enterText('Find a country', name);
  await preview.pressControl(new RegExp(`^${name}(,|$)`));
}
