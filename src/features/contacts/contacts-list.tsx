import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { DatabaseGate } from '../../common/database-gate';
import { SCREEN_CONTENT_STYLE } from '../../common/screen/screen-frame';
import { useContacts } from '../../database/contact-hooks';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListCell, ListGroup, ListRow } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { TARGET_SIZE } from '../../ui/theme';
import { ContactRow } from './contact-row';
import { OfficialNumbersSection } from './official-numbers-section';
import { WhatToSayCard } from './what-to-say-card';

function openNewContact(): void {
  router.navigate('/contacts/new');
}

function EmptyContacts(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title="Add family, insurer or guide numbers"
        subtitle="Then one tap calls them"
        leading={<IconTile icon={UserPlus} tone="green" />}
        onPress={openNewContact}
      />
    </ListGroup>
  );
}

interface ContactsListProps {
  /** For a screen whose header has none. */
  title?: string;
  isCallScriptExpanded?: boolean;
}

/** Only the user's own contacts wait for the database. */
export function ContactsList({
  title,
  isCallScriptExpanded = false,
}: ContactsListProps): ReactElement {
  const contactsQuery = useContacts();
  const contacts = contactsQuery.data;
  const addButton = contacts && (
    <Button
      label="Add"
      accessibilityLabel="Add contact"
      icon={Plus}
      variant="plain"
      isCompact
      onPress={openNewContact}
    />
  );
  return (
    <FlatList
      data={contacts}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={
        <Column gap={10} style={styles.header}>
          {title ? (
            <Text variant="largeTitle" role="heading">
              {title}
            </Text>
          ) : null}
          <OfficialNumbersSection />
          <WhatToSayCard isInitiallyExpanded={isCallScriptExpanded} />
          <Column style={styles.contactsHeading}>
            <SectionHeader title="My contacts" action={addButton} />
          </Column>
        </Column>
      }
      ListEmptyComponent={
        <DatabaseGate query={contactsQuery} isCompact>
          {() => <EmptyContacts />}
        </DatabaseGate>
      }
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={item === contacts?.at(-1)}>
          <ContactRow contact={item} />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  contactsHeading: { minHeight: TARGET_SIZE.minimum, justifyContent: 'center' },
});
