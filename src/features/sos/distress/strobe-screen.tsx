import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../../ui/theme';
import { NightScreen } from '../night-screen';
import { StartStopButton } from '../start-stop-button';
import { DistressDisplay } from './distress-display';
import { DistressOptions } from './distress-options';
import { PatternPicker } from './pattern-picker';
import { StrobeHeader } from './strobe-header';
import { DISTRESS_TOOLS, useDistressTool } from './use-distress-tool';

/** In a shorter body, the indicator would push the options out of view. */
const INDICATOR_MIN_BODY_HEIGHT = 620;

export function StrobeScreen(): ReactElement {
  const controls = useDistressTool('strobe');
  const { isRunning } = controls;
  const [bodyHeight, setBodyHeight] = useState(0);

  // An amber Stop would be the brightest area of the screen for as long as the signal runs.
  const footer = (
    <StartStopButton
      isRunning={isRunning}
      stopVariant="secondary"
      onStart={controls.start}
      onStop={controls.stop}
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
          isRunning={isRunning}
          hasIndicator={bodyHeight >= INDICATOR_MIN_BODY_HEIGHT}
        />
        <PatternPicker />
        <DistressOptions controls={controls} />
      </ScrollView>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
