import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSignalState } from '../../../common/signals/use-signal-state';
import { SOS_CODE } from '../../../domain/signals/distress-patterns';
import {
  formatMorseSegments,
  wrapMorseSegments,
  type MorseCharacter,
} from '../../../domain/signals/morse-code';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/theme';
import { InstrumentCard } from '../instrument-card';
import { MarkRow } from '../mark-row';

/** The symbols that fit one line of a 320-point screen. */
const LINE_LENGTH = { normal: 22, largeText: 15 };
const OUTPUT_MAX_FONT_SCALE = 1.4;

const SPOKEN_SYMBOLS: Record<string, string> = {
  '.': 'dot ',
  '-': 'dash ',
  ' ': ', ',
  '\n': ', ',
  '/': 'space',
  '?': 'unsupported',
};

interface MorseDisplayProps {
  characters: MorseCharacter[];
}

function useSentCharacterIndex(): number | null {
  return useSignalState((state) => state.morseStep?.characterIndex ?? null);
}

function CharacterMarks({ code }: { code: string }): ReactElement {
  return <MarkRow code={code} progress={useSignalState((state) => state.morseStep)} />;
}

/** The character that is being sent; at rest, the one that will be sent first. */
function CurrentCharacter({ characters }: MorseDisplayProps): ReactElement | null {
  const index = useSentCharacterIndex() ?? characters.findIndex(({ code }) => code !== null);
  const current = characters[index];
  if (!current?.code) return null;
  return (
    <View aria-hidden style={styles.character}>
      <Text variant="display" color="signal" isCentered>
        {current.character}
      </Text>
      <CharacterMarks code={current.code} />
    </View>
  );
}

function MorseOutput({ characters }: MorseDisplayProps): ReactElement {
  const lineLength = useIsLargeText() ? LINE_LENGTH.largeText : LINE_LENGTH.normal;
  const segments = wrapMorseSegments(formatMorseSegments(characters), lineLength);
  const index = useSentCharacterIndex() ?? segments.length;
  // A screen reader skips or abbreviates runs of punctuation.
  const spokenCode = [...segments.join('')].map((symbol) => SPOKEN_SYMBOLS[symbol]).join('');
  return (
    <View accessible role="img" aria-label={`Morse code: ${spokenCode}`}>
      <Text
        maxFontSizeMultiplier={OUTPUT_MAX_FONT_SCALE}
        variant="large"
        isStrong
        isCentered
        style={styles.output}
      >
        {segments.slice(0, index).join('')}
        <Text maxFontSizeMultiplier={OUTPUT_MAX_FONT_SCALE} variant="large" color="signal" isStrong>
          {segments[index]}
        </Text>
        {segments.slice(index + 1).join('')}
      </Text>
    </View>
  );
}

export function MorseDisplay({ characters }: MorseDisplayProps): ReactElement {
  if (characters.length === 0) {
    return (
      <InstrumentCard style={styles.card}>
        <Text variant="title" isCentered>
          Spell it out in light
        </Text>
        <MarkRow code={SOS_CODE} progress={null} />
        <Text variant="caption" color="textMuted" isCentered>
          Type a message or pick one above.
        </Text>
      </InstrumentCard>
    );
  }
  return (
    <InstrumentCard style={styles.card}>
      <CurrentCharacter characters={characters} />
      <MorseOutput characters={characters} />
      {characters.some(({ code }) => code === null) && (
        <Text variant="caption" color="textMuted" isCentered>
          Characters marked ? have no Morse code and are not sent.
        </Text>
      )}
    </InstrumentCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 12, minHeight: 152, alignItems: 'center', justifyContent: 'center' },
  character: { alignSelf: 'stretch', gap: 6 },
  // The spacing keeps consecutive hyphens countable.
  output: { letterSpacing: 2 },
});
