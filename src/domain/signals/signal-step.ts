import type { TimelineStep } from './scheduler';

/** A mark (one flash or blast), or the gap that follows it. */
export interface SignalStep extends TimelineStep {
  isOn: boolean;
  /** The index of the mark within its character or its distress pattern. */
  markIndex: number;
  /** The index into the encoded Morse message; 0 in a distress pattern. */
  characterIndex: number;
}

interface MarkGroup {
  markDurationsMs: number[];
  gapMs: number;
  /** The gap after the last mark. */
  finalGapMs: number;
}

/** Alternates the marks of `group` with its gaps. */
export function buildGroupSteps(group: MarkGroup, characterIndex = 0): SignalStep[] {
  const { markDurationsMs, gapMs, finalGapMs } = group;
  return markDurationsMs.flatMap((durationMs, markIndex) => {
    const isLastMark = markIndex === markDurationsMs.length - 1;
    return [
      { isOn: true, durationMs, markIndex, characterIndex },
      { isOn: false, durationMs: isLastMark ? finalGapMs : gapMs, markIndex, characterIndex },
    ];
  });
}
