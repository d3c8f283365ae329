import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MutedInstrumentText } from '../../../common/signals/instrument';
import { PATTERN_NAMES } from '../../../common/signals/signal-text';
import { useSignalState } from '../../../common/signals/use-signal-state';
import { useStores } from '../../../common/stores-context';
import { DISTRESS_PATTERN_IDS } from '../../../domain/signals/distress-patterns';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DARK_COLORS, RADIUS, useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { PATTERN_DETAILS } from './pattern-details';

/** The choice of distress pattern and its meaning, on a dark surface. */
export function PatternPicker(): ReactElement {
  const { signals } = useStores();
  const selectedId = useSignalState((state) => state.distress.patternId);
  const isStacked = useIsLargeText();
  return (
    <Column gap={8}>
      <View role="radiogroup" aria-label="Pattern" style={[styles.track, !isStacked && styles.row]}>
        {DISTRESS_PATTERN_IDS.map((patternId) => {
          const isSelected = patternId === selectedId;
          return (
            <Touchable
              key={patternId}
              role="radio"
              label={PATTERN_NAMES[patternId]}
              accessibilityHint={PATTERN_DETAILS[patternId].meaning}
              aria-checked={isSelected}
              onPress={() => signals.updateDistress({ patternId })}
              style={[styles.option, !isStacked && styles.flexible, isSelected && styles.selected]}
            >
              <Text
                variant="caption"
                color={isSelected ? 'signal' : 'onInstrument'}
                isStrong
                isCentered
              >
                {PATTERN_NAMES[patternId]}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <MutedInstrumentText isCentered style={styles.meaning}>
        {PATTERN_DETAILS[selectedId].meaning}
      </MutedInstrumentText>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADIUS.control, backgroundColor: DARK_COLORS.background },
  row: { flexDirection: 'row' },
  flexible: { flexGrow: 1 },
  option: {
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: DARK_COLORS.signal, backgroundColor: DARK_COLORS.seriousMuted },
  // Two lines, so that the layout does not move with the selection.
  meaning: { minHeight: 38, paddingHorizontal: 12 },
});
