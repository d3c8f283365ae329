import FileX from 'lucide-react-native/icons/file-x';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatStopwatch } from '../../../domain/time-format';
import type { VoiceItem } from '../../../domain/trips/timeline';
import { useServices } from '../../../services/services-context';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TARGET_SIZE } from '../../../ui/theme';
import { useIsFileMissing } from '../use-is-file-missing';
import type { ClipPlayback } from './clip-playback';
import { Waveform } from './waveform';

/** The time shares its row with two buttons, so it grows less than the body's text. */
const TIME_MAX_FONT_SCALE = 1.4;

interface ClipControlsProps {
  clip: VoiceItem;
  timeText: string;
  playback: ClipPlayback;
  isDisabled: boolean;
}

function ClipControls({ clip, timeText, playback, isDisabled }: ClipControlsProps): ReactElement {
  const { files } = useServices();
  const status = useStore(playback.state, (state) =>
    state.entryId === clip.id ? state.status : null,
  );
  const isPlaying = status?.state === 'playing';
  const hasPosition = isPlaying || status?.state === 'paused';
  const hasFailed = status?.state === 'failed';
  const durationMs = clip.durationSec * 1000;
  const positionMs = hasPosition ? Math.min(status.positionMs, durationMs) : 0;
  const positionPrefix = hasPosition ? `${formatStopwatch(positionMs)} / ` : '';

  return (
    <>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={`${isPlaying ? 'Pause' : 'Play'} voice note from ${timeText}`}
        variant="primary"
        isDisabled={isDisabled}
        onPress={() => playback.toggleClip(clip.id, files.getUri(clip.filePath))}
      />
      <Column isFlexible gap={2}>
        <Waveform levels={clip.levels} progress={positionMs / durationMs} color="primary" />
        <Text
          variant="small"
          color={hasFailed ? 'critical' : 'textMuted'}
          role={hasFailed ? 'alert' : undefined}
          isTabular
          maxFontSizeMultiplier={TIME_MAX_FONT_SCALE}
        >
          {hasFailed ? 'Could not play. Try again.' : positionPrefix + formatStopwatch(durationMs)}
        </Text>
      </Column>
    </>
  );
}

interface VoiceClipCardProps extends ClipControlsProps {
  onDelete: (entryId: string) => void;
}

export function VoiceClipCard({ onDelete, ...controlProps }: VoiceClipCardProps): ReactElement {
  const { clip, timeText } = controlProps;
  const isMissing = useIsFileMissing(clip.filePath);
  return (
    <Card isFlush style={styles.card}>
      {isMissing ? (
        <>
          <IconTile icon={FileX} tone="neutral" size={TARGET_SIZE.minimum} isRound />
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={TIME_MAX_FONT_SCALE}
            style={styles.missingText}
          >
            File missing
          </Text>
        </>
      ) : (
        <ClipControls {...controlProps} />
      )}
      <IconButton
        icon={Trash}
        label={`Delete voice note from ${timeText}`}
        onPress={() => onDelete(clip.id)}
        style={styles.deleteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, paddingRight: 0 },
  missingText: { flex: 1 },
  deleteButton: { marginLeft: -8 },
});
