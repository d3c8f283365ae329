import { getMarkDurationsMs, WORD_GAP_UNITS } from './morse-timeline';
import type { Timeline } from './scheduler';
import { buildGroupSteps, type SignalStep } from './signal-step';

export const DISTRESS_PATTERN_IDS = ['sos', 'threeInARow', 'sixAMinute'] as const;

export type DistressPatternId = (typeof DISTRESS_PATTERN_IDS)[number];

export interface DistressSettings {
  patternId: DistressPatternId;
  isBatterySaving: boolean;
}

interface DistressPattern {
  markDurationsMs: number[];
  gapMs: number;
  /** The gap between two cycles. */
  finalGapMs: number;
  /** Battery saving plays `burstCycleCount` cycles and then rests for `restMs`. */
  burstCycleCount: number;
  restMs: number;
}

/** One prosign, without letter gaps. */
export const SOS_CODE = '...---...';
const SOS_UNIT_MS = 200;

export const CONTINUOUS_SOS: DistressSettings = { patternId: 'sos', isBatterySaving: false };

export const DISTRESS_PATTERNS: Record<DistressPatternId, DistressPattern> = {
  sos: {
    markDurationsMs: getMarkDurationsMs(SOS_CODE, SOS_UNIT_MS),
    gapMs: SOS_UNIT_MS,
    finalGapMs: WORD_GAP_UNITS * SOS_UNIT_MS,
    burstCycleCount: 3,
    restMs: 45_000,
  },
  threeInARow: {
    markDurationsMs: [2_000, 2_000, 2_000],
    gapMs: 1_000,
    finalGapMs: 7_000,
    burstCycleCount: 2,
    restMs: 60_000,
  },
  // One mark every 10 seconds for a minute, and then a minute of silence.
  sixAMinute: {
    markDurationsMs: [1_000, 1_000, 1_000, 1_000, 1_000, 1_000],
    gapMs: 9_000,
    finalGapMs: 9_000 + 60_000,
    burstCycleCount: 1,
    restMs: 180_000,
  },
};

export function buildDistressTimeline(settings: DistressSettings): Timeline<SignalStep> {
  const pattern = DISTRESS_PATTERNS[settings.patternId];
  const cycle = buildGroupSteps(pattern);
  if (!settings.isBatterySaving) return { steps: cycle, isRepeating: true };

  const leadingCycles = Array.from({ length: pattern.burstCycleCount - 1 }, () => cycle).flat();
  const lastCycle = buildGroupSteps({ ...pattern, finalGapMs: pattern.restMs });
  return { steps: [...leadingCycles, ...lastCycle], isRepeating: true };
}
