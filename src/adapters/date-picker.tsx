import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, useColorScheme } from 'react-native';

import type { DatePickerProps, DatePickerService } from '../services/date-picker';
import { uses24HourClock } from './locale';
import { logRejection } from './utils/log-failure';

/** UIDatePicker follows the device's clock format by itself. */
function InlineDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, accentColor, onChange, onClose } = props;
  const colorScheme = useColorScheme();

  function handleValueChange(_event: unknown, selectedValue: Date): void {
    onChange(selectedValue);
    // The calendar's month and year wheels also report a change, with the day of the month kept.
    if (mode === 'date' && selectedValue.getDate() !== value.getDate()) onClose();
  }

  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      accentColor={accentColor}
      themeVariant={colorScheme === 'dark' ? 'dark' : 'light'}
      onValueChange={handleValueChange}
    />
  );
}

/**
 * Uses the imperative API, because the library's component resets its open dialog whenever a
 * handler's identity changes. The dialog takes its light or dark theme from the activity.
 */
function DialogDatePicker({ mode, value, minimumDate, onChange, onClose }: DatePickerProps): null {
  const finishDialog = useEffectEvent((selectedValue?: Date) => {
    if (selectedValue) onChange(selectedValue);
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, selectedValue) => finishDialog(selectedValue),
      onDismiss: () => finishDialog(),
      onError: () => finishDialog(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => logRejection('DateTimePickerAndroid.dismiss', DateTimePickerAndroid.dismiss(mode));
  }, [mode]);

  return null;
}

export function createDatePickerService(): DatePickerService {
  return { DatePicker: Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker };
}
