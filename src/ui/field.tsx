import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Short text opposite the label, such as "Optional". */
  note?: string;
  hint?: string;
  error?: string | null;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap={6} role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color="critical" size={18} />
      <Text variant="caption" color="critical" isStrong>
        {message}
      </Text>
    </Row>
  );
}

/** The label above a form control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, note, hint, error, children } = props;
  return (
    <Column gap={6}>
      <Row isSpread>
        <Text isStrong>{label}</Text>
        {note ? (
          <Text variant="caption" color="textMuted" isTabular>
            {note}
          </Text>
        ) : null}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function useFieldBoxStyle(isActive: boolean, hasError: boolean): ViewStyle & TextStyle {
  const colors = useColors();
  const validBorderColor = isActive ? colors.primary : colors.border;
  return {
    ...styles.box,
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.critical : validBorderColor,
  };
}

const styles = StyleSheet.create({
  error: { alignItems: 'flex-start' },
  box: { minHeight: 52, borderRadius: RADIUS.control, borderWidth: 1.5, paddingHorizontal: 14 },
});
