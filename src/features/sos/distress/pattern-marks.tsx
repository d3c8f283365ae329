import type { ReactElement } from 'react';

import { useSignalState } from '../../../common/signals/use-signal-state';
import type { DistressPatternId } from '../../../domain/signals/distress-patterns';
import { MarkRow } from '../mark-row';
import { PATTERN_DETAILS } from './pattern-details';

interface PatternMarksProps {
  patternId: DistressPatternId;
  isRunning: boolean;
}

/** The marks of a distress pattern, in step with the signal while `isRunning`. */
export function PatternMarks({ patternId, isRunning }: PatternMarksProps): ReactElement {
  const step = useSignalState((state) => (isRunning ? state.distressStep : null));
  return <MarkRow code={PATTERN_DETAILS[patternId].code} progress={step} />;
}
