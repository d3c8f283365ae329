import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatFixQuality, isFixStale } from '../../domain/fix-quality';
import { containsCoordinates, isLocationOutdated } from '../../domain/help-message/message-edit';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field';
import { IconTile, type IconComponent } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { SwitchRow } from '../../ui/switch-row';
import type { Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import type { HelpDraft } from './use-help-draft';

interface SwitchContent {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

function getSwitchContent({ location, isLocationOn, edit }: HelpDraft): SwitchContent {
  const { fix, now, notice, status } = location;
  if (!isLocationOn) {
    const message = 'Switch on to say where you are';
    return { icon: LocateOff, tone: 'neutral', title: 'Location not added', message };
  }
  if (!fix) {
    return status === 'locationOff' ? notice : { ...notice, message: 'You can send without it' };
  }
  if (edit && !containsCoordinates(edit.text)) {
    const message = 'Not in your message yet';
    return { icon: LocateFixed, tone: 'amber', title: 'Location found', message };
  }
  // An edited message holds the fix that was put into it, which may not be the latest.
  const addedFix = edit?.source.fix ?? fix;
  return {
    icon: LocateFixed,
    tone: location.isApproximate || isFixStale(addedFix, now) ? 'amber' : 'green',
    title: location.isApproximate ? 'Rough location added' : 'Location added',
    message: formatFixQuality(addedFix, now),
  };
}

/** A fix enters an edited message only through this button. */
function LocationOffer({ draft }: { draft: HelpDraft }): ReactElement {
  useAnnouncement('A new position is ready to add');
  return (
    <Column gap={8} style={styles.offer}>
      <Button
        label={containsCoordinates(draft.text) ? 'Update location' : 'Insert location'}
        isCompact
        onPress={draft.insertCurrentLocation}
      />
      {draft.isInsertionRefused && <FieldError message="Shorten your message to make room." />}
    </Column>
  );
}

/** The tap that requests the permission, and then the switch that removes the position. */
export function LocationOption({ draft }: { draft: HelpDraft }): ReactElement {
  const { status, notice, isApproximate, runAction } = draft.location;
  if (status === 'requestable' || status === 'blocked') {
    const isBlocked = status === 'blocked';
    return (
      <Card isFlush>
        <ListRow
          title="Add my location"
          subtitle={
            isBlocked ? 'Location is off. Switch it on in Settings' : 'GPS works without signal'
          }
          leading={<IconTile icon={notice.icon} tone={notice.tone} />}
          trailingIcon={isBlocked ? undefined : Plus}
          onPress={() => {
            draft.switchLocation(true);
            runAction();
          }}
        />
      </Card>
    );
  }

  const { edit, input } = draft;
  const { icon, tone, title, message } = getSwitchContent(draft);
  return (
    <Card isFlush>
      <SwitchRow
        title={title}
        subtitle={message}
        leading={<IconTile icon={icon} tone={tone} />}
        isOn={draft.isLocationOn}
        onChange={draft.switchLocation}
      />
      {draft.isLocationOn && isApproximate && (
        <Column style={styles.offer}>
          <Button label="Use precise location" variant="tonal" isCompact onPress={runAction} />
        </Column>
      )}
      {edit && input.fix && isLocationOutdated(edit, input.fix) && <LocationOffer draft={draft} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: 12, paddingBottom: 12 },
});
