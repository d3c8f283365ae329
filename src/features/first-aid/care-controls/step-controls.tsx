import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { use, type ReactElement } from 'react';

import { PinnedCareContext } from '../../../common/care/pinned-care-context';
import { EmergencyCallButton } from '../../../common/dialing/emergency-call-button';
import type { FirstAidGuide, FirstAidStep } from '../../../content/schemas';
import { TRIAGE_CPR_AGE_ID } from '../../../content/triage';
import { Button } from '../../../ui/button';
import { CareEventControl } from './care-event-control';
import { needsCprLink } from './guide-metronome';
import { TimerControl } from './timer-control';

interface StepControlsProps {
  guide: FirstAidGuide;
  step: FirstAidStep;
}

export function SpeakerCallButton(): ReactElement {
  return <EmergencyCallButton caption="Use speaker and keep going" />;
}

export function StepControls({ guide, step }: StepControlsProps): ReactElement {
  const pinnedTimerId = use(PinnedCareContext).timerId;
  return (
    <>
      {step.callsEmergency && <SpeakerCallButton />}
      {needsCprLink(guide, step) && (
        <Button
          label="How to do CPR"
          icon={HeartPulse}
          variant="dangerTonal"
          isCompact
          onPress={() => router.navigate(`/triage/${TRIAGE_CPR_AGE_ID}`)}
        />
      )}
      {step.careEvent && (
        <CareEventControl guideId={guide.id} kind={step.careEvent} hasTimer={!!step.timer} />
      )}
      {step.timer?.id !== pinnedTimerId && <TimerControl guideId={guide.id} step={step} />}
    </>
  );
}
