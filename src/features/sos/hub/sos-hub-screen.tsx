import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { HandoverRow } from '../../../common/care/handover-row';
import { EmergencyCallButton } from '../../../common/dialing/emergency-call-button';
import { TabScreen } from '../../../common/screen/tab-screen';
import { ScreenToolsContext } from '../../../common/signals/signal-bar';
import { SIGNAL_ICONS } from '../../../common/signals/signal-icons';
import { selectRunningTools, type SignalTool } from '../../../common/signals/signal-state';
import { useSignalActions } from '../../../common/signals/use-signal-actions';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { IconTile } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListGroup, ListRow } from '../../../ui/list';
import { DISTRESS_TOOLS } from '../distress/use-distress-tool';
import { LocationCard } from '../location/location-card';
import { StrobeCard } from './strobe-card';
import { ToolGrid } from './tool-grid';

const FLASHLIGHT_TOOLS: SignalTool[] = ['flashlight'];

function Tools({ runningTools }: { runningTools: SignalTool[] }): ReactElement {
  const { startLight, stopTools } = useSignalActions();
  const isFlashlightOn = runningTools.includes('flashlight');
  return (
    <ToolGrid
      tools={[
        {
          icon: SIGNAL_ICONS.flashlight,
          tone: 'amber',
          title: 'Flashlight',
          subtitle: isFlashlightOn ? 'On' : 'Off',
          isOn: isFlashlightOn,
          onPress: () => (isFlashlightOn ? stopTools(FLASHLIGHT_TOOLS) : startLight('flashlight')),
        },
        {
          icon: Compass,
          tone: 'green',
          title: 'Compass',
          subtitle: 'Find direction',
          onPress: () => router.navigate('/sos/compass'),
        },
        {
          icon: SIGNAL_ICONS.morse,
          tone: 'blue',
          title: 'Morse',
          subtitle: runningTools.includes('morse') ? 'Sending' : 'Flash a message',
          onPress: () => router.navigate('/sos/morse'),
        },
        {
          icon: SIGNAL_ICONS.whistle,
          tone: 'red',
          title: 'Whistle',
          subtitle: runningTools.includes('whistle') ? 'Sounding' : 'Sound an alarm',
          onPress: () => router.navigate('/sos/whistle'),
        },
      ]}
    />
  );
}

function HubRows(): ReactElement {
  const { startLight } = useSignalActions();
  return (
    <ListGroup>
      <ListRow
        title="White screen"
        subtitle="If the flashlight stays dark"
        leading={<IconTile icon={Smartphone} tone="amber" />}
        onPress={() => startLight('flashlight', 'screen')}
      />
      <ListRow
        title="Medical card"
        subtitle="Your notes and family contacts"
        leading={<IconTile icon={HeartPulse} tone="red" />}
        onPress={() => router.navigate('/medical-card')}
      />
      <HandoverRow />
    </ListGroup>
  );
}

export function SosHubScreen(): ReactElement {
  const runningTools = useSignalState(selectRunningTools);
  return (
    <ScreenToolsContext value={runningTools.includes('strobe') ? DISTRESS_TOOLS : FLASHLIGHT_TOOLS}>
      <TabScreen title="SOS">
        <Column gap={10}>
          <StrobeCard />
          <Tools runningTools={runningTools} />
          <LocationCard />
          <EmergencyCallButton />
          <HubRows />
        </Column>
      </TabScreen>
    </ScreenToolsContext>
  );
}
