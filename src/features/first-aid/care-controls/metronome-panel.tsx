import Metronome from 'lucide-react-native/icons/metronome';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BeatPulse } from '../../../common/care/beat-pulse';
import type { MetronomeSession } from '../../../common/care/metronome';
import { Stopwatch } from '../../../common/care/stopwatch';
import { useMetronomeText } from '../../../common/care/use-metronome-text';
import { useStores } from '../../../common/stores-context';
import type { FirstAidGuide } from '../../../content/schemas';
import type { MetronomeMode } from '../../../domain/care/metronome-timeline';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, useColors, useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useAnnouncement } from '../../../ui/use-announcement';
import { describeMetronome, findMetronomeMode } from './guide-metronome';
import { StartCard } from './start-card';

function BreathPauseSwitch({ mode }: { mode: MetronomeMode }): ReactElement {
  const colors = useColors();
  const { metronome } = useStores().care;
  const isOn = mode === 'cycles';
  const color = isOn ? 'instrument' : 'onInstrument';
  return (
    <Touchable
      role="switch"
      label="30:2, pause for 2 breaths"
      aria-checked={isOn}
      onPress={() => metronome.setMode(isOn ? 'continuous' : 'cycles')}
      style={[
        styles.modeSwitch,
        { borderColor: colors.onInstrument },
        isOn && { backgroundColor: colors.onInstrument },
      ]}
    >
      <Text variant="caption" color={color} isStrong>
        30:2
      </Text>
      <Text variant="small" color={color}>
        {isOn ? 'On' : 'Off'}
      </Text>
    </Touchable>
  );
}

function RunningMetronome({ session }: { session: MetronomeSession }): ReactElement {
  const { metronome } = useStores().care;
  const isLargeText = useIsLargeText();
  const { instruction, swapPrompt } = useMetronomeText();
  const isSoundFailing = useStore(metronome.state, (state) => state.isSoundFailing);
  const notice =
    swapPrompt ?? (isSoundFailing ? 'No sound. Follow the pulse and vibration.' : null);
  useAnnouncement(notice);
  return (
    <Card background="instrument" style={styles.panel}>
      {notice ? (
        <Text variant="caption" color="signal" isStrong isCentered>
          {notice}
        </Text>
      ) : null}
      <Row isWrapping>
        <BeatPulse size={56} />
        <Column style={isLargeText ? styles.wideLabels : styles.labels}>
          <Text variant="heading" color="onInstrument">
            {instruction}
          </Text>
          <Text variant="caption" color="onInstrument" isTabular>
            <Stopwatch startedAt={session.startedAt} /> of CPR
          </Text>
        </Column>
        <Row style={styles.actions}>
          <BreathPauseSwitch mode={session.mode} />
          <Button
            label="Stop"
            accessibilityLabel="Stop the beat"
            variant="signal"
            isCompact
            style={styles.stopButton}
            onPress={metronome.stopBeat}
          />
        </Row>
      </Row>
    </Card>
  );
}

/** Renders nothing for a guide without a metronome step. */
export function MetronomePanel({ guide }: { guide: FirstAidGuide }): ReactElement | null {
  const { metronome } = useStores().care;
  const session = useStore(metronome.state, (state) => state.session);
  const defaultMode = findMetronomeMode(guide);
  if (!defaultMode) return null;
  if (session) return <RunningMetronome session={session} />;
  return (
    <StartCard
      title="Compression beat"
      subtitle={describeMetronome(guide)}
      label="Start the compression beat"
      icon={Metronome}
      tone="red"
      actionIcon={Play}
      onPress={() => metronome.startBeat(guide.id, defaultMode)}
    />
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 6, paddingLeft: 8, paddingRight: 10, gap: 2 },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '30%' },
  wideLabels: { flexGrow: 1, flexShrink: 1, flexBasis: '70%' },
  actions: { alignItems: 'stretch', marginLeft: 'auto' },
  stopButton: { paddingHorizontal: 10 },
  modeSwitch: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
});
