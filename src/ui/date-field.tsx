import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { formatClockTime } from '../domain/time-format';
import { useServices } from '../services/services-context';
import { IconButton } from './button';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface DateFieldProps extends FieldProps {
  mode: 'date' | 'time';
  value: Date | null;
  /** Selected when the picker opens while `value` is `null`. */
  defaultValue: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  /** Makes the field clearable. */
  onClear?: () => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { label, mode, value, defaultValue, onChange, onClear } = props;
  const { datePicker, locale } = useServices();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useFieldBoxStyle(isOpen, Boolean(props.error));

  function formatValue(): string {
    if (!value) return 'Not set';
    if (mode === 'time') return formatClockTime(value.getTime(), locale.uses24HourClock());
    return format(value, 'EEE d MMM yyyy');
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline picker reports no change for the value that it already displays.
    if (!value) onChange(defaultValue);
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <Field label={label} note={props.note} hint={props.hint} error={props.error}>
      <Row gap={0} style={[boxStyle, styles.box]}>
        <Touchable
          label={`${label}, ${formatValue()}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.target}
        >
          <Icon icon={mode === 'date' ? Calendar : Clock} color="primary" />
          <Text variant="step" color={value ? 'text' : 'textMuted'}>
            {formatValue()}
          </Text>
        </Touchable>
        {value && onClear && (
          <IconButton icon={X} label={`Clear ${label.toLowerCase()}`} onPress={clearValue} />
        )}
      </Row>
      {isOpen && (
        <datePicker.DatePicker
          mode={mode}
          value={value ?? defaultValue}
          minimumDate={props.minimumDate}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14 },
});
