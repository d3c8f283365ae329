import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { FormFooter } from '../../common/forms/form-footer';
import { SaveErrorBanner } from '../../common/forms/save-error-banner';
import { useForm } from '../../common/forms/use-form';
import { SheetScreen } from '../../common/screen/sheet-screen';
import { useContactMutations } from '../../database/contact-hooks';
import type { Contact } from '../../domain/contact';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ContactFields } from './contact-fields';
import { contactFormSchema } from './contact-form-schema';

interface DeleteContactButtonProps {
  contact: Contact;
  onDeleted: () => void;
}

function DeleteContactButton({ contact, onDeleted }: DeleteContactButtonProps): ReactElement {
  const { alerts } = useServices();
  const { deleteContact } = useContactMutations();
  const [deleteError, setDeleteError] = useState<unknown>(null);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: `Delete ${contact.name}?`,
      message: 'This contact will be removed from the app.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteContact(contact.id).then(onDeleted, setDeleteError);
  }

  return (
    <>
      <SaveErrorBanner title="The contact was not deleted" error={deleteError} />
      <Button
        label="Delete contact"
        icon={Trash}
        variant="dangerTonal"
        isCompact
        onPress={confirmAndDelete}
      />
    </>
  );
}

interface ContactFormProps {
  title: string;
  /** Absent for a new contact. */
  contact?: Contact;
}

export function ContactForm({ title, contact }: ContactFormProps): ReactElement {
  const { createContact, updateContact } = useContactMutations();
  const form = useForm({
    initialValues: {
      name: contact?.name ?? '',
      phone: contact?.phone ?? '',
      type: contact?.type ?? 'family',
      note: contact?.note ?? '',
    },
    schema: contactFormSchema,
    async save(input) {
      await (contact ? updateContact(contact.id, input) : createContact(input));
      return 'saved';
    },
  });
  const footer = <FormFooter form={form} failureTitle="The contact was not saved" />;
  return (
    <SheetScreen title={title} footer={footer}>
      <ContactFields form={form} />
      {contact && <DeleteContactButton contact={contact} onDeleted={form.close} />}
    </SheetScreen>
  );
}
