import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { DetailScreen } from '../../../common/screen/detail-screen';
import { ScreenToolsContext } from '../../../common/signals/signal-bar';
import type { Light, SignalTool } from '../../../common/signals/signal-state';
import { useSignalActions } from '../../../common/signals/use-signal-actions';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useStores } from '../../../common/stores-context';
import { encodeMorse, hasPlayableCharacter } from '../../../domain/signals/morse-code';
import { MORSE_MAX_CHARACTERS } from '../../../domain/signals/morse-timeline';
import { Chip } from '../../../ui/chip';
import { IconTile } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { SCREEN_MARGIN } from '../../../ui/theme';
import { FlashScreenRow } from '../flash-screen-row';
import { StartStopButton } from '../start-stop-button';
import { MorseDisplay } from './morse-display';
import { SpeedSlider } from './speed-slider';

const PRESET_MESSAGES = ['SOS', 'HELP', 'NEED WATER', 'OK'];
const MORSE_TOOLS: SignalTool[] = ['morse'];

function PresetMessages({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.presets}
      contentContainerStyle={styles.presetsContent}
    >
      {PRESET_MESSAGES.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

export function MorseScreen(): ReactElement {
  const { signals } = useStores();
  const { startLight, stopTools } = useSignalActions();
  const { text, unitDurationMs, isRepeating } = useSignalState((state) => state.morse);
  const isRunning = useSignalState((state) => state.light?.tool === 'morse');
  const characters = useMemo(() => encodeMorse(text), [text]);
  const isPlayable = hasPlayableCharacter(characters);

  function playMessage(output: Light['output']): void {
    Keyboard.dismiss();
    startLight('morse', output);
  }

  const footer = (
    <StartStopButton
      startLabel="Play"
      isRunning={isRunning}
      isDisabled={!isPlayable}
      onStart={() => playMessage('torch')}
      onStop={() => stopTools(MORSE_TOOLS)}
    />
  );

  return (
    <ScreenToolsContext value={MORSE_TOOLS}>
      <DetailScreen footer={footer}>
        <Column gap={8}>
          <Text variant="largeTitle" role="heading">
            Morse
          </Text>
          <TextField
            label="Message"
            placeholder="Type here"
            value={text}
            onChangeText={(newText) => signals.updateMorse({ text: newText })}
            maxCharacters={MORSE_MAX_CHARACTERS}
            isCounterAlwaysVisible
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <PresetMessages onSelect={(preset) => signals.updateMorse({ text: preset })} />
        </Column>
        <MorseDisplay characters={characters} />
        <Column gap={4}>
          <SpeedSlider
            unitDurationMs={unitDurationMs}
            onChange={(durationMs) => signals.updateMorse({ unitDurationMs: durationMs })}
          />
          <ListGroup>
            <SwitchRow
              title="Repeat"
              leading={<IconTile icon={RotateCw} tone="blue" />}
              isOn={isRepeating}
              onChange={(isOn) => signals.updateMorse({ isRepeating: isOn })}
            />
            {isPlayable && <FlashScreenRow onPress={() => playMessage('screen')} />}
          </ListGroup>
        </Column>
      </DetailScreen>
    </ScreenToolsContext>
  );
}

const styles = StyleSheet.create({
  presets: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  presetsContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
