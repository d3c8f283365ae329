import { getTurnDegrees } from './heading';

const SMOOTHING_SECONDS = 1;
/** An offset that moves further than this from its mean belongs to another field. */
const STEADY_TOLERANCE_DEGREES = 20;
const MIN_CHANGE_DEGREES = 5;
/** Leaves a margin to recover within 10 s of a clean field. */
const LASTING_CHANGE_SECONDS = 8;
const UNDO_DELAY_SECONDS = 0.5;
const UNDO_TIMEOUT_SECONDS = 60;

interface FieldChangeDetector {
  /** `offsetDegrees` leads from the filter's north to the field's. Returns the turn to apply. */
  update(offsetDegrees: number, elapsedSeconds: number): number;
}

/**
 * Adopts a field whose offset stays steady. That field can still be a long disturbance, so the
 * change is undone without the long delay when the field returns to the previous north.
 */
export function createFieldChangeDetector(): FieldChangeDetector {
  let meanOffsetDegrees = 0;
  let steadySeconds = 0;
  let undoDegrees = 0;
  let secondsSinceChange = Infinity;

  return {
    update(offsetDegrees, elapsedSeconds) {
      const deviationDegrees = getTurnDegrees(meanOffsetDegrees, offsetDegrees);
      const isSteady = Math.abs(deviationDegrees) < STEADY_TOLERANCE_DEGREES;
      meanOffsetDegrees += deviationDegrees * (isSteady ? elapsedSeconds / SMOOTHING_SECONDS : 1);
      const changeDegrees = Math.abs(getTurnDegrees(0, meanOffsetDegrees));
      const isChanged = isSteady && changeDegrees > MIN_CHANGE_DEGREES;
      steadySeconds = isChanged ? steadySeconds + elapsedSeconds : 0;
      secondsSinceChange += elapsedSeconds;

      const hasReturned =
        secondsSinceChange < UNDO_TIMEOUT_SECONDS &&
        Math.abs(getTurnDegrees(undoDegrees, meanOffsetDegrees)) < changeDegrees;
      let turnDegrees = 0;
      if (hasReturned && steadySeconds > UNDO_DELAY_SECONDS) {
        turnDegrees = undoDegrees;
        secondsSinceChange = Infinity;
      } else if (steadySeconds > LASTING_CHANGE_SECONDS) {
        turnDegrees = meanOffsetDegrees;
        undoDegrees = -turnDegrees;
        secondsSinceChange = 0;
        steadySeconds = 0;
      }
      meanOffsetDegrees -= turnDegrees;
      return turnDegrees;
    },
  };
}
