import { groupTimeline, type NoteItem, type PhotoItem } from './timeline';

function buildPhoto(localTime: string): PhotoItem {
  return {
    kind: 'photo',
    id: localTime,
    filePath: '',
    occurredAt: Date.parse(`2027-06-${localTime}`),
  };
}

function buildNote(localTime: string): NoteItem {
  return { kind: 'text', id: localTime, text: '', occurredAt: Date.parse(`2027-06-${localTime}`) };
}

test('marks the first and last row of each local day', () => {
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
