import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openStepMode } from '../../../common/care/open-step-mode';
import { PinnedCareContext } from '../../../common/care/pinned-care-context';
import { GuideHeading } from '../../../common/guides/guide-heading';
import { GuideLinks } from '../../../common/guides/guide-links';
import { GuideStep } from '../../../common/guides/guide-step';
import { SEVERITY_APPEARANCES } from '../../../common/guides/severity';
import { DetailScreen } from '../../../common/screen/detail-screen';
import { NotFoundScreen } from '../../../common/screen/not-found-screen';
import { useUsageEvent } from '../../../common/usage/use-usage-event';
import { findFirstAidGuide } from '../../../content/library';
import type { FirstAidGuide } from '../../../content/schemas';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { useIsLargeText } from '../../../ui/theme';
import { isCprGuide } from '../care-controls/guide-metronome';
import { MetronomePanel } from '../care-controls/metronome-panel';
import { StepControls } from '../care-controls/step-controls';
import { HandoverLink } from '../handover/handover-link';
import { DoNotCard, FarFromHelpCard, GetHelpCard } from './advice-cards';
import { CallEmergencyButton } from './call-emergency-button';
import { SymptomList } from './symptom-list';

function FirstAidGuideDetail({ guide }: { guide: FirstAidGuide }): ReactElement {
  useUsageEvent({ targetType: 'firstaid', targetId: guide.id });
  // With large text the footer has room for one button only.
  const isLargeText = useIsLargeText();
  const isMetronomePinned = isCprGuide(guide) && !isLargeText;
  const { tone } = SEVERITY_APPEARANCES[guide.severity];
  const stepModeButton = (
    <Button
      label="Step by step"
      variant="tonal"
      style={!isLargeText && styles.stepModeButton}
      onPress={() => openStepMode(guide.id)}
    />
  );
  const footer = (
    <>
      {isMetronomePinned && <MetronomePanel guide={guide} />}
      <Row style={styles.footerRow}>
        {!isLargeText && stepModeButton}
        <CallEmergencyButton style={styles.callButton} />
      </Row>
    </>
  );
  return (
    <PinnedCareContext value={{ hasMetronome: isMetronomePinned }}>
      <DetailScreen footer={footer}>
        <Column gap={8}>
          <GuideHeading guide={guide} />
          {isCprGuide(guide) && isLargeText && <MetronomePanel guide={guide} />}
          {isLargeText && stepModeButton}
          <SymptomList symptoms={guide.symptoms} />
        </Column>
        <Column gap={24}>
          <Column gap={16}>
            {guide.steps.map((step) => (
              <GuideStep key={step.order} step={step} tone={tone}>
                {step.metronome && !isCprGuide(guide) && <MetronomePanel guide={guide} />}
                <StepControls guide={guide} step={step} />
              </GuideStep>
            ))}
          </Column>
          <Column gap={12}>
            <DoNotCard guide={guide} />
            <GetHelpCard guide={guide} />
            <FarFromHelpCard guide={guide} />
            <HandoverLink />
          </Column>
          <GuideLinks guide={guide} />
        </Column>
      </DetailScreen>
    </PinnedCareContext>
  );
}

export function FirstAidGuideScreen(): ReactElement {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const guide = findFirstAidGuide(guideId);
  return guide ? <FirstAidGuideDetail guide={guide} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  footerRow: { alignItems: 'stretch' },
  stepModeButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  callButton: { flexGrow: 1, paddingHorizontal: 10 },
});
