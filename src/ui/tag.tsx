import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, TONE_COLORS, useColors, type Tone } from './theme';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
  isHeading?: boolean;
}

export function Tag({ label, tone, icon, isHeading }: TagProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={6} style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={15} />}
      <Text variant="caption" color={foreground} isStrong role={isHeading ? 'heading' : undefined}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});
