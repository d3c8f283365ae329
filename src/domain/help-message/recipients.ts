import type { Contact } from '../contact';

/** Family first; otherwise the order of `contacts`. */
export function sortRecipients(contacts: readonly Contact[]): Contact[] {
  return [
    ...contacts.filter(({ type }) => type === 'family'),
    ...contacts.filter(({ type }) => type !== 'family'),
  ];
}
