import type { FirstAidGuide } from '../../../content/schemas';
import { BEATS_PER_MINUTE, type MetronomeMode } from '../../../domain/care/metronome-timeline';

const FIRST_BREATHS_PATTERN = /^Give 5 (\w+ )?breaths/;

export function findMetronomeMode(guide: FirstAidGuide): MetronomeMode | undefined {
  return guide.steps.find((step) => step.metronome)?.metronome;
}

/** The start button is visible before the steps are read, so it names any breaths that precede it. */
export function describeMetronome(guide: FirstAidGuide): string {
  if (guide.steps.some((step) => FIRST_BREATHS_PATTERN.test(step.text))) {
    return 'Give 5 breaths first, then 30:2';
  }
  const isCycling = findMetronomeMode(guide) === 'cycles';
  return isCycling ? '30 pushes, then 2 breaths' : `${BEATS_PER_MINUTE} a minute`;
}
