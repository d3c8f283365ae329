import type { UsageTarget } from '../domain/usage-target';
import { seedTrip, selectColumn, startDatabase } from './test-support/trip-builders';
import { recordUsageEvent } from './usage-events';

const GUIDE: UsageTarget = { targetType: 'firstaid', targetId: 'fa-bleeding' };

async function createUsageLog(status: 'active' | 'planned' = 'active') {
  const { database, disk, services } = await startDatabase();
  await seedTrip(database, { status });
  return {
    recordUsage: (time: string, target = GUIDE) =>
      database.write((sql) =>
        recordUsageEvent(sql, services.ids.createUuid(), target, Date.parse(`2027-05-01T${time}Z`)),
      ),
    countEvents: () => selectColumn(disk, 'SELECT id FROM usage_events').length,
  };
}

test.each([
  ['merges a repeat after 9:59', ['10:00:00', '10:09:59'], 1],
  ['records a repeat after 10:00', ['10:00:00', '10:10:00'], 2],
  ['measures from the recorded event, not the last view', ['10:00:00', '10:09:00', '10:11:00'], 2],
  ['records a view after the clock was set back an hour', ['10:00:00', '09:00:00'], 2],
])('%s', async (_, times, expectedCount) => {
  const { recordUsage, countEvents } = await createUsageLog();

  for (const time of times) await recordUsage(time);

  expect(countEvents()).toBe(expectedCount);
});

test('writes one event for two concurrent calls', async () => {
  const { recordUsage, countEvents } = await createUsageLog();

  await Promise.all([recordUsage('10:00:00'), recordUsage('10:00:00')]);

  expect(countEvents()).toBe(1);
});

test('does not merge different targets', async () => {
  const { recordUsage, countEvents } = await createUsageLog();
  await recordUsage('10:00:00');

  await recordUsage('10:00:01', { targetType: 'tool', targetId: 'compass' });

  expect(countEvents()).toBe(2);
});

test('writes nothing without an active trip', async () => {
  const { recordUsage, countEvents } = await createUsageLog('planned');

  await recordUsage('10:00:00');

  expect(countEvents()).toBe(0);
});
