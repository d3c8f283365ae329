import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import { use, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export const TABS = [
  { routeName: '(guides)', label: 'Guides', icon: BookOpen },
  { routeName: 'first-aid', label: 'First Aid', icon: BriefcaseMedical },
  { routeName: 'sos', label: 'SOS', icon: Siren },
  { routeName: 'contacts', label: 'Contacts', icon: Phone },
  { routeName: 'trips', label: 'Trips', icon: Route },
];

/** Five labels share a 320-point screen. */
const LABEL_MAX_FONT_SCALE = 1.15;

// VoiceOver announces a tab only inside a container with the tab bar trait, which no `role` sets.
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // The selected tab's stack listens for `tabPress` and returns to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      // View flattening would otherwise mount the tabs outside this container.
      collapsable={false}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface },
        { borderColor: colors.border },
      ]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryMuted : colors.surface },
              ]}
            >
              <Icon icon={icon} color={color} size={22} />
            </View>
            <Text
              variant="small"
              color={color}
              isStrong={isSelected}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 5 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});
