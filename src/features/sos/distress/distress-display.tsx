import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIGNAL_ICONS } from '../../../common/signals/signal-icons';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useNow } from '../../../common/use-now';
import { formatStopwatch } from '../../../domain/time-format';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DARK_COLORS, RADIUS } from '../../../ui/theme';
import { PATTERN_DETAILS } from './pattern-details';
import { PatternMarks } from './pattern-marks';

/** A longer gap shows a countdown, so that the signal does not seem to have stopped. */
const COUNTDOWN_MIN_GAP_MS = 5_000;
const COUNTDOWN_INTERVAL_MS = 1_000;
const INDICATOR_SIZE = 124;

/** It lights only dimly, to preserve night vision and battery. */
function StrobeIndicator({ isRunning }: { isRunning: boolean }): ReactElement {
  const isOn = useSignalState((state) => isRunning && state.distressStep?.isOn === true);
  return (
    <View style={[styles.indicator, isOn && styles.litIndicator]}>
      <Icon icon={SIGNAL_ICONS.strobe} color={isOn ? 'signal' : 'textMuted'} size={52} />
    </View>
  );
}

function Countdown({ endsAtEpochMs }: { endsAtEpochMs: number }): ReactElement {
  const remainingSec = Math.ceil((endsAtEpochMs - useNow(COUNTDOWN_INTERVAL_MS)) / 1000);
  return <>Next signal in {formatStopwatch(remainingSec * 1000)}</>;
}

function RunningStatus(): ReactElement {
  const hasStarted = useSignalState((state) => state.distressStep !== null);
  const gapEndEpochMs = useSignalState(({ distressStep: step }) =>
    step && step.durationMs >= COUNTDOWN_MIN_GAP_MS ? step.endsAtEpochMs : null,
  );
  if (gapEndEpochMs !== null) return <Countdown endsAtEpochMs={gapEndEpochMs} />;
  return <>{hasStarted ? 'Signalling until you stop it' : 'Starting the light…'}</>;
}

interface DistressDisplayProps {
  isRunning: boolean;
  hasIndicator?: boolean;
}

/** The selected pattern on a dark surface, in step with the light and the sound. */
export function DistressDisplay({ isRunning, hasIndicator }: DistressDisplayProps): ReactElement {
  const patternId = useSignalState((state) => state.distress.patternId);
  return (
    <Column gap={14} style={styles.display}>
      {hasIndicator && <StrobeIndicator isRunning={isRunning} />}
      <Column>
        <Text variant="largeTitle" color="signal" isCentered>
          {PATTERN_DETAILS[patternId].name}
        </Text>
        <Text variant="caption" isCentered isTabular>
          {isRunning ? <RunningStatus /> : 'Ready to start'}
        </Text>
      </Column>
      <PatternMarks patternId={patternId} isRunning={isRunning} />
      <Text variant="caption" color="textMuted" isCentered>
        Keeps going while you use this app.{'\n'}Locking the phone stops it.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 8 },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: DARK_COLORS.border,
  },
  litIndicator: { borderColor: DARK_COLORS.signal, backgroundColor: DARK_COLORS.seriousMuted },
});
