import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useColors, useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** The bar does not scroll, so its text grows less than the body's. */
export const CARE_BAR_MAX_FONT_SCALE = 1.25;

interface CareBarRowProps {
  title: string;
  /** The running time. */
  reading: ReactNode;
  message: string | null;
  isUrgent: boolean;
  /** The accessible name of the row, which opens another screen. */
  label: string;
  leading: ReactNode;
  action?: ReactNode;
  onPress: () => void;
}

export function CareBarRow(props: CareBarRowProps): ReactElement {
  const { message, isUrgent, action } = props;
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const color = isUrgent ? 'onSignal' : 'onInstrument';
  const textProps = { color, maxFontSizeMultiplier: CARE_BAR_MAX_FONT_SCALE } as const;
  return (
    <Row
      gap={0}
      style={[styles.row, { backgroundColor: isUrgent ? colors.signal : colors.instrument }]}
    >
      <Touchable label={props.label} onPress={props.onPress} style={styles.target}>
        {!(isLargeText && message) && props.leading}
        <Column isFlexible>
          <Row isSpread>
            <Text {...textProps} isStrong>
              {props.title}
            </Text>
            <Text {...textProps} isStrong isTabular>
              {props.reading}
            </Text>
          </Row>
          {message ? (
            <Text {...textProps} variant="caption">
              {message}
            </Text>
          ) : null}
        </Column>
        {!action && <Icon icon={ChevronRight} color={color} />}
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.control, paddingRight: 4 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 5,
  },
});
