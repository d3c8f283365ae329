import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { RowContent, type RowContentProps } from './row-content';
import { RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a rounded group, for a virtualized list. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={index} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  /** Defaults to the title and the subtitle. */
  label?: string;
  role?: 'button' | 'link';
  trailingIcon?: IconComponent | null;
  /** A separate control at the end of the row, in place of `trailingIcon`. */
  action?: ReactNode;
  onPress: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, action, role = 'button', trailingIcon = ChevronRight } = props;
  return (
    <View style={[styles.row, action !== undefined && styles.rowWithAction]}>
      <Touchable
        role={role}
        label={props.label ?? (subtitle ? `${title}, ${subtitle}` : title)}
        onPress={() => props.onPress()}
        style={styles.target}
      >
        <RowContent {...props} />
        {!action && trailingIcon && <Icon icon={trailingIcon} />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithAction: { paddingRight: 6 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 11,
  },
});
