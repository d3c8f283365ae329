import { router, useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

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
import { Column } from '../../../ui/layout';
import { DoNotCard, FarFromHelpCard, GetHelpCard } from './advice-cards';
import { SymptomList } from './symptom-list';

function FirstAidGuideDetail({ guide }: { guide: FirstAidGuide }): ReactElement {
  useUsageEvent({ targetType: 'firstaid', targetId: guide.id });
  const { tone } = SEVERITY_APPEARANCES[guide.severity];
  const footer = (
    <Button
      label="Call emergency"
      icon={Phone}
      variant="danger"
      onPress={() => router.push('/emergency-contacts')}
    />
  );
  return (
    <DetailScreen footer={footer}>
      <Column gap={8}>
        <GuideHeading guide={guide} />
        <SymptomList symptoms={guide.symptoms} />
      </Column>
      <Column gap={24}>
        <Column gap={16}>
          {guide.steps.map((step) => (
            <GuideStep key={step.order} step={step} tone={tone} />
          ))}
        </Column>
        <Column gap={12}>
          <DoNotCard guide={guide} />
          <GetHelpCard guide={guide} />
          <FarFromHelpCard guide={guide} />
        </Column>
        <GuideLinks guide={guide} />
      </Column>
    </DetailScreen>
  );
}

export function FirstAidGuideScreen(): ReactElement {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const guide = findFirstAidGuide(guideId);
  return guide ? <FirstAidGuideDetail guide={guide} /> : <NotFoundScreen />;
}
