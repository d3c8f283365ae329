import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FirstAidGuide } from '../../../content/schemas';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';

/** Limits the caption's height, so that the step's text stays visible. */
const MAX_FONT_SCALE = 1.3;

interface StepProgressProps {
  guide: FirstAidGuide;
  /** One more than the last step's on the closing page. */
  stepOrder: number;
}

export function StepProgress({ guide, stepOrder }: StepProgressProps): ReactElement {
  const colors = useColors();
  const stepCount = guide.steps.length;
  return (
    <Column gap={8}>
      <Row gap={4} aria-hidden>
        {guide.steps.map(({ order }) => (
          <View
            key={order}
            style={[
              styles.segment,
              { backgroundColor: order <= stepOrder ? colors.primary : colors.border },
            ]}
          />
        ))}
      </Row>
      <Row isSpread>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} isStrong>
          {guide.title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
          {stepOrder > stepCount ? 'After the steps' : `Step ${stepOrder} of ${stepCount}`}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: 3 },
});
