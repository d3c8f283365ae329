import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { InstrumentButton } from '../../../common/signals/instrument';
import { SIGNAL_ICONS } from '../../../common/signals/signal-icons';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useStores } from '../../../common/stores-context';
import { Column } from '../../../ui/layout';
import { SCREEN_MARGIN } from '../../../ui/theme';
import { NightScreen } from '../night-screen';
import { DistressDisplay } from './distress-display';
import { formatRestDuration } from './pattern-details';
import { PatternPicker } from './pattern-picker';
import { StrobeHeader } from './strobe-header';
import { StrobeOption } from './strobe-option';
import { DISTRESS_TOOLS, useDistressTool } from './use-distress-tool';

const INDICATOR_SIZE = 140;
/** In a lower body, the indicator would push the options out of view. */
const INDICATOR_MIN_BODY_HEIGHT = 600;

export function StrobeScreen(): ReactElement {
  const { signals } = useStores();
  const { patternId, isBatterySaving } = useSignalState((state) => state.distress);
  const { isRunning, isPaired, setPaired, start, stop } = useDistressTool('strobe');
  const [bodyHeight, setBodyHeight] = useState(0);

  // A filled button would be the brightest area of the screen for as long as the signal runs.
  const footer = (
    <InstrumentButton
      label={isRunning ? 'Stop' : 'Start'}
      icon={isRunning ? Square : Play}
      isFilled={!isRunning}
      isTall
      onPress={isRunning ? stop : start}
    />
  );

  return (
    <NightScreen tools={isRunning ? DISTRESS_TOOLS : []} footer={footer}>
      <StrobeHeader />
      <ScrollView
        indicatorStyle="white"
        contentContainerStyle={styles.body}
        onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
      >
        <DistressDisplay
          tool="strobe"
          isRunning={isRunning}
          indicatorSize={bodyHeight >= INDICATOR_MIN_BODY_HEIGHT ? INDICATOR_SIZE : 0}
        />
        <PatternPicker />
        <Column gap={8}>
          <StrobeOption
            icon={SIGNAL_ICONS.whistle}
            title="Whistle in step"
            subtitle="Sounds with each flash"
            isOn={isPaired}
            onPress={() => setPaired(!isPaired)}
          />
          <StrobeOption
            icon={BatteryMedium}
            title="Battery saving"
            subtitle={`Rests ${formatRestDuration(patternId)} between bursts`}
            isOn={isBatterySaving}
            onPress={() => signals.updateDistress({ isBatterySaving: !isBatterySaving })}
          />
          <StrobeOption
            icon={Smartphone}
            title="Flash screen"
            subtitle="If no light comes on"
            onPress={() => start('screen')}
          />
        </Column>
      </ScrollView>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
