import Copy from 'lucide-react-native/icons/copy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Contact } from '../../domain/contact';
import { countCharacters } from '../../domain/text-length';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

/** A longer name would push Copy onto a second row. */
const MAX_BUTTON_NAME_CHARACTERS = 10;

interface SecondaryActionsProps {
  recipients: Contact[];
  isDisabled: boolean;
  onTextContact: (contact: Contact) => void;
  onChooseContact: () => void;
  onCopy: () => void;
}

export function SecondaryActions(props: SecondaryActionsProps): ReactElement {
  const { recipients, isDisabled } = props;
  const onlyRecipient = recipients.length === 1 ? recipients[0] : undefined;
  const isNameShown =
    onlyRecipient && countCharacters(onlyRecipient.name) <= MAX_BUTTON_NAME_CHARACTERS;
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled,
    style: styles.button,
  } as const;
  return (
    <Row gap={10} isWrapping>
      {recipients.length > 0 && (
        <Button
          {...buttonProps}
          label={isNameShown ? `Text ${onlyRecipient.name}` : 'Text a contact'}
          icon={MessageSquare}
          onPress={onlyRecipient ? () => props.onTextContact(onlyRecipient) : props.onChooseContact}
        />
      )}
      <Button {...buttonProps} label="Copy" icon={Copy} onPress={props.onCopy} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
