import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GuideHeading } from '../../common/guides/guide-heading';
import { GuideLinks } from '../../common/guides/guide-links';
import { GuideStep } from '../../common/guides/guide-step';
import { DetailScreen } from '../../common/screen/detail-screen';
import { NotFoundScreen } from '../../common/screen/not-found-screen';
import { useUsageEvent } from '../../common/usage/use-usage-event';
import { findCampingGuide } from '../../content/library';
import type { CampingGuide } from '../../content/schemas';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

function CampingGuideDetail({ guide }: { guide: CampingGuide }): ReactElement {
  useUsageEvent({ targetType: 'camping', targetId: guide.id });
  return (
    <DetailScreen>
      <Column gap={2}>
        <GuideHeading guide={guide} />
        <Text color="textMuted">{guide.summary}</Text>
      </Column>
      <Column gap={24}>
        <Column gap={16}>
          {guide.steps.map((step) => (
            <GuideStep key={step.order} step={step} tone="green" />
          ))}
        </Column>
        <GuideLinks guide={guide} />
      </Column>
    </DetailScreen>
  );
}

export function CampingGuideScreen(): ReactElement {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const guide = findCampingGuide(guideId);
  return guide ? <CampingGuideDetail guide={guide} /> : <NotFoundScreen />;
}
