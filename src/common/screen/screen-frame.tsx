import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, useColors } from '../../ui/theme';
import { CareBar } from '../care/care-bar';
import { SignalBar } from '../signals/signal-bar';
import { ErrorBoundary } from './error-boundary';
import { useIsInsideTabs } from './inside-tabs-context';

const FOOTER_PADDING = 12;
/** Space below the focused field for its error message. */
const FOCUSED_FIELD_MARGIN = 48;

export interface ScreenContentProps {
  /** The main actions. They stay visible below the body, and above the keyboard. */
  footer?: ReactNode;
  /** `false` when `children` is a virtualized list, which then uses `SCREEN_CONTENT_STYLE`. */
  isScrollable?: boolean;
  children: ReactNode;
}

interface ScreenFrameProps extends ScreenContentProps {
  header: ReactNode;
  paddingTop: number;
  isFooterAboveKeyboard?: boolean;
}

/** The header, the body, the bars of running signals and timers, and the footer. */
export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { footer, isScrollable = true, isFooterAboveKeyboard = Boolean(footer) } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsInsideTabs() ? 0 : insets.bottom;
  const [dockHeight, setDockHeight] = useState(0);
  const bottomPadding = footer ? Math.max(bottomInset, FOOTER_PADDING) : bottomInset;
  // The keyboard covers a fixed dock whole, and only the safe area padding of a dock above it.
  const coveredDockHeight = isFooterAboveKeyboard
    ? Math.max(0, bottomPadding - FOOTER_PADDING)
    : dockHeight;
  const coveredHeight = coveredDockHeight + (use(BottomTabBarHeightContext) ?? 0);

  return (
    // An iOS form sheet resizes a scroll view that is its direct child; this view stays between.
    <View
      collapsable={false}
      style={[styles.fill, { paddingTop: props.paddingTop, backgroundColor: colors.background }]}
    >
      {props.header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.body]}
          bottomOffset={dockHeight - coveredDockHeight + FOCUSED_FIELD_MARGIN}
          extraKeyboardSpace={-coveredHeight}
          keyboardShouldPersistTaps="handled"
        >
          {props.children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{props.children}</View>
      )}
      <KeyboardStickyView
        enabled={isFooterAboveKeyboard}
        offset={{ opened: coveredHeight }}
        onLayout={(event) => setDockHeight(event.nativeEvent.layout.height)}
        style={{ paddingBottom: bottomPadding, backgroundColor: colors.background }}
      >
        {/* Every screen has the bars, the error screen too, so their errors must not reach it. */}
        <ErrorBoundary renderFallback={() => null}>
          <CareBar />
        </ErrorBoundary>
        <ErrorBoundary renderFallback={() => null}>
          <SignalBar />
        </ErrorBoundary>
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
        ) : null}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24 },
  body: { gap: 14 },
  footer: {
    gap: 10,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

export const SCREEN_CONTENT_STYLE = styles.content;
