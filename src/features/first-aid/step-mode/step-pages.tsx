import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PinnedCareContext } from '../../../common/care/pinned-care-context';
import { Illustration } from '../../../common/illustration';
import type { FirstAidGuide, FirstAidStep } from '../../../content/schemas';
import { splitStepText } from '../../../domain/step-text';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS } from '../../../ui/theme';
import { MetronomePanel } from '../care-controls/metronome-panel';
import { StepControls } from '../care-controls/step-controls';
import { DoNotCard, FarFromHelpCard, GetHelpCard } from '../guide/advice-cards';
import { CallEmergencyButton } from '../guide/call-emergency-button';
import { HandoverLink } from '../handover/handover-link';

interface StepPageProps {
  guide: FirstAidGuide;
  step: FirstAidStep;
}

/** The prohibitions follow every step: after the last one they would come too late. */
export function StepPage({ guide, step }: StepPageProps): ReactElement {
  const { action, explanation } = splitStepText(step.text);
  const isMetronomePinned = use(PinnedCareContext).hasMetronome;
  const controls = <StepControls guide={guide} step={step} />;
  return (
    <>
      <Column gap={8}>
        <Text variant="largeTitle" role="heading">
          {action}
        </Text>
        {explanation ? <Text variant="large">{explanation}</Text> : null}
      </Column>
      {/* Controls precede the illustration to be seen, unless the metronome records the event. */}
      {step.metronome ? !isMetronomePinned && <MetronomePanel guide={guide} /> : controls}
      {step.imageAsset ? <Illustration name={step.imageAsset} style={styles.image} /> : null}
      {step.metronome && controls}
      <DoNotCard guide={guide} />
      {!step.callsEmergency && <CallEmergencyButton />}
    </>
  );
}

export function ClosingPage({ guide }: { guide: FirstAidGuide }): ReactElement {
  return (
    <>
      <Text variant="largeTitle" role="heading">
        What to do next
      </Text>
      <HandoverLink />
      <GetHelpCard guide={guide} />
      <FarFromHelpCard guide={guide} />
      <CallEmergencyButton />
    </>
  );
}

export function getClosingText({ getHelpIf, farFromHelp }: FirstAidGuide): string {
  return `Get help now if: ${getHelpIf.join('. ')}. If help is far away: ${farFromHelp.advice}`;
}

const styles = StyleSheet.create({
  image: { borderRadius: RADIUS.card },
});
