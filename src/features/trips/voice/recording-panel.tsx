import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HEADER_MAX_FONT_SCALE } from '../../../common/screen/screen-header';
import { formatStopwatch } from '../../../domain/time-format';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { MAX_RECORDING_SEC, type VoiceRecorder } from './voice-recorder';
import { Waveform } from './waveform';

export function RecordingPanel({ recorder }: { recorder: VoiceRecorder }): ReactElement {
  const durationMs = useStore(recorder.state, (state) => state.durationMs);
  const recentLevels = useStore(recorder.state, (state) => state.recentLevels);
  useAnnouncement('Recording');
  return (
    <>
      <Row gap={16}>
        <Text variant="largeTitle" role="timer" isTabular>
          {formatStopwatch(durationMs)}
        </Text>
        <Column isFlexible gap={2}>
          <Waveform levels={recentLevels} progress={1} color="critical" />
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            Recording · up to {formatStopwatch(MAX_RECORDING_SEC * 1000)}
          </Text>
        </Column>
      </Row>
      <Button label="Stop" icon={Square} onPress={recorder.handleStopPress} />
    </>
  );
}
