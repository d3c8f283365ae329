import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';

import { SIGNAL_ICONS } from '../../../common/signals/signal-icons';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useStores } from '../../../common/stores-context';
import { IconTile } from '../../../ui/icon';
import { ListGroup } from '../../../ui/list';
import { SwitchRow } from '../../../ui/switch-row';
import { FlashScreenRow } from '../flash-screen-row';
import { formatRestDuration } from './pattern-details';
import type { DistressControls } from './use-distress-tool';

const PAIRED_TOOL_ROWS = {
  whistle: { title: 'Whistle in step', subtitle: 'With each flash', tone: 'red' },
  strobe: { title: 'Light in step', subtitle: 'With each blast', tone: 'amber' },
} as const;

/** The options that the strobe screen and the whistle screen share. */
export function DistressOptions({ controls }: { controls: DistressControls }): ReactElement {
  const { signals } = useStores();
  const { patternId, isBatterySaving } = useSignalState((state) => state.distress);
  const { title, subtitle, tone } = PAIRED_TOOL_ROWS[controls.pairedTool];
  return (
    <ListGroup>
      <SwitchRow
        title="Battery saving"
        subtitle={`Rests ${formatRestDuration(patternId)} between bursts`}
        leading={<IconTile icon={BatteryMedium} tone="green" />}
        isOn={isBatterySaving}
        onChange={(isOn) => signals.updateDistress({ isBatterySaving: isOn })}
      />
      <SwitchRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={SIGNAL_ICONS[controls.pairedTool]} tone={tone} />}
        isOn={controls.isPaired}
        onChange={controls.setPaired}
      />
      <FlashScreenRow onPress={controls.startScreenFlash} />
    </ListGroup>
  );
}
