import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Image } from 'expo-image';
import { Profiler } from 'react';

import { createFakePhone } from '../../../../tests/support/fake-phone';
import { advanceTime, pressControl } from '../../../../tests/support/render-app';
import { expectWithinBudget } from '../../../../tests/support/render-budget';
import { AppProviders } from '../../../app-providers';
import {
  buildTrip,
  captureClip,
  capturePhoto,
  seedTrip,
  startDatabase,
} from '../../../database/test-support/trip-builders';
import { useDatabase } from '../../../database/database-context';
import { listTimelinePage } from '../../../database/timeline';
import { usePagedQuery } from '../../../database/use-paged-query';
import { groupTimeline } from '../../../domain/trips/timeline';
import { choosePhotoAction, navigateTo, renderTrips } from '../test-support/render-trips';
import { createClipPlayback } from '../voice/clip-playback';
import { TimelineRowView } from './timeline-row-view';

/** The list's height on a 956-point phone, and the shortest possible row. */
const VIEWPORT = { width: 440, height: 720 };
const ROW_HEIGHT = 62;

/** Renders three voice rows, each in its own Profiler. The newest, `clip-0`, is at 10:02. */
async function renderProfiledClips() {
  const { database, disk, mediaStore, services } = await startDatabase();
  await seedTrip(database);
  const clips = [0, 1, 2].map((index) => captureClip(disk, `clip-${index}`));
  clips.forEach(
    ({ entry }, index) => (entry.occurredAt = new Date(2027, 0, 1, 10, 2 - index).getTime()),
  );
  await mediaStore.saveMedia(clips);
  const rows = groupTimeline(await database.read((sql) => listTimelinePage(sql, 'trip', null)));
  const playback = createClipPlayback(services.audio);
  const context = {
    trip: buildTrip(),
    today: '2027-01-01',
    playback,
    isRecording: false,
    onDeleteClip: jest.fn(),
  };
  const renderedIds = new Set<string>();
  jest.useFakeTimers();
  render(
    <AppProviders services={services}>
      {rows.map((row) => (
        <Profiler key={row.item.id} id={row.item.id} onRender={(id) => renderedIds.add(id)}>
          <TimelineRowView row={row} {...context} />
        </Profiler>
      ))}
    </AppProviders>,
  );
  await advanceTime(1);
  return renderedIds;
}

test('render budget: a playback tick re-renders only the playing row', async () => {
  const renderedIds = await renderProfiledClips();
  await pressControl('Play voice note from 10:01');
  renderedIds.clear();

  await advanceTime(500);

  expect(renderedIds).toContain('clip-1');
  expectWithinBudget({
    name: 'Rows re-rendered by playback ticks (count)',
    value: renderedIds.size,
    budget: 1,
  });
});

test('playing a clip stops the previous one', async () => {
  await renderProfiledClips();
  await pressControl('Play voice note from 10:01');

  await pressControl('Play voice note from 10:00');
  await advanceTime(500);

  expect(screen.getByRole('button', { name: /^Pause/ })).toHaveAccessibleName(/10:00$/);
});

test('decodes a grid photo at its display size, without a disk cache', async () => {
  await renderTrips({
    seed: ({ disk, mediaStore }) => mediaStore.saveMedia([capturePhoto(disk, 'photo')]),
  });

  const image = screen.getByRole('button', { name: /^Photo from/ }).findByType(Image);

  expect(image.props).toMatchObject({ allowDownscaling: true, cachePolicy: 'memory' });
});

test('saves a failed photo through "Try again" after the user left the trip', async () => {
  const app = await renderTrips({ settings: { storage: 'full' } });
  await choosePhotoAction('Pick from library');
  await app.closeSystemScreen(true);
  await pressControl('Back');
  await app.setDeviceState({ storage: 'working' });
  await navigateTo('/trips/trip');

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: /^Photo from/ })).toBeOnTheScreen();
});

test('shows "File missing" for a photo and a clip without files', async () => {
  await renderTrips({
    async seed({ disk, mediaStore }) {
      await mediaStore.saveMedia([capturePhoto(disk, 'photo'), captureClip(disk, 'clip')]);
      disk.files.clear();
    },
  });
  await advanceTime(1);

  expect(screen.getAllByText('File missing')).toHaveLength(2);
});

