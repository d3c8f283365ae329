import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { useDial } from '../../common/dialing/use-dial';
import type { Contact } from '../../domain/contact';
import { IconButton } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { CONTACT_TYPE_STYLES } from './contact-types';

/** Keeps an international number on one line of a 320-point screen. */
const DETAIL_MAX_FONT_SCALE = 1.6;

function Detail({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={3}
      maxFontSizeMultiplier={DETAIL_MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

export function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const dial = useDial();
  const { label, icon, tone } = CONTACT_TYPE_STYLES[contact.type];
  return (
    <ListRow
      title={contact.name}
      label={[`Call ${contact.name}`, label, contact.phone, contact.note]
        .filter(Boolean)
        .join(', ')}
      leading={<IconTile icon={icon} tone={tone} />}
      action={
        <IconButton
          icon={Pencil}
          label={`Edit ${contact.name}`}
          onPress={() => router.navigate(`/contacts/${contact.id}`)}
        />
      }
      onPress={() => dial(contact.phone, contact.name)}
    >
      <Detail text={`${label} · ${contact.phone}`} />
      {contact.note ? <Detail text={contact.note} /> : null}
    </ListRow>
  );
}
