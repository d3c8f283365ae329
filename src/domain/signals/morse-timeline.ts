import { encodeMorse, type MorseCharacter } from './morse-code';
import type { Timeline } from './scheduler';
import { buildGroupSteps, type SignalStep } from './signal-step';

export const MORSE_MAX_CHARACTERS = 200;
export const MORSE_UNIT_MS = { minimum: 100, default: 200, maximum: 400 };
/** At most 3 flashes a second, the photosensitivity limit of WCAG 2.3.1. */
export const WHITE_FLASH_MIN_UNIT_MS = 200;

const DASH_UNITS = 3;
const LETTER_GAP_UNITS = 3;
export const WORD_GAP_UNITS = 7;

export interface MorseMessage {
  text: string;
  unitDurationMs: number;
  isRepeating: boolean;
}

export function getMarkDurationsMs(code: string, unitDurationMs: number): number[] {
  return [...code].map((mark) => (mark === '-' ? DASH_UNITS : 1) * unitDurationMs);
}

/** Unsupported characters take no time, but a space beside one still separates two words. */
function getGapUnitsAfter(characters: MorseCharacter[], characterIndex: number): number {
  for (const { code, isAfterSpace } of characters.slice(characterIndex + 1)) {
    if (isAfterSpace) return WORD_GAP_UNITS;
    if (code !== null) return LETTER_GAP_UNITS;
  }
  return WORD_GAP_UNITS;
}

export function buildMorseTimeline(message: MorseMessage): Timeline<SignalStep> {
  const { unitDurationMs, isRepeating } = message;
  const characters = encodeMorse(message.text);
  const steps = characters.flatMap(({ code }, characterIndex) => {
    if (code === null) return [];
    const group = {
      markDurationsMs: getMarkDurationsMs(code, unitDurationMs),
      gapMs: unitDurationMs,
      finalGapMs: getGapUnitsAfter(characters, characterIndex) * unitDurationMs,
    };
    return buildGroupSteps(group, characterIndex);
  });
  // A message that is sent once ends with its last mark.
  return { steps: isRepeating ? steps : steps.slice(0, -1), isRepeating };
}
