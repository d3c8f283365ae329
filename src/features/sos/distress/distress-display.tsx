import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MutedInstrumentText } from '../../../common/signals/instrument';
import { SIGNAL_ICONS } from '../../../common/signals/signal-icons';
import { PATTERN_NAMES } from '../../../common/signals/signal-text';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useNow } from '../../../common/use-now';
import { formatStopwatch } from '../../../domain/time-format';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DARK_COLORS, RADIUS } from '../../../ui/theme';
import { PatternMarks } from './pattern-marks';
import type { DistressTool } from './use-distress-tool';

/** A longer gap shows a countdown, so that the signal does not seem to have stopped. */
const COUNTDOWN_MIN_GAP_MS = 5_000;
const COUNTDOWN_INTERVAL_MS = 1_000;

interface DistressDisplayProps {
  tool: DistressTool;
  isRunning: boolean;
  /** 0 omits the indicator. */
  indicatorSize: number;
}

/** It lights only dimly, to preserve night vision and battery. */
function PulseIndicator({ tool, isRunning, indicatorSize }: DistressDisplayProps): ReactElement {
  const isOn = useSignalState((state) => isRunning && state.distressStep?.isOn === true);
  const Glyph = SIGNAL_ICONS[tool];
  return (
    <View
      aria-hidden
      style={[
        styles.indicator,
        { width: indicatorSize, height: indicatorSize },
        isOn && styles.litIndicator,
      ]}
    >
      <Glyph
        color={isOn ? DARK_COLORS.signal : DARK_COLORS.textMuted}
        size={indicatorSize * 0.42}
        strokeWidth={1.5}
      />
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

/** The selected pattern on a dark surface, in step with the light and the sound. */
export function DistressDisplay(props: DistressDisplayProps): ReactElement {
  const { isRunning } = props;
  const patternId = useSignalState((state) => state.distress.patternId);
  return (
    <Column gap={16} style={styles.display}>
      {props.indicatorSize > 0 && <PulseIndicator {...props} />}
      <Column>
        <Text variant="largeTitle" color="signal" isCentered>
          {PATTERN_NAMES[patternId]}
        </Text>
        <MutedInstrumentText isCentered isTabular>
          {isRunning ? <RunningStatus /> : 'Ready to start'}
        </MutedInstrumentText>
      </Column>
      <PatternMarks patternId={patternId} isRunning={isRunning} />
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 12 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: DARK_COLORS.border,
  },
  litIndicator: { borderColor: DARK_COLORS.signal, backgroundColor: DARK_COLORS.seriousMuted },
});