test('returns to the trip after its only photo is deleted', async () => {
  const app = await renderTrips({
    seed: ({ disk, mediaStore }) => mediaStore.saveMedia([capturePhoto(disk, 'photo')]),
  });
  await pressControl(/^Photo from/);

  await pressControl('Delete photo');
  await app.closeSystemScreen(true);

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('opens a photo that was added after the viewer was last open', async () => {
  const app = await renderTrips({
    seed: ({ disk, mediaStore }) => mediaStore.saveMedia([capturePhoto(disk, 'photo')]),
  });
  await pressControl(/^Photo from/);
  await pressControl('Close');
  jest.setSystemTime(new Date(2999, 0, 1, 7, 30));
  await choosePhotoAction('Pick from library');
  await app.closeSystemScreen(true);

  await pressControl('Photo from 07:30');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('collapses long trip notes above the log until the user expands them', async () => {
  await renderTrips({ trips: [{ notes: 'Hut on night four. '.repeat(100) }] });
  const getLineLimit = () => screen.getByText(/^Hut on night four/).props.numberOfLines;
  const collapsedLineLimit = getLineLimit();

  await pressControl('Show all notes');

  expect([collapsedLineLimit, getLineLimit()]).toEqual([3, undefined]);
});

test('updates the day headings on a return to the foreground the next day', async () => {
  const app = await renderTrips({
    seed: ({ disk, mediaStore }) => mediaStore.saveMedia([capturePhoto(disk, 'photo')]),
  });
  await app.setDeviceState({ visibility: 'background' });
  jest.setSystemTime(addDays(Date.now(), 1));

  await app.setDeviceState({ visibility: 'foreground' });

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

function listMountedRows() {
  return screen.UNSAFE_root.findAll((node) => node.type === TimelineRowView.type);
}

/** Sends the layout and scroll events that the native list would send. */
async function scrollTimeline(offsetY: number) {
  const list = screen.getByLabelText('Trip log');
  const cells = list.findAll((node) => node.props.onCellLayout !== undefined);
  for (const cell of cells) {
    const layout = {
      x: 0,
      y: cell.props.index * ROW_HEIGHT,
      width: VIEWPORT.width,
      height: ROW_HEIGHT,
    };
    fireEvent(cell.children[0], 'layout', { nativeEvent: { layout } });
  }
  const lastIndex = Math.max(...cells.map((cell) => cell.props.index));
  const contentSize = { width: VIEWPORT.width, height: (lastIndex + 1) * ROW_HEIGHT };
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    timeStamp: Date.now(),
    nativeEvent: { contentOffset: { x: 0, y: offsetY }, contentSize, layoutMeasurement: VIEWPORT },
  });
  await advanceTime(100);
  return lastIndex;
}

test('render budget: mounts at most 40 rows while scrolling 5,000 entries with 1,000 photos', async () => {
  await renderTrips({
    seed: ({ database }) =>
      database.write((sql) =>
        sql.execute(`
          INSERT INTO trip_entries
            (id, trip_id, kind, text, file_path, created_at, utc_offset_minutes)
          WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 5000)
          SELECT n, 'trip', iif(n % 5 = 0, 'photo', 'text'), 'Note', n || '.jpg', n * 60000, 0
          FROM numbers`),
      ),
  });
  const mountedCounts: number[] = [];
  let lastIndex = 0;

  for (let offsetY = 0; offsetY <= 3000; offsetY += 300) {
    lastIndex = await scrollTimeline(offsetY);
    mountedCounts.push(listMountedRows().length);
  }

  expect(lastIndex).toBeGreaterThan(50);
  expectWithinBudget({
    name: 'Rows mounted of a 5,000-entry timeline (count)',
    value: Math.max(...mountedCounts),
    budget: 40,
  });
});

test('loads a page whose request is overtaken by the refetch after a write', async () => {
  const { services } = await createFakePhone();
  jest.useFakeTimers();
  const { result } = renderHook(
    () => ({
      database: useDatabase(),
      query: usePagedQuery<number>(['numbers'], 1, async (_, previous) => [(previous ?? 0) + 1]),
    }),
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  await advanceTime(1);
  await act(async () => {
    await result.current.database.write(async () => undefined);
    result.current.query.loadNextPage();
  });

  await advanceTime(1);
  await advanceTime(1);

  expect(result.current.query.data).toEqual([1, 2]);
});
