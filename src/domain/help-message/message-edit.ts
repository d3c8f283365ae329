// Once the user has typed, the text changes only on a tap that names the change.
import type { PositionFix } from '../position';
import { exceedsCharacterLimit } from '../text-length';
import {
  buildHelpMessage,
  buildHelpSentences,
  MAX_MESSAGE_CHARACTERS,
  type HelpMessageInput,
  type HelpOptions,
} from './help-message';
import { formatLocationSentence, LOCATION_SENTENCE_PATTERN } from './location-sentence';

/** About 50 m of latitude: more than the jitter of a stationary GPS receiver. */
const MOVEMENT_THRESHOLD_DEGREES = 0.0005;
const COORDINATE_PATTERN = /\d\.\d{3,}°? ?[NSEW]\b/;
/** A period in a name, as in "Dr. Li", does not end the first sentence. */
const FIRST_SENTENCE_PATTERN = /^EMERGENCY: .{0,100}?needs? help\./;
/** The message can hold shortened notes, so only their start is compared. */
const NOTES_PREFIX_LENGTH = 20;

export interface MessageEdit {
  text: string;
  /** The input of the message that the user edited, with the fix and options last put into it. */
  source: HelpMessageInput;
}

/** Also true for a location sentence that the user has reworded. */
export function containsCoordinates(text: string): boolean {
  return COORDINATE_PATTERN.test(text);
}

/** Removes the app's location sentence. One that the user has reworded is their text, and stays. */
export function removeLocation(edit: MessageEdit): MessageEdit {
  const text = edit.text.replace(LOCATION_SENTENCE_PATTERN, '').trimStart();
  return { text, source: { ...edit.source, fix: null } };
}

/** Adds or replaces the location sentence. Returns `null` when the text would be too long. */
export function insertLocation(
  edit: MessageEdit,
  fix: PositionFix,
  now: number,
): MessageEdit | null {
  const previousText = removeLocation(edit).text;
  const firstSentence = FIRST_SENTENCE_PATTERN.exec(previousText)?.[0] ?? '';
  const remainder = previousText.slice(firstSentence.length).trimStart();
  const text = [firstSentence, formatLocationSentence(fix, now), remainder]
    .filter(Boolean)
    .join(' ');
  if (exceedsCharacterLimit(text, MAX_MESSAGE_CHARACTERS)) return null;
  return { text, source: { ...edit.source, fix } };
}

/** Returns `null` when `text` lacks `oldSentence`. An empty `newSentence` removes it. */
function replaceSentence(text: string, oldSentence: string, newSentence: string): string | null {
  const index = text.indexOf(oldSentence);
  if (index === -1) return null;
  const textAfter = text.slice(index + oldSentence.length);
  return text.slice(0, index) + newSentence + (newSentence ? textAfter : textAfter.trimStart());
}

/** Inserts `sentence` after the last of `precedingSentences` that `text` has, or returns `null`. */
function insertSentence(
  text: string,
  sentence: string,
  precedingSentences: string[],
): string | null {
  const anchor = precedingSentences.findLast((other) => other !== '' && text.includes(other));
  return anchor ? replaceSentence(text, anchor, `${anchor} ${sentence}`) : null;
}

/**
 * Rewrites only the sentences that `options` changes. Returns `null` when the user has reworded one
 * of them, or when the text would be too long.
 */
export function applyOptions(edit: MessageEdit, options: HelpOptions): MessageEdit | null {
  const source = { ...edit.source, ...options };
  const newSentences = buildHelpSentences(source);
  let text: string | null = edit.text;
  for (const [index, oldSentence] of buildHelpSentences(edit.source).entries()) {
    const newSentence = newSentences[index] ?? '';
    if (newSentence === oldSentence) continue;
    text = oldSentence
      ? replaceSentence(text, oldSentence, newSentence)
      : insertSentence(text, newSentence, newSentences.slice(0, index));
    if (text === null) return null;
  }
  return exceedsCharacterLimit(text, MAX_MESSAGE_CHARACTERS) ? null : { text, source };
}

export function containsMedicalNotes(text: string, medicalNotes: string | null): boolean {
  return medicalNotes !== null && text.includes(medicalNotes.slice(0, NOTES_PREFIX_LENGTH));
}

/** Whether the text has no position, or one that is clearly worse than `fix`. */
export function isLocationOutdated({ text, source }: MessageEdit, fix: PositionFix): boolean {
  if (!source.fix || !containsCoordinates(text)) return true;
  const movementDegrees = Math.max(
    Math.abs(fix.latitude - source.fix.latitude),
    Math.abs(fix.longitude - source.fix.longitude),
  );
  const isTwiceAsAccurate =
    (fix.accuracyMeters ?? Infinity) * 2 < (source.fix.accuracyMeters ?? Infinity);
  return movementDegrees > MOVEMENT_THRESHOLD_DEGREES || isTwiceAsAccurate;
}

/** Whether an option, the profile or the trip has changed since the edit began. */
export function isContentOutdated({ source }: MessageEdit, input: HelpMessageInput): boolean {
  const { fix, batteryPercent, now } = source;
  return buildHelpMessage({ ...input, fix, batteryPercent, now }) !== buildHelpMessage(source);
}
