import { usePathname } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import { use, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { findFirstAidGuide } from '../../content/library';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenScreen } from '../navigation/use-open-screen';
import { useStores } from '../stores-context';
import { BeatPulse } from './beat-pulse';
import { CARE_BAR_MAX_FONT_SCALE, CareBarRow } from './care-bar-row';
import type { MetronomeSession } from './metronome';
import { openStepMode } from './open-step-mode';
import { PinnedCareContext, type PinnedCare } from './pinned-care-context';
import type { RunningTimer } from './running-timers';
import { Stopwatch, TimerReading } from './stopwatch';
import { useMetronomeText } from './use-metronome-text';

/** Further rows scroll, so that the bar leaves room for the body and the footer. */
const MAX_WINDOW_HEIGHT_RATIO = 0.25;

/** Returns a function that opens the guide or, from within the guide, the step. */
function useOpenGuide(guideId: string, stepOrder: number | undefined): () => void {
  const openScreen = useOpenScreen();
  const guidePath = `/first-aid/${guideId}`;
  const isInGuide = [guidePath, `${guidePath}/steps`].includes(usePathname());
  return () => (isInGuide ? openStepMode(guideId, stepOrder) : openScreen(guidePath));
}

interface RowActionProps {
  label: string;
  text: string;
  color: ColorName;
  onPress: () => void;
}

function RowAction({ label, text, color, onPress }: RowActionProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.action}>
      <Text color={color} isStrong maxFontSizeMultiplier={CARE_BAR_MAX_FONT_SCALE}>
        {text}
      </Text>
    </Touchable>
  );
}

function MetronomeRow({ session }: { session: MetronomeSession }): ReactElement {
  const { metronome } = useStores().care;
  const { instruction, swapPrompt } = useMetronomeText();
  const step = findFirstAidGuide(session.guideId)?.steps.find((guideStep) => guideStep.metronome);
  return (
    <CareBarRow
      title={`CPR: ${instruction}`}
      reading={<Stopwatch startedAt={session.startedAt} />}
      message={swapPrompt}
      isUrgent={false}
      label="Compression beat is running. Open the guide"
      leading={<BeatPulse size={38} />}
      action={
        <RowAction label="Stop the beat" text="Stop" color="signal" onPress={metronome.stopBeat} />
      }
      onPress={useOpenGuide(session.guideId, step?.order)}
    />
  );
}

function TimerRow({ timer }: { timer: RunningTimer }): ReactElement {
  const { timers } = useStores().care;
  const { definition, isDue, isFromEarlierIncident } = timer;
  const openScreen = useOpenScreen();
  const openGuide = useOpenGuide(timer.guideId, timer.stepOrder);
  const alertMessage = isDue ? definition.alert?.message : undefined;
  const message = isFromEarlierIncident ? 'Is this the same emergency?' : alertMessage;
  const destination = isFromEarlierIncident ? 'Open the care log' : 'Open the guide';
  return (
    <CareBarRow
      title={definition.label}
      reading={<TimerReading timer={timer} />}
      message={message ?? null}
      isUrgent={isDue}
      label={`${definition.label}. ${message ?? 'Timer running.'} ${destination}`}
      leading={<Icon icon={isDue ? BellRing : Timer} color={isDue ? 'onSignal' : 'signal'} />}
      action={
        isDue && (
          <RowAction
            label={`OK, dismiss timer: ${definition.label}`}
            text="OK"
            color="onSignal"
            onPress={() => timers.stopTimer(timer)}
          />
        )
      }
      onPress={isFromEarlierIncident ? () => openScreen('/handover') : openGuide}
    />
  );
}

function isTimerPinned(timer: RunningTimer, pinned: PinnedCare): boolean {
  if (pinned.hasCareLog) return timer.dueAt === null;
  return !timer.isFromEarlierIncident && timer.definition.id === pinned.timerId;
}

/** The running metronome and timers, except those that the screen has pinned. */
export function CareBar(): ReactElement | null {
  const { metronome, timers } = useStores().care;
  const pinned = use(PinnedCareContext);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const session = useStore(metronome.state, (state) =>
    pinned.hasMetronome ? null : state.session,
  );
  const visibleTimers = useStore(timers.state, (state) => state.runningTimers).filter(
    (timer) => !isTimerPinned(timer, pinned),
  );
  if (!session && visibleTimers.length === 0) return null;
  const dueTimers = visibleTimers.filter((timer) => timer.isDue);
  const renderTimer = (timer: RunningTimer): ReactElement => (
    <TimerRow key={timer.key} timer={timer} />
  );
  return (
    <ScrollView
      // A timer that becomes due resets the scroll position, which brings it into view.
      key={dueTimers.length}
      style={{ maxHeight }}
      contentContainerStyle={styles.bar}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {dueTimers.map(renderTimer)}
      {session && <MetronomeRow session={session} />}
      {visibleTimers.filter((timer) => !timer.isDue).map(renderTimer)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
});
