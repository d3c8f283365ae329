import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../../ui/card';
import { Icon, IconTile, type IconComponent } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors, useIsLargeText, type Tone } from '../../../ui/theme';

interface StartCardProps {
  title: string;
  subtitle: string;
  /** The accessible name. */
  label: string;
  icon: IconComponent;
  tone: Tone;
  actionIcon: IconComponent;
  onPress: () => void;
}

/** A card that starts the metronome or a timer, or records an event. All of it is the target. */
export function StartCard(props: StartCardProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <TouchableCard label={props.label} onPress={props.onPress} style={styles.card}>
      {!isLargeText && <IconTile icon={props.icon} tone={props.tone} />}
      <Column isFlexible>
        <Text isStrong>{props.title}</Text>
        <Text variant="caption" color="textMuted">
          {props.subtitle}
        </Text>
      </Column>
      <View style={[styles.action, { backgroundColor: colors.text }]}>
        <Icon icon={props.actionIcon} color="surface" />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: 22,
  },
});
