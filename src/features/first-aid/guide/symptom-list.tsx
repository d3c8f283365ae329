import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';

export function SymptomList({ symptoms }: { symptoms: readonly string[] }): ReactElement {
  const colors = useColors();
  return (
    <Row isWrapping gap={5} role="list" aria-label="Symptoms">
      {symptoms.map((symptom) => (
        <View
          key={symptom}
          role="listitem"
          style={[styles.symptom, { backgroundColor: colors.surfaceMuted }]}
        >
          <Text variant="caption">{symptom}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  symptom: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 5, borderRadius: 10 },
});
