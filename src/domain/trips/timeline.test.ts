import { formatClockTime } from '../time-format';
import { getRecordedClockTime, groupTimeline, type NoteItem, type PhotoItem } from './timeline';

/** `time` is the day of June 2027 and the UTC time, such as `01T10:00`. */
function buildBaseItem(time: string) {
  return { id: time, occurredAt: Date.parse(`2027-06-${time}Z`), utcOffsetMinutes: 0 };
}

function buildPhoto(time: string): PhotoItem {
  return { ...buildBaseItem(time), kind: 'photo', filePath: '' };
}

function buildNote(time: string): NoteItem {
  return { ...buildBaseItem(time), kind: 'text', text: '' };
}

test.each([
  [345, '04:45'],
  [-420, '16:00'],
])(
  'shows 23:00 UTC, recorded at an offset of %i minutes, as %s',
  (utcOffsetMinutes, expectedText) => {
    const note = { ...buildNote('01T23:00'), utcOffsetMinutes };

    expect(formatClockTime(getRecordedClockTime(note), true)).toBe(expectedText);
  },
);

test('groups an item under the day of the time zone that it was recorded in', () => {
  const [row] = groupTimeline([{ ...buildNote('01T23:00'), utcOffsetMinutes: 480 }]);

  expect(row?.calendarDate).toBe('2027-06-02');
});

test('marks the first and last row of each day', () => {
  const rows = groupTimeline(['02T09:00', '02T00:00', '01T23:59'].map(buildNote));

  expect(rows.map((row) => [row.isFirstOfDay, row.isLastOfDay])).toEqual([
    [true, false],
    [false, true],
    [true, true],
  ]);
});

test.each([
  ['fills rows of three', ['01T10:03', '01T10:02', '01T10:01', '01T10:00'].map(buildPhoto), [3, 1]],
  ['separates photos more than 10 minutes apart', ['01T10:11', '01T10:00'].map(buildPhoto), [1, 1]],
  ['separates photos at midnight', ['02T00:01', '01T23:59'].map(buildPhoto), [1, 1]],
  [
    'separates photos around a note',
    [buildPhoto('01T10:02'), buildNote('01T10:01'), buildPhoto('01T10:00')],
    [1, 0, 1],
  ],
])('%s', (_, items, expectedPhotoCounts) => {
  expect(groupTimeline(items).map((row) => row.photos.length)).toEqual(expectedPhotoCounts);
});
