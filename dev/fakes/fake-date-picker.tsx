import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/date-picker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, onChange, onClose } = props;

  function handleChange(text: string): void {
    const date = parse(text, INPUT_FORMATS[mode], value);
    if (!isValid(date)) return;
    onChange(date);
    if (mode === 'date') onClose();
  }

  return (
    <input
      aria-label={`System ${mode} picker`}
      type={mode}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      min={minimumDate && mode === 'date' ? format(minimumDate, INPUT_FORMATS.date) : undefined}
      onChange={(event) => handleChange(event.target.value)}
      style={{ font: '17px system-ui', padding: 14, borderRadius: 14, border: '1px dashed gray' }}
    />
  );
}
