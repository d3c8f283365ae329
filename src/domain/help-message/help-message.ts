import type { PositionFix } from '../position';
import { countCharacters, splitCharacters } from '../text-length';
import { formatLocationSentence } from './location-sentence';
import { formatMessageTime } from './message-time';

export const MAX_MESSAGE_CHARACTERS = 1000;
export const SITUATIONS = ['Injured', 'Unwell', 'Lost', 'Trapped'] as const;

const LOW_BATTERY_PERCENT = 20;
/** The single-character ellipsis is not in GSM-7. */
const ELLIPSIS = '...';
const PLACEHOLDER_PATTERN = /\{name\} needs|\{[^{}]+\}/g;
const FINAL_PUNCTUATION_PATTERN = /[.!?。！？]$/;

export type Situation = (typeof SITUATIONS)[number];

/** What the user selects on the sheet. */
export interface HelpOptions {
  subject: 'self' | 'companion';
  situations: readonly Situation[];
}

export interface HelpMessageInput extends HelpOptions {
  template: string;
  displayName: string | null;
  medicalNotes: string | null;
  tripTitle: string | null;
  fix: PositionFix | null;
  batteryPercent: number | null;
  now: number;
}

function formatSubjectPhrase({ subject, displayName }: HelpMessageInput): string {
  const name = displayName?.trim();
  if (subject === 'companion') return `Someone with ${name || 'me'} needs`;
  return name ? `${name} needs` : 'I need';
}

/** Returns `''` when a placeholder of `sentence` has an empty value. */
function renderSentence(sentence: string, values: Record<string, string>): string {
  const placeholders = sentence.match(PLACEHOLDER_PATTERN) ?? [];
  if (placeholders.some((placeholder) => !values[placeholder])) return '';
  // One pass with a function: a value such as `{medicalNotes}` or `$&` is never interpreted.
  const text = sentence.replace(PLACEHOLDER_PATTERN, (placeholder) => values[placeholder] ?? '');
  const hasOwnPunctuation =
    sentence.endsWith('}.') && FINAL_PUNCTUATION_PATTERN.test(text.slice(0, -1));
  return hasOwnPunctuation ? text.slice(0, -1) : text;
}

function renderSentences(input: HelpMessageInput, notes: string): string[] {
  const { fix, now, situations, batteryPercent } = input;
  const values = {
    // The verb belongs to the placeholder, because it agrees with the subject.
    '{name} needs': formatSubjectPhrase(input),
    "{activeTrip or 'none'}": input.tripTitle?.trim() || 'none',
    '{local time}': formatMessageTime(now),
    '{medicalNotes}': notes,
  };
  const [firstSentence = '', ...otherSentences] = input.template
    .split(/(?<=\.) /)
    .map((sentence) => renderSentence(sentence, values));
  const isBatteryLow = batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
  return [
    firstSentence,
    fix ? formatLocationSentence(fix, now) : '',
    situations.length > 0 ? `Situation: ${situations.join(', ')}.` : '',
    isBatteryLow ? `Phone battery: ${batteryPercent}%.` : '',
    ...otherSentences,
  ];
}

function joinSentences(sentences: readonly string[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** An omitted sentence is `''`, so that an index means the same sentence for any options. */
export function buildHelpSentences(input: HelpMessageInput): string[] {
  // Rescuers could apply the owner's medical notes to the wrong person.
  const notes = input.subject === 'self' ? (input.medicalNotes?.trim() ?? '') : '';
  const sentences = renderSentences(input, notes);
  if (countCharacters(joinSentences(sentences)) <= MAX_MESSAGE_CHARACTERS) return sentences;

  const usedCount = countCharacters(joinSentences(renderSentences(input, ELLIPSIS)));
  const availableCount = Math.max(0, MAX_MESSAGE_CHARACTERS - usedCount);
  const shortenedNotes = splitCharacters(notes).slice(0, availableCount).join('');
  return renderSentences(input, shortenedNotes.trimEnd() + ELLIPSIS);
}

/** Renders `input.template`. Only the notes are shortened to meet `MAX_MESSAGE_CHARACTERS`. */
export function buildHelpMessage(input: HelpMessageInput): string {
  return joinSentences(buildHelpSentences(input));
}
