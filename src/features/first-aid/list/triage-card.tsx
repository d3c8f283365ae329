import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, useColors, useIsLargeText } from '../../../ui/theme';

const TITLE = 'Not sure what is wrong?';

export function TriageCard(): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <TouchableCard
      label={TITLE}
      background="instrument"
      onPress={() => router.navigate('/triage')}
      style={styles.card}
    >
      {!isLargeText && (
        <View style={[styles.tile, { backgroundColor: colors.signal }]}>
          <Icon icon={CircleQuestionMark} color="onSignal" size={22} />
        </View>
      )}
      <Column isFlexible gap={1}>
        <Text color="onInstrument" isStrong>
          {TITLE}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="onInstrument">
            Answer a few questions
          </Text>
        )}
      </Column>
      <Icon icon={ChevronRight} color="onInstrument" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  tile: { padding: 10, borderRadius: RADIUS.small },
});
