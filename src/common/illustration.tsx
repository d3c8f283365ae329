import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ILLUSTRATIONS } from '../content/generated/illustrations';

interface IllustrationProps {
  name: string;
  /** Hidden from screen readers. */
  isDecorative?: boolean;
  /** By default the image fills its parent's width at its own aspect ratio. It crops to fit. */
  style?: StyleProp<ViewStyle>;
}

export function Illustration(props: IllustrationProps): ReactElement | null {
  const { name, isDecorative, style } = props;
  const illustration = ILLUSTRATIONS[name];
  if (!illustration) return null;
  return (
    <View
      aria-hidden={isDecorative}
      style={[styles.frame, { aspectRatio: illustration.aspectRatio }, style]}
    >
      <Image
        source={illustration.source}
        accessible={!isDecorative}
        accessibilityLabel={illustration.altText}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden' },
});
