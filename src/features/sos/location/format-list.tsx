import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCopyText } from '../../../common/use-copy-text';
import { formatCoordinates, formatMgrs } from '../../../domain/coordinates';
import type { Coordinates } from '../../../domain/position';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

const MGRS_NAME = 'MGRS grid';

function FormatName({ name }: { name: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted">
      {name}
    </Text>
  );
}

function FormatRow({ name, value }: { name: string; value: string }): ReactElement {
  const copyText = useCopyText();
  // Non-breaking spaces keep each hemisphere letter beside its angle.
  const displayValue = value.replace(/([′″]) /g, '$1\u00A0');
  return (
    <Touchable
      label={`${name}, ${value}`}
      accessibilityHint="Copies it"
      onPress={() => void copyText(value)}
      style={[styles.cell, styles.row]}
    >
      <Column isFlexible>
        <FormatName name={name} />
        <Text variant="step" isStrong>
          {displayValue}
        </Text>
      </Column>
      <Icon icon={Copy} />
    </Touchable>
  );
}

/** The other formats that a rescuer may ask for. A tap copies one. */
export function FormatList({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const mgrs = formatMgrs(coordinates);
  return (
    <ListGroup>
      <FormatRow
        name="Degrees and decimal minutes"
        value={formatCoordinates(coordinates, 'minutes')}
      />
      <FormatRow
        name="Degrees, minutes, seconds"
        value={formatCoordinates(coordinates, 'seconds')}
      />
      {mgrs ? (
        <FormatRow name={MGRS_NAME} value={mgrs} />
      ) : (
        <Column style={styles.cell}>
          <FormatName name={MGRS_NAME} />
          <Text>Not available this near the pole. Give degrees instead.</Text>
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 14, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
