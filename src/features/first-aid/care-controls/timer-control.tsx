import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { RunningTimer } from '../../../common/care/running-timers';
import { TimerReading } from '../../../common/care/stopwatch';
import { useStores } from '../../../common/stores-context';
import type { FirstAidStep } from '../../../content/schemas';
import { useServices } from '../../../services/services-context';
import { Button, IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useEventTime } from '../use-event-time';
import { StartCard } from './start-card';

interface RunningTimerCardProps {
  timer: RunningTimer;
  onRestart: () => void;
}

function RunningTimerCard({ timer, onRestart }: RunningTimerCardProps): ReactElement {
  const { haptics } = useServices();
  const { timers } = useStores().care;
  const { definition, dueAt, isDue } = timer;
  const { time } = useEventTime(dueAt ?? timer.startedAt);
  const isUnsaved = useStore(timers.storage, (state) => state.hasFailed) && timer.eventId === null;
  const alertMessage = isDue ? definition.alert?.message : undefined;
  useAnnouncement(alertMessage);
  const color = isDue ? 'onSignal' : 'onInstrument';
  const buttonVariant = isDue ? 'surface' : 'signal';

  function stopTimer(): void {
    timers.stopTimer(timer);
    haptics.playEffect('impact');
  }

  return (
    <Card background={isDue ? 'signal' : 'instrument'} style={styles.card}>
      <Row isSpread>
        <Column style={styles.labels}>
          <Text variant="caption" color={color} isStrong>
            {definition.label}
          </Text>
          <Text variant={isDue ? 'title' : 'largeTitle'} color={color} isTabular>
            <TimerReading timer={timer} />
          </Text>
          {dueAt !== null && <Text variant="caption" color={color}>{`Due at ${time}`}</Text>}
        </Column>
        {/* Restart is where Start was, so that a double tap on Start does not stop the timer. */}
        <Row>
          {dueAt === null ? (
            <Text color={color}>{`Since ${time}`}</Text>
          ) : (
            <Button
              label="Stop"
              accessibilityLabel={`Stop timer: ${definition.label}`}
              isCompact
              variant={buttonVariant}
              onPress={stopTimer}
            />
          )}
          {timer.eventId === null && (
            <IconButton
              label={`Restart timer: ${definition.label}`}
              icon={RotateCcw}
              variant="surface"
              onPress={onRestart}
            />
          )}
        </Row>
      </Row>
      {alertMessage ? (
        <Text color={color} isStrong>
          {alertMessage}
        </Text>
      ) : null}
      {isUnsaved && (
        <Text variant="caption" color={color}>
          Not saved. Keep the app open.
        </Text>
      )}
    </Card>
  );
}

interface TimerControlProps {
  guideId: string;
  step: FirstAidStep;
}

/** The timer of a step with a care event appears once that event is recorded. */
export function TimerControl({ guideId, step }: TimerControlProps): ReactElement | null {
  const { haptics } = useServices();
  const { timers } = useStores().care;
  const definition = step.timer;
  const timer = useStore(timers.state, ({ runningTimers }) =>
    runningTimers.find(
      (candidate) => candidate.definition.id === definition?.id && !candidate.isFromEarlierIncident,
    ),
  );
  if (!definition) return null;

  const startTimer = (): void => {
    timers.startTimer(definition.id, guideId);
    haptics.playEffect('impact');
  };

  if (timer) return <RunningTimerCard timer={timer} onRestart={startTimer} />;
  if (step.careEvent) return null;
  return (
    <StartCard
      title={definition.label}
      subtitle={definition.alert ? `${definition.alert.afterMinutes}-minute timer` : 'Timer'}
      label={`Start timer: ${definition.label}`}
      icon={Timer}
      tone="amber"
      actionIcon={Play}
      onPress={startTimer}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 6 },
  labels: { maxWidth: '100%' },
});
