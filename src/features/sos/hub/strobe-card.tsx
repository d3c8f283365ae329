import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSignalActions } from '../../../common/signals/use-signal-actions';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useStores } from '../../../common/stores-context';
import { CONTINUOUS_SOS } from '../../../domain/signals/distress-patterns';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { PatternMarks } from '../distress/pattern-marks';
import { DISTRESS_TOOLS } from '../distress/use-distress-tool';
import { InstrumentCard } from '../instrument-card';
import { StartStopButton } from '../start-stop-button';

export function StrobeCard(): ReactElement {
  const { signals } = useStores();
  const { startLight, stopTools } = useSignalActions();
  const isLargeText = useIsLargeText();
  const isRunning = useSignalState((state) => state.light?.tool === 'strobe');
  const patternId = useSignalState((state) => (isRunning ? state.distress.patternId : 'sos'));
  const subtitle = isRunning ? 'Flashing now' : 'Flashes until you stop it';

  function startContinuousSos(): void {
    signals.updateDistress(CONTINUOUS_SOS);
    startLight('strobe');
    router.navigate('/strobe');
  }

  return (
    <InstrumentCard style={styles.card}>
      <Column gap={10} style={!isLargeText && styles.row}>
        <Touchable
          label={`SOS strobe, ${subtitle}`}
          accessibilityHint="Opens the patterns and options"
          onPress={() => router.navigate('/strobe')}
          style={!isLargeText && styles.flexible}
        >
          <Text variant="title">SOS strobe</Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </Touchable>
        <StartStopButton
          isRunning={isRunning}
          onStart={startContinuousSos}
          onStop={() => stopTools(DISTRESS_TOOLS)}
          style={styles.button}
        />
      </Column>
      <PatternMarks patternId={patternId} isRunning={isRunning} />
    </InstrumentCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 16 },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  button: { minWidth: 108 },
});
