import type { ReactElement } from 'react';

import type { Guide } from '../../content/schemas';
import { Column } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { getGuideCategory } from './guide-category';

export function GuideHeading({ guide }: { guide: Guide }): ReactElement {
  const { label, tone, icon } = getGuideCategory(guide);
  return (
    <Column gap={6}>
      <Tag label={label} tone={tone} icon={icon} />
      <Text variant="largeTitle" role="heading">
        {guide.title}
      </Text>
    </Column>
  );
}
