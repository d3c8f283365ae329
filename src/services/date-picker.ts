import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** Tints the iOS calendar. The Android dialog takes its tint from the activity's theme. */
  accentColor: string;
  onChange: (value: Date) => void;
  /** The picker has finished and must be unmounted. An inline time picker never calls this. */
  onClose: () => void;
}

export interface DatePickerService {
  /** Mounted below its field while open: inline on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}
