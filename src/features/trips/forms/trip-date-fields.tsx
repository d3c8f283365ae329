import type { ReactElement } from 'react';

import type { Form } from '../../../common/forms/use-form';
import {
  parseCalendarDate,
  toCalendarDate,
  toTimeOfDay,
} from '../../../domain/trips/calendar-date';
import type { TripFormValues } from '../../../domain/trips/trip-schemas';
import { DateField } from '../../../ui/date-field';

const DEFAULT_RETURN_TIME = '18:00';

/** The return time belongs to the end date, so it sets that date and is cleared with it. */
export function TripDateFields({ form }: { form: Form<TripFormValues> }): ReactElement {
  const { values, errors, setValue } = form;
  const startDate = parseCalendarDate(values.startDate);
  const returnDate = values.endDate ?? values.startDate;

  function clearEndDate(): void {
    setValue('endDate', null);
    setValue('expectedReturnTime', null);
  }

  function setReturnTime(time: Date): void {
    setValue('endDate', returnDate);
    setValue('expectedReturnTime', toTimeOfDay(time));
  }

  return (
    <>
      <DateField
        label="Start date"
        mode="date"
        value={startDate}
        defaultValue={startDate}
        onChange={(date) => setValue('startDate', toCalendarDate(date))}
      />
      <DateField
        label="End date"
        note="Optional"
        mode="date"
        value={values.endDate === null ? null : parseCalendarDate(values.endDate)}
        defaultValue={startDate}
        minimumDate={parseCalendarDate(values.startDate, '00:00')}
        error={errors.endDate}
        onChange={(date) => setValue('endDate', toCalendarDate(date))}
        onClear={clearEndDate}
      />
      <DateField
        label="Expected return time"
        note="Optional"
        hint="On the end date, for your trip plan."
        mode="time"
        value={
          values.expectedReturnTime === null
            ? null
            : parseCalendarDate(returnDate, values.expectedReturnTime)
        }
        defaultValue={parseCalendarDate(returnDate, DEFAULT_RETURN_TIME)}
        onChange={setReturnTime}
        onClear={() => setValue('expectedReturnTime', null)}
      />
    </>
  );
}
