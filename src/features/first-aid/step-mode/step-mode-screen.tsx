import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedCareContext } from '../../../common/care/pinned-care-context';
import { goBack } from '../../../common/screen/go-back';
import { NotFoundScreen } from '../../../common/screen/not-found-screen';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '../../../common/screen/screen-frame';
import { ScreenHeader } from '../../../common/screen/screen-header';
import { useUsageEvent } from '../../../common/usage/use-usage-event';
import { findFirstAidGuide } from '../../../content/library';
import type { FirstAidGuide } from '../../../content/schemas';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button, IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useIsLargeText } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { isCprGuide } from '../care-controls/guide-metronome';
import { MetronomePanel } from '../care-controls/metronome-panel';
import { TimerControl } from '../care-controls/timer-control';
import { ClosingPage, getClosingText, StepPage } from './step-pages';
import { StepProgress } from './step-progress';
import { useReadAloud } from './use-read-aloud';

interface StepModeProps {
  guide: FirstAidGuide;
  /** One more than the last step's for the closing page. */
  stepOrder: number;
}

function StepNavigation({ guide, stepOrder }: StepModeProps): ReactElement {
  const { haptics } = useServices();
  const isClosingPage = stepOrder > guide.steps.length;

  function showStep(order: number): void {
    haptics.playEffect('selection');
    router.setParams({ step: String(order) });
  }

  return (
    <Row gap={10}>
      <Button
        label="Back"
        variant="secondary"
        isDisabled={stepOrder === 1}
        style={styles.backButton}
        onPress={() => showStep(stepOrder - 1)}
      />
      <Button
        label={isClosingPage ? 'Done' : 'Next'}
        style={styles.nextButton}
        onPress={isClosingPage ? goBack : () => showStep(stepOrder + 1)}
      />
    </Row>
  );
}

function StepMode({ guide, stepOrder }: StepModeProps): ReactElement {
  const { display } = useServices();
  useUsageEvent({ targetType: 'firstaid', targetId: guide.id });
  useFocusEffect(useCallback(() => display.requestKeepAwake(), [display]));
  const step = guide.steps[stepOrder - 1];
  const pageText = step?.text ?? getClosingText(guide);
  const { isReading, hasFailed, toggleReading } = useReadAloud(pageText);
  useAnnouncement(isReading ? null : pageText);

  // With large text the footer has room for Back and Next only.
  const pinnedCare = useIsLargeText()
    ? {}
    : { hasMetronome: isCprGuide(guide) || !!step?.metronome, timerId: step?.timer?.id };
  const header = (
    <ScreenHeader
      leading={<IconButton label="Close" icon={X} variant="secondary" onPress={goBack} />}
      action={
        <IconButton
          label={isReading ? 'Stop reading aloud' : 'Read aloud'}
          icon={Volume2}
          variant={isReading ? 'primary' : 'secondary'}
          style={styles.readAloudButton}
          onPress={toggleReading}
        />
      }
    />
  );
  const footer = (
    <>
      {step && pinnedCare.timerId !== undefined && <TimerControl guideId={guide.id} step={step} />}
      {pinnedCare.hasMetronome && <MetronomePanel guide={guide} />}
      <StepNavigation guide={guide} stepOrder={stepOrder} />
    </>
  );
  return (
    <PinnedCareContext value={pinnedCare}>
      <ScreenFrame
        header={header}
        footer={footer}
        paddingTop={useSafeAreaInsets().top}
        isScrollable={false}
      >
        {/* The key returns the scroll position to the top for each step. */}
        <ScrollView key={stepOrder} contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.body]}>
          {hasFailed && (
            <Banner
              tone="amber"
              icon={VolumeX}
              title="This phone could not read aloud"
              message="Ask someone to read the steps to you."
              isAlert
            />
          )}
          <StepProgress guide={guide} stepOrder={stepOrder} />
          {step ? <StepPage guide={guide} step={step} /> : <ClosingPage guide={guide} />}
        </ScrollView>
      </ScreenFrame>
    </PinnedCareContext>
  );
}

export function StepModeScreen(): ReactElement {
  const { guideId, step } = useLocalSearchParams<{ guideId: string; step?: string }>();
  const guide = findFirstAidGuide(guideId);
  if (!guide) return <NotFoundScreen />;
  const stepOrder = Number(step);
  const isValid =
    Number.isInteger(stepOrder) && stepOrder >= 1 && stepOrder <= guide.steps.length + 1;
  return <StepMode guide={guide} stepOrder={isValid ? stepOrder : 1} />;
}

const styles = StyleSheet.create({
  body: { gap: 14 },
  readAloudButton: { marginRight: 6 },
  backButton: { flexGrow: 1, minHeight: 64 },
  nextButton: { flexGrow: 3, minHeight: 64 },
});
