import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { goBack } from './go-back';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';

/** An iOS sheet starts below the status bar and needs padding for its grabber only. */
const IOS_GRABBER_HEIGHT = 14;

/** Before iOS 26, a full-height sheet puts the status bar on a black backdrop. */
function hasBlackBackdrop(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 26;
}

interface SheetScreenProps extends ScreenContentProps {
  title: string;
}

/** A sheet with its own title and Close button. Its route belongs in `SHEET_GROUP`. */
export function SheetScreen({ title, ...content }: SheetScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const header = (
    <Row style={styles.header}>
      {hasBlackBackdrop() && <StatusBar style="light" />}
      <Text variant="largeTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label="Close" variant="secondary" onPress={goBack} />
    </Row>
  );
  return (
    <ScreenFrame
      {...content}
      paddingTop={Platform.OS === 'ios' ? IOS_GRABBER_HEIGHT : insets.top}
      header={header}
      isFooterAboveKeyboard
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6, paddingBottom: 8 },
  title: { flex: 1 },
});
