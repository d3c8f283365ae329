import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SCREEN_MARGIN, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** The header does not scroll, so its text grows less than the body's. */
export const HEADER_MAX_FONT_SCALE = 1.3;

function ShareHelpButton(): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label="Share help"
      onPress={() => router.navigate('/share-help')}
      style={[styles.shareHelp, { backgroundColor: colors.danger }]}
    >
      <Icon icon={Send} color="onDanger" size={18} />
      <Text color="onDanger" isStrong maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        Share help
      </Text>
    </Touchable>
  );
}

interface ScreenHeaderProps {
  leading: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ leading, action }: ScreenHeaderProps): ReactElement {
  return (
    <Row isSpread gap={4} style={styles.header}>
      {leading}
      <Row gap={2} style={styles.actions}>
        {action}
        <ShareHelpButton />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 6, paddingBottom: 8 },
  actions: { marginLeft: 'auto' },
  shareHelp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 15,
    borderRadius: RADIUS.pill,
  },
});
