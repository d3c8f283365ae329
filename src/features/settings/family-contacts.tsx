import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { DatabaseGate } from '../../common/database-gate';
import { useDial } from '../../common/dialing/use-dial';
import { useContacts } from '../../database/contact-hooks';
import type { Contact } from '../../domain/contact';
import { TouchableCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme';

function FamilyContactCard({ contact }: { contact: Contact }): ReactElement {
  const dial = useDial();
  const isLargeText = useIsLargeText();
  return (
    <TouchableCard
      label={`Call ${contact.name}, ${contact.phone}`}
      onPress={() => dial(contact.phone, contact.name)}
    >
      <Row gap={12}>
        <Column isFlexible>
          <Text variant="large" isStrong>
            {contact.name}
          </Text>
          <Text variant="heading" color="primary">
            {contact.phone}
          </Text>
        </Column>
        {!isLargeText && <IconTile icon={Phone} tone="green" size={48} isRound />}
      </Row>
    </TouchableCard>
  );
}

export function FamilyContacts(): ReactElement {
  const contactsQuery = useContacts();
  return (
    <Column gap={10}>
      <SectionHeader title="Family to call" />
      <DatabaseGate query={contactsQuery} isCompact>
        {(contacts) => (
          <>
            {contacts
              .filter((contact) => contact.type === 'family')
              .map((contact) => (
                <FamilyContactCard key={contact.id} contact={contact} />
              ))}
            <ListGroup>
              <ListRow
                title="Add a family contact"
                leading={<IconTile icon={UserPlus} tone="neutral" />}
                onPress={() => router.navigate('/contacts/new')}
              />
            </ListGroup>
          </>
        )}
      </DatabaseGate>
    </Column>
  );
}
