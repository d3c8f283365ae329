import {
  DISTRESS_PATTERNS,
  SOS_CODE,
  type DistressPatternId,
} from '../../../domain/signals/distress-patterns';
import { formatDuration } from '../../../domain/time-format';

interface PatternDetails {
  name: string;
  /** The marks as they are drawn. */
  code: string;
  meaning: string;
}

export const PATTERN_DETAILS: Record<DistressPatternId, PatternDetails> = {
  sos: { name: 'SOS', code: SOS_CODE, meaning: 'Means “help” anywhere in the world.' },
  threeInARow: {
    name: '3 in a row',
    code: '---',
    meaning: 'Means “help” in North America, but “understood” in Europe.',
  },
  sixAMinute: {
    name: '6 per min',
    code: '------',
    meaning: 'Means “help” in the Alps and UK. Rescuers reply with three.',
  },
};

/** `45 s` under one minute, otherwise `3 min`. */
export function formatRestDuration(patternId: DistressPatternId): string {
  const { restMs } = DISTRESS_PATTERNS[patternId];
  return restMs < 60_000 ? `${restMs / 1000} s` : formatDuration(restMs);
}
