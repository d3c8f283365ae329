import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MutedInstrumentText } from '../../../common/signals/instrument';
import { Icon, type IconComponent } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DARK_COLORS, RADIUS, useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface StrobeOptionProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  /** Makes the option a switch. Without it, the option is a button. */
  isOn?: boolean;
  onPress: () => void;
}

export function StrobeOption(props: StrobeOptionProps): ReactElement {
  const { icon, title, subtitle, isOn } = props;
  const isLargeText = useIsLargeText();
  const color = isOn ? 'signal' : 'onInstrument';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => props.onPress()}
      style={[styles.option, isOn && styles.selected]}
    >
      {!isLargeText && <Icon icon={icon} color={color} size={22} />}
      <Column isFlexible>
        <Text color={color} isStrong>
          {title}
        </Text>
        <MutedInstrumentText>{subtitle}</MutedInstrumentText>
      </Column>
      {isOn !== undefined && (
        <Text variant="caption" color={color} isStrong>
          {isOn ? 'On' : 'Off'}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: DARK_COLORS.surfaceMuted,
    backgroundColor: DARK_COLORS.background,
  },
  selected: { borderColor: DARK_COLORS.signal, backgroundColor: DARK_COLORS.seriousMuted },
});
