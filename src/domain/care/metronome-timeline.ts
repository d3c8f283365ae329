import type { Timeline } from '../signals/scheduler';

export const BEATS_PER_MINUTE = 110;

const BEAT_DURATION_MS = 60_000 / BEATS_PER_MINUTE;
const COMPRESSIONS_PER_CYCLE = 30;
const BREATH_PAUSE_MS = 5_000;
const SWAP_INTERVAL_MS = 2 * 60_000;
const SWAP_PROMPT_DURATION_MS = 15_000;

/** `cycles` is 30 compressions, then a pause for 2 breaths. */
export type MetronomeMode = 'continuous' | 'cycles';

export interface MetronomeStep {
  phase: 'compression' | 'breaths';
  /** From 1 to 30 for a compression in `cycles` mode. */
  compressionNumber: number | null;
  durationMs: number;
}

function createCompression(compressionNumber: number | null): MetronomeStep {
  return { phase: 'compression', compressionNumber, durationMs: BEAT_DURATION_MS };
}

export function createMetronomeTimeline(mode: MetronomeMode): Timeline<MetronomeStep> {
  if (mode === 'continuous') return { steps: [createCompression(null)], isRepeating: true };
  const steps: MetronomeStep[] = [
    ...Array.from({ length: COMPRESSIONS_PER_CYCLE }, (_, index) => createCompression(index + 1)),
    { phase: 'breaths', compressionNumber: null, durationMs: BREATH_PAUSE_MS },
  ];
  return { steps, isRepeating: true };
}

export function isSwapPromptDue(elapsedMs: number): boolean {
  return elapsedMs >= SWAP_INTERVAL_MS && elapsedMs % SWAP_INTERVAL_MS < SWAP_PROMPT_DURATION_MS;
}
