import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  background?: ColorName;
  /** No padding, for rows or an image that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useCardStyle({ background = 'surface', isFlush, style }: CardProps): StyleProp<ViewStyle> {
  const colors = useColors();
  const borderColor = background === 'surface' ? colors.border : colors[background];
  return [
    styles.card,
    !isFlush && styles.padded,
    { backgroundColor: colors[background], borderColor },
    style,
  ];
}

export function Card(props: CardProps): ReactElement {
  return <View style={useCardStyle(props)}>{props.children}</View>;
}

interface TouchableCardProps extends CardProps {
  label: string;
  onPress: () => void;
}

export function TouchableCard(props: TouchableCardProps): ReactElement {
  return (
    <Touchable label={props.label} onPress={() => props.onPress()} style={useCardStyle(props)}>
      {props.children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: 14, gap: 10 },
});
