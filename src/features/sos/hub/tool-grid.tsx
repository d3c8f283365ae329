import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, type IconComponent } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, useColors, useIsLargeText, type Tone } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface ToolCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Makes the card a switch. Without it, the card is a button. */
  isOn?: boolean;
  onPress: () => void;
}

function ToolCard(props: ToolCardProps): ReactElement {
  const { title, subtitle, isOn } = props;
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isSwitch = isOn !== undefined;
  const colorStyle = isOn
    ? { backgroundColor: colors.signal, borderColor: colors.signal }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      label={title}
      accessibilityHint={isSwitch ? undefined : subtitle}
      aria-checked={isOn}
      onPress={() => props.onPress()}
      style={[styles.card, isLargeText ? styles.wideCard : styles.halfCard, colorStyle]}
    >
      <IconTile icon={props.icon} tone={props.tone} />
      <Column isFlexible={isLargeText}>
        <Text variant="step" color={isOn ? 'onSignal' : 'text'} isStrong>
          {title}
        </Text>
        <Text variant="caption" color={isOn ? 'onSignal' : 'textMuted'}>
          {subtitle}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Two columns also on a narrow screen, so that all four tools show without scrolling. */
export function ToolGrid({ tools }: { tools: ToolCardProps[] }): ReactElement {
  return (
    <Row isWrapping gap={10} style={styles.grid}>
      {tools.map((tool) => (
        <ToolCard key={tool.title} {...tool} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: { gap: 12, padding: 13, borderRadius: RADIUS.card, borderWidth: 1 },
  halfCard: { flexBasis: '40%', flexGrow: 1, paddingRight: 4 },
  wideCard: { width: '100%', flexDirection: 'row', alignItems: 'center' },
});
