import type { UseQueryResult } from '@tanstack/react-query';

import type { Contact, ContactInput } from '../domain/contact';
import { useServices } from '../services/services-context';
import { deleteContact, insertContact, listContacts, updateContact } from './contacts';
import { useDatabase } from './database-context';
import { useDatabaseQuery } from './use-database-query';

export function useContacts(): UseQueryResult<Contact[]> {
  return useDatabaseQuery(['contacts'], listContacts);
}

interface ContactMutations {
  createContact(input: ContactInput): Promise<void>;
  updateContact(contactId: string, input: ContactInput): Promise<void>;
  deleteContact(contactId: string): Promise<void>;
}

export function useContactMutations(): ContactMutations {
  const database = useDatabase();
  const { ids } = useServices();
  return {
    createContact: (input) =>
      database.write((sql) => insertContact(sql, ids.createUuid(), input, Date.now())),
    updateContact: (contactId, input) =>
      database.write((sql) => updateContact(sql, contactId, input, Date.now())),
    deleteContact: (contactId) => database.write((sql) => deleteContact(sql, contactId)),
  };
}
