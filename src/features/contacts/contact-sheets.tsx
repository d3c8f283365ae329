import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DatabaseFallback } from '../../common/database-gate';
import { NotFoundScreen } from '../../common/screen/not-found-screen';
import { SheetScreen } from '../../common/screen/sheet-screen';
import { useContacts } from '../../database/contact-hooks';
import type { Contact } from '../../domain/contact';
import { ContactForm } from './contact-form';

const NEW_CONTACT_TITLE = 'New contact';
const EDIT_CONTACT_TITLE = 'Edit contact';

export function NewContactSheet(): ReactElement {
  const contactsQuery = useContacts();
  if (contactsQuery.data) return <ContactForm title={NEW_CONTACT_TITLE} />;
  return (
    <SheetScreen title={NEW_CONTACT_TITLE}>
      <DatabaseFallback query={contactsQuery} />
    </SheetScreen>
  );
}

/** Keeps the first `contact`, so that a deleted one stays on screen while the sheet closes. */
function ExistingContactForm(props: { contact: Contact | undefined }): ReactElement {
  const [contact] = useState(props.contact);
  if (!contact) return <NotFoundScreen />;
  return <ContactForm title={EDIT_CONTACT_TITLE} contact={contact} />;
}

export function EditContactSheet(): ReactElement {
  const { contactId } = useLocalSearchParams<{ contactId: string }>();
  const contactsQuery = useContacts();
  if (contactsQuery.data) {
    const contact = contactsQuery.data.find(({ id }) => id === contactId);
    return <ExistingContactForm key={contactId} contact={contact} />;
  }
  return (
    <SheetScreen title={EDIT_CONTACT_TITLE}>
      <DatabaseFallback query={contactsQuery} />
    </SheetScreen>
  );
}
