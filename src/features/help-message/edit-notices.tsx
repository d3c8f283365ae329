import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import {
  containsCoordinates,
  isContentOutdated,
  isLocationOutdated,
  type MessageEdit,
} from '../../domain/help-message/message-edit';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { HelpDraft } from './use-help-draft';

interface EditNoticeProps {
  draft: HelpDraft;
  edit: MessageEdit;
}

function RebuildNotice(props: { title: string; draft: HelpDraft }): ReactElement {
  return (
    <Banner
      tone="amber"
      icon={Pencil}
      title={props.title}
      message="Rebuilding replaces what you typed."
      isAlert
    >
      <Button
        label="Rebuild message"
        variant="surface"
        isCompact
        onPress={props.draft.discardEdit}
      />
    </Banner>
  );
}

function LocationOffer({ draft, edit }: EditNoticeProps): ReactElement {
  const hasPosition = containsCoordinates(edit.text);
  return (
    <Banner
      tone="green"
      icon={MapPin}
      title={hasPosition ? 'A better position is ready' : 'Your location is ready'}
      message={draft.isInsertionRefused ? 'Shorten your message to make room for it.' : undefined}
      isAlert
    >
      <Button
        label={hasPosition ? 'Update location' : 'Insert location'}
        variant="surface"
        isCompact
        onPress={draft.insertCurrentLocation}
      />
    </Banner>
  );
}

/** Where an edited message differs from the controls above it, with the tap that resolves it. */
export function EditNotices({ draft, edit }: EditNoticeProps): ReactElement {
  const { input } = draft;
  if (edit.text.trim() === '') return <RebuildNotice title="The message is empty" draft={draft} />;
  return (
    <>
      {input.fix && isLocationOutdated(edit, input.fix) && (
        <LocationOffer draft={draft} edit={edit} />
      )}
      {isContentOutdated(edit, input) && (
        <RebuildNotice title="Your edited message lacks the latest details" draft={draft} />
      )}
    </>
  );
}
