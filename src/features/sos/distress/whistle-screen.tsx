import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DetailScreen } from '../../../common/screen/detail-screen';
import { ScreenToolsContext } from '../../../common/signals/signal-bar';
import { Banner } from '../../../ui/banner';
import { Text } from '../../../ui/text';
import { InstrumentCard } from '../instrument-card';
import { StartStopButton } from '../start-stop-button';
import { DistressDisplay } from './distress-display';
import { DistressOptions } from './distress-options';
import { PatternPicker } from './pattern-picker';
import { DISTRESS_TOOLS, useDistressTool } from './use-distress-tool';

export function WhistleScreen(): ReactElement {
  const controls = useDistressTool('whistle');
  const { isRunning, start, stop } = controls;

  return (
    <ScreenToolsContext value={isRunning ? DISTRESS_TOOLS : []}>
      <DetailScreen
        footer={<StartStopButton isRunning={isRunning} onStart={start} onStop={stop} />}
      >
        <Text variant="largeTitle" role="heading">
          Whistle
        </Text>
        <InstrumentCard style={styles.instrument}>
          <DistressDisplay isRunning={isRunning} />
        </InstrumentCard>
        <PatternPicker />
        <Banner
          tone="amber"
          icon={Volume2}
          title="Turn the volume right up. A real whistle is louder, so use one if you have it."
        />
        <DistressOptions controls={controls} />
      </DetailScreen>
    </ScreenToolsContext>
  );
}

const styles = StyleSheet.create({
  instrument: { flexGrow: 1, paddingVertical: 6 },
});
