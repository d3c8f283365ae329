import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { goBack } from './go-back';
import { HEADER_MAX_FONT_SCALE } from './screen-header';

export function BackButton({ color = 'primary' }: { color?: ColorName }): ReactElement {
  return (
    <Touchable label="Back" onPress={goBack} style={styles.button}>
      <Icon icon={ChevronLeft} color={color} size={26} />
      <Text color={color} isStrong maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        Back
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', marginLeft: -8, paddingRight: 4 },
});
