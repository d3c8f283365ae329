import { memo, type ReactElement } from 'react';

import type { Guide } from '../../content/schemas';
import type { MatchReason } from '../../content/search/match-reason';
import { ListCell, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { TONE_COLORS } from '../../ui/theme';
import { getGuideCategory } from '../guides/guide-category';
import { GuideIconTile } from '../guides/guide-row';
import { openGuide } from '../guides/open-guide';

interface SearchResultRowProps {
  guide: Guide;
  reason: MatchReason;
  isFirst: boolean;
  isLast: boolean;
}

function formatReason({ fieldName, text }: MatchReason): string {
  return fieldName === 'title' ? 'Matches the title' : `Matches “${text}”`;
}

export const SearchResultRow = memo(function SearchResultRow(
  props: SearchResultRowProps,
): ReactElement {
  const { guide } = props;
  const category = getGuideCategory(guide);
  const reasonText = formatReason(props.reason);
  return (
    <ListCell isFirst={props.isFirst} isLast={props.isLast}>
      <ListRow
        title={guide.title}
        label={`${guide.title}, ${category.label}, ${reasonText}`}
        leading={<GuideIconTile guide={guide} />}
        onPress={() => openGuide(guide)}
      >
        <Text variant="caption" color="textMuted">
          <Text variant="caption" color={TONE_COLORS[category.tone].foreground} isStrong>
            {category.label}
          </Text>
          {` · ${reasonText}`}
        </Text>
      </ListRow>
    </ListCell>
  );
});
