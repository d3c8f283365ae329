import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DetailScreen } from '../../../common/screen/detail-screen';
import { ScreenToolsContext } from '../../../common/signals/signal-bar';
import { SIGNAL_ICONS } from '../../../common/signals/signal-icons';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useStores } from '../../../common/stores-context';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { ListGroup } from '../../../ui/list';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';
import { StartStopButton } from '../start-stop-button';
import { DistressDisplay } from './distress-display';
import { formatRestDuration } from './pattern-details';
import { PatternPicker } from './pattern-picker';
import { DISTRESS_TOOLS, useDistressTool } from './use-distress-tool';

export function WhistleScreen(): ReactElement {
  const { signals } = useStores();
  const { patternId, isBatterySaving } = useSignalState((state) => state.distress);
  const { isRunning, isPaired, setPaired, start, stop } = useDistressTool('whistle');

  return (
    <ScreenToolsContext value={isRunning ? DISTRESS_TOOLS : []}>
      <DetailScreen
        footer={<StartStopButton isRunning={isRunning} onStart={start} onStop={stop} />}
      >
        <Text variant="largeTitle" role="heading">
          Whistle
        </Text>
        <Card background="instrument" style={styles.instrument}>
          <DistressDisplay tool="whistle" isRunning={isRunning} indicatorSize={0} />
          <PatternPicker />
        </Card>
        <Banner
          tone="amber"
          icon={Volume2}
          title="Turn the volume right up. A real whistle is louder, so use one if you have it."
        />
        <ListGroup>
          <SwitchRow
            title="Light in step"
            subtitle="Flashes with each blast"
            leading={<IconTile icon={SIGNAL_ICONS.strobe} tone="amber" />}
            isOn={isPaired}
            onChange={setPaired}
          />
          <SwitchRow
            title="Battery saving"
            subtitle={`Rests ${formatRestDuration(patternId)} between bursts`}
            leading={<IconTile icon={BatteryMedium} tone="green" />}
            isOn={isBatterySaving}
            onChange={(isOn) => signals.updateDistress({ isBatterySaving: isOn })}
          />
        </ListGroup>
      </DetailScreen>
    </ScreenToolsContext>
  );
}

const styles = StyleSheet.create({
  instrument: { flexGrow: 1, paddingTop: 4, paddingBottom: 8 },
});
