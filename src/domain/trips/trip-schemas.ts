import * as v from 'valibot';

import { exceedsCharacterLimit } from '../text-length';

export const MAX_TRIP_TITLE_CHARACTERS = 60;
export const MAX_TRIP_NOTES_CHARACTERS = 2000;
export const MAX_NOTE_CHARACTERS = 5000;

function createTextSchema(maxCharacters: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => !exceedsCharacterLimit(text, maxCharacters),
      `That is too long. The limit is ${maxCharacters} characters.`,
    ),
  );
}

export const tripFormSchema = v.pipe(
  v.object({
    title: v.pipe(createTextSchema(MAX_TRIP_TITLE_CHARACTERS), v.nonEmpty('Enter a title.')),
    startDate: v.pipe(v.string(), v.isoDate()),
    endDate: v.nullable(v.pipe(v.string(), v.isoDate())),
    expectedReturnTime: v.nullable(v.pipe(v.string(), v.isoTime())),
    notes: createTextSchema(MAX_TRIP_NOTES_CHARACTERS),
    shouldActivate: v.boolean(),
  }),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => endDate === null || endDate >= startDate,
      'The end date must be on or after the start date.',
    ),
    ['endDate'],
  ),
);

export type TripFormValues = v.InferOutput<typeof tripFormSchema>;

export const noteFormSchema = v.object({
  text: v.pipe(createTextSchema(MAX_NOTE_CHARACTERS), v.nonEmpty('Write a note first.')),
});
