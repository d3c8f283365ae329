import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSignalState } from '../../../common/signals/use-signal-state';
import { useStores } from '../../../common/stores-context';
import { DISTRESS_PATTERN_IDS } from '../../../domain/signals/distress-patterns';
import { Column } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { PATTERN_DETAILS } from './pattern-details';

const PATTERN_OPTIONS = DISTRESS_PATTERN_IDS.map((value) => ({
  value,
  label: PATTERN_DETAILS[value].name,
}));

/** The choice of distress pattern, and its meaning. */
export function PatternPicker(): ReactElement {
  const { signals } = useStores();
  const selectedId = useSignalState((state) => state.distress.patternId);
  return (
    <Column gap={8}>
      <SegmentedControl
        label="Pattern"
        options={PATTERN_OPTIONS}
        value={selectedId}
        onChange={(patternId) => signals.updateDistress({ patternId })}
      />
      <Text variant="caption" color="textMuted" isCentered style={styles.meaning}>
        {PATTERN_DETAILS[selectedId].meaning}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the layout does not move with the selection.
  meaning: { minHeight: 38, paddingHorizontal: 12 },
});
