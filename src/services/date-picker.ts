import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  /** The picker has finished and must be unmounted. An inline time picker never calls this. */
  onClose: () => void;
}

export interface DatePickerService {
  /** Mounted below its field while open: inline on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}
