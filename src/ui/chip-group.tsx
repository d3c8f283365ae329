import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';

interface ChipGroupProps {
  label: string;
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Chips that fill their row. Four chips wrap two and two, never three and one. */
export function ChipGroup({ label, role, children }: ChipGroupProps): ReactElement {
  const cells = Children.toArray(children).map((chip, index) => (
    <Column key={index} style={styles.growing}>
      {chip}
    </Column>
  ));
  const middleIndex = Math.ceil(cells.length / 2);
  return (
    <Row isWrapping role={role} aria-label={label}>
      <Row isWrapping style={styles.growing}>
        {cells.slice(0, middleIndex)}
      </Row>
      <Row isWrapping style={styles.growing}>
        {cells.slice(middleIndex)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, maxWidth: '100%' },
});
