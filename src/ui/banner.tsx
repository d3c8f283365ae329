import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, TONE_COLORS, useColors, useIsLargeText, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

/** Limits the height of a banner in a footer, which reduces the height of the body. */
const MAX_FONT_SCALE = 1.5;

interface BannerProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  /** The banner reports an event, which a screen reader announces. */
  isAlert?: boolean;
  /** Actions: compact buttons of the `surface` variant. */
  children?: ReactNode;
}

export function Banner(props: BannerProps): ReactElement {
  const { title, message, isAlert, children } = props;
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[props.tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <Column
      gap={10}
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row gap={10} style={styles.content}>
        {!isLargeText && <Icon icon={props.icon} color={foreground} size={19} />}
        <Column isFlexible gap={2}>
          <Text
            variant="caption"
            color={foreground}
            isStrong
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {message ? (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children ? <Row isWrapping>{children}</Row> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: RADIUS.control },
  content: { alignItems: 'flex-start' },
});
