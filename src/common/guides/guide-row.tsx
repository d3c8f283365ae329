import { memo, type ReactElement } from 'react';

import { isFirstAidGuide } from '../../content/library';
import type { Guide } from '../../content/schemas';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list';
import { getGuideCategory } from './guide-category';
import { GUIDE_ICONS } from './guide-icons';
import { openGuide } from './open-guide';

export function GuideIconTile({ guide }: { guide: Guide }): ReactElement {
  const { tone, icon } = getGuideCategory(guide);
  return <IconTile icon={isFirstAidGuide(guide) ? GUIDE_ICONS[guide.icon] : icon} tone={tone} />;
}

export const GuideRow = memo(function GuideRow({ guide }: { guide: Guide }): ReactElement {
  return (
    <ListRow
      title={guide.title}
      subtitle={guide.summary}
      leading={<GuideIconTile guide={guide} />}
      onPress={() => openGuide(guide)}
    />
  );
});
