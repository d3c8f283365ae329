import type { FirstAidGuide, FirstAidStep } from '../../../content/schemas';
import { BEATS_PER_MINUTE, type MetronomeMode } from '../../../domain/care/metronome-timeline';

const FIRST_BREATHS_PATTERN = /^Give 5 (\w+ )?breaths/;

export function findMetronomeMode(guide: FirstAidGuide): MetronomeMode | undefined {
  return guide.steps.find((step) => step.metronome)?.metronome;
}

/**
 * A CPR guide offers the metronome at every step. Other guides, such as drowning and lightning,
 * also serve a person who is breathing, so they offer it only at their CPR step.
 */
export function isCprGuide(guide: FirstAidGuide): boolean {
  return guide.id.startsWith('fa-cpr-');
}

/** Whether `step` says to start CPR and `guide` has no CPR step of its own. */
export function needsCprLink(guide: FirstAidGuide, step: FirstAidStep): boolean {
  return /start CPR/i.test(step.text) && !findMetronomeMode(guide);
}

/** The start button is visible before the steps are read, so it names the first action. */
export function describeMetronome(guide: FirstAidGuide): string {
  if (guide.steps.some((step) => FIRST_BREATHS_PATTERN.test(step.text))) {
    return 'Give 5 breaths first, then 30:2';
  }
  const isCycling = findMetronomeMode(guide) === 'cycles';
  return isCycling ? '30 pushes, then 2 breaths' : `Push hard, ${BEATS_PER_MINUTE} a minute`;
}
