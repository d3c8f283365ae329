import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { formatFixQuality, isFixStale } from '../../domain/fix-quality';
import { containsCoordinates } from '../../domain/help-message/message-edit';
import { Card } from '../../ui/card';
import { IconTile, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { SwitchRow } from '../../ui/switch-row';
import type { Tone } from '../../ui/theme';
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
    title: location.isApproximate ? 'Approximate location added' : 'Location added',
    message: formatFixQuality(addedFix, now),
  };
}

/** The tap that requests the permission, and then the switch that removes the position. */
export function LocationOption({ draft }: { draft: HelpDraft }): ReactElement {
  const { status, notice, runAction } = draft.location;
  if (status === 'requestable' || status === 'blocked') {
    const isBlocked = status === 'blocked';
    return (
      <Card isFlush>
        <ListRow
          title="Add my location"
          subtitle={isBlocked ? 'Access is off. Allow it in Settings' : 'GPS works without signal'}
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
    </Card>
  );
}
