import type { ReactElement } from 'react';

import { EmergencyCallButton } from '../../../common/dialing/emergency-call-button';
import type { FirstAidStep } from '../../../content/schemas';
import { CareEventControl } from './care-event-control';
import { TimerControl } from './timer-control';

interface StepControlsProps {
  guideId: string;
  step: FirstAidStep;
  /** The screen displays the step's timer in its footer. */
  isTimerPinned?: boolean;
}

export function SpeakerCallButton(): ReactElement {
  return <EmergencyCallButton caption="Use speaker and keep going" />;
}

export function StepControls({ guideId, step, isTimerPinned }: StepControlsProps): ReactElement {
  return (
    <>
      {step.callsEmergency && <SpeakerCallButton />}
      {step.careEvent && (
        <CareEventControl guideId={guideId} kind={step.careEvent} hasTimer={!!step.timer} />
      )}
      {step.timer && !isTimerPinned && <TimerControl guideId={guideId} step={step} />}
    </>
  );
}
