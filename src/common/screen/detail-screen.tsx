import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { goBack } from './go-back';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';
import { HEADER_MAX_FONT_SCALE, ScreenHeader } from './screen-header';

interface DetailScreenProps extends ScreenContentProps {
  headerAction?: ReactNode;
}

function BackButton(): ReactElement {
  return (
    <Touchable label="Back" onPress={goBack} style={styles.backButton}>
      <Icon icon={ChevronLeft} color="primary" size={26} />
      <Text color="primary" isStrong maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        Back
      </Text>
    </Touchable>
  );
}

/** A pushed screen: "Back" beside "Share help". The body carries the title. */
export function DetailScreen({ headerAction, ...content }: DetailScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...content}
      paddingTop={useSafeAreaInsets().top}
      header={<ScreenHeader leading={<BackButton />} action={headerAction} />}
    />
  );
}

const styles = StyleSheet.create({
  backButton: { flexDirection: 'row', alignItems: 'center', marginLeft: -8, paddingRight: 4 },
});
