import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CareBar } from '../../common/care/care-bar';
import { ScreenToolsContext, SignalBar } from '../../common/signals/signal-bar';
import type { SignalTool } from '../../common/signals/signal-state';
import { SCREEN_MARGIN } from '../../ui/theme';
import { DarkTheme } from '../../ui/theme-provider';

const FOOTER_PADDING = 12;

interface NightScreenProps {
  /** The tools that `footer` stops. */
  tools: readonly SignalTool[];
  footer: ReactNode;
  children: ReactNode;
}

/** A full screen that is black in both themes, which switches an OLED display's pixels off. */
export function NightScreen({ tools, footer, children }: NightScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingBottom = Math.max(insets.bottom, FOOTER_PADDING);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {/* A mounted `StatusBar` also applies to the screens above this one. */}
      {isFocused && <StatusBar style="light" />}
      <DarkTheme>
        {children}
        <CareBar />
        <ScreenToolsContext value={tools}>
          <SignalBar />
        </ScreenToolsContext>
        <View style={styles.footer}>{footer}</View>
      </DarkTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000' },
  footer: { paddingTop: FOOTER_PADDING, paddingHorizontal: SCREEN_MARGIN },
});
