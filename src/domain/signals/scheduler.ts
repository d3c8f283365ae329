export interface TimelineStep {
  durationMs: number;
}

export interface Timeline<Step extends TimelineStep> {
  steps: readonly Step[];
  isRepeating: boolean;
}

interface TimelineListener<Step> {
  /** Called when `step` begins. The call for the first step is synchronous. */
  onStep(step: Step, position: StepPosition): void;
  /** Called after the last step of a timeline that does not repeat. */
  onEnd?(): void;
}

interface StepPosition {
  stepIndex: number;
  /** The scheduled start of this step, relative to the start of playback. */
  startMs: number;
}

/**
 * Plays `timeline` and returns a function that stops it. Every step is scheduled against one
 * monotonic start time, so timer latency does not accumulate. After a stall, the missed steps are
 * skipped, and so is a step with less than half of the shortest step's duration left: two `onStep`
 * calls are never closer together than that.
 */
export function playTimeline<Step extends TimelineStep>(
  { steps, isRepeating }: Timeline<Step>,
  listener: TimelineListener<Step>,
): () => void {
  const minIntervalMs = getShortestDurationMs(steps) / 2;
  const originMs = performance.now();
  let position: StepPosition = { stepIndex: 0, startMs: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextStep(): void {
    timer = setTimeout(runDueStep, Math.ceil(originMs + position.startMs - performance.now()));
  }

  function runDueStep(): void {
    const elapsedMs = performance.now() - originMs;
    // Timers can fire slightly early, and a skipped step leaves the next one in the future.
    while (position.startMs <= elapsedMs) {
      const stepPosition = position;
      const step = steps[stepPosition.stepIndex];
      if (!step) return listener.onEnd?.();

      const nextIndex = stepPosition.stepIndex + 1;
      position = {
        stepIndex: isRepeating ? nextIndex % steps.length : nextIndex,
        startMs: stepPosition.startMs + step.durationMs,
      };
      if (position.startMs - elapsedMs >= minIntervalMs) {
        // The timer is set first, so that `onStep` can stop the playback.
        scheduleNextStep();
        return listener.onStep(step, stepPosition);
      }
    }
    scheduleNextStep();
  }

  runDueStep();
  return () => clearTimeout(timer);
}

function getShortestDurationMs(steps: readonly TimelineStep[]): number {
  const shortestMs = steps.reduce((minMs, step) => Math.min(minMs, step.durationMs), Infinity);
  if (steps.length === 0 || !(shortestMs > 0)) {
    throw new RangeError(`steps must be non-empty with durationMs > 0; got ${shortestMs}`);
  }
  return shortestMs;
}
