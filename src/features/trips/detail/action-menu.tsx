import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../ui/button';
import { IconTile, type IconComponent } from '../../../ui/icon';
import { ListGroup, ListRow } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN, useColors, type Tone } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

const TRANSITION_MS = 180;
const PANEL_RADIUS = 26;

export interface MenuAction {
  label: string;
  icon: IconComponent;
  tone: Tone;
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

/**
 * A bottom menu over its parent. It is not a native modal, because iOS cannot present an alert or
 * a picker while a modal is closing.
 */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Android's back gesture closes the menu instead of the screen.
  usePreventRemove(true, onClose);

  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.scrim} />
      <Touchable
        label="Close menu"
        onPress={onClose}
        style={[styles.outsideArea, { marginTop: insets.top }]}
      />
      <Animated.View
        entering={SlideInDown.duration(TRANSITION_MS)}
        style={[
          styles.panel,
          {
            backgroundColor: colors.background,
            borderColor: colors.border,
            paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN),
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <ListGroup>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                leading={<IconTile icon={action.icon} tone={action.tone} size={36} />}
                trailingIcon={null}
                onPress={() => runAction(action)}
              />
            ))}
          </ListGroup>
        </ScrollView>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  outsideArea: { flex: 1 },
  panel: {
    flexShrink: 1,
    gap: 12,
    paddingTop: 20,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
  content: { gap: 12 },
});
