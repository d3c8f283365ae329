import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { SCREEN_CONTENT_STYLE } from '../../common/screen/screen-frame';
import { SheetScreen } from '../../common/screen/sheet-screen';
import type { Contact } from '../../domain/contact';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { ListCell, ListRow } from '../../ui/list';

interface RecipientPickerProps {
  recipients: Contact[];
  onSelect: (contact: Contact) => void;
  onCancel: () => void;
}

/** Replaces the sheet's content rather than opening a route, so that the draft stays in place. */
export function RecipientPicker(props: RecipientPickerProps): ReactElement {
  const { recipients, onSelect, onCancel } = props;
  return (
    <SheetScreen
      title="Text a contact"
      isScrollable={false}
      footer={<Button label="Back to message" variant="secondary" onPress={onCancel} />}
    >
      <FlatList
        data={recipients}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: contact, index }) => (
          <ListCell isFirst={index === 0} isLast={index === recipients.length - 1}>
            <ListRow
              title={contact.name}
              subtitle={contact.phone}
              label={`Text ${contact.name}, ${contact.phone}`}
              leading={<IconTile icon={MessageSquare} tone="green" />}
              onPress={() => onSelect(contact)}
            />
          </ListCell>
        )}
      />
    </SheetScreen>
  );
}
