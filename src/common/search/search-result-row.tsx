import { memo, type ReactElement } from 'react';

import type { Guide } from '../../content/schemas';
import { ListCell, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { TONE_COLORS } from '../../ui/theme';
import { getGuideCategory } from '../guides/guide-category';
import { GuideIconTile } from '../guides/guide-row';
import { openGuide } from '../guides/open-guide';

interface SearchResultRowProps {
  guide: Guide;
  reason: string;
  isFirst: boolean;
  isLast: boolean;
}

export const SearchResultRow = memo(function SearchResultRow(
  props: SearchResultRowProps,
): ReactElement {
  const { guide, reason } = props;
  const category = getGuideCategory(guide);
  return (
    <ListCell isFirst={props.isFirst} isLast={props.isLast}>
      <ListRow
        title={guide.title}
        label={`${guide.title}, ${category.label}, ${reason}`}
        leading={<GuideIconTile guide={guide} />}
        onPress={() => openGuide(guide)}
      >
        <Text variant="caption" color="textMuted">
          <Text variant="caption" color={TONE_COLORS[category.tone].foreground} isStrong>
            {category.label}
          </Text>
          {` · ${reason}`}
        </Text>
      </ListRow>
    </ListCell>
  );
});
