import { usePreventRemove } from 'expo-router/react-navigation';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';

import { useDiscardConfirmation } from '../../common/forms/use-discard-confirmation';
import { SheetScreen } from '../../common/screen/sheet-screen';
import { useContacts } from '../../database/contact-hooks';
import { Button } from '../../ui/button';
import { useIsLargeText } from '../../ui/theme';
import { LocationOption } from './location-option';
import { MessageField } from './message-field';
import { OptionControls } from './option-controls';
import { RebuildNotice } from './rebuild-notice';
import { RecipientPicker } from './recipient-picker';
import { SecondaryActions } from './secondary-actions';
import { SendFailureBanner } from './send-failure-banner';
import { useHelpDraft } from './use-help-draft';
import { useSendActions } from './use-send-actions';

/** Waits for neither the database nor a fix: each improves the message when it arrives. */
export function ShareHelpSheet(): ReactElement {
  const draft = useHelpDraft();
  const { failure, shareMessage, textContact, copyMessage } = useSendActions(draft);
  const recipients = useContacts().data ?? [];
  const [isChoosingContact, setIsChoosingContact] = useState(false);
  const isLargeText = useIsLargeText();
  useDiscardConfirmation(draft.edit !== null && !isChoosingContact);
  // In the picker, Close, a swipe and Android's back gesture return to the message.
  usePreventRemove(isChoosingContact, () => setIsChoosingContact(false));

  if (isChoosingContact) {
    return (
      <RecipientPicker
        recipients={recipients}
        onSelect={(contact) => {
          setIsChoosingContact(false);
          void textContact(contact);
        }}
        onCancel={() => setIsChoosingContact(false)}
      />
    );
  }

  const isEmpty = draft.text.trim() === '';
  const secondaryActions = (
    <SecondaryActions
      recipients={recipients}
      isDisabled={isEmpty}
      onTextContact={textContact}
      onChooseContact={() => setIsChoosingContact(true)}
      onCopy={copyMessage}
    />
  );
  const footer = (
    <>
      {failure && <SendFailureBanner failure={failure} />}
      {isEmpty ? (
        <Button label="Restore message" onPress={draft.discardEdit} />
      ) : (
        <Button label="Send" icon={Send} variant="danger" onPress={shareMessage} />
      )}
      {!isLargeText && secondaryActions}
    </>
  );
  return (
    <SheetScreen title="Share help" footer={footer}>
      <OptionControls draft={draft} />
      <LocationOption draft={draft} />
      <RebuildNotice draft={draft} />
      <MessageField draft={draft} />
      {isLargeText && secondaryActions}
    </SheetScreen>
  );
}
