import { listTimelinePage } from '../../database/timeline';
import {
  advanceTime,
  getFirst,
  HOUR_MS,
  installFakeClock,
  MINUTE_MS,
  START_TIME,
  startCare,
  startWithTourniquet,
} from './test-support/start-care';

installFakeClock();

const TOURNIQUET = { kind: 'tourniquetApplied', occurredAt: START_TIME };

describe('recording', () => {
  test('keeps an event across a restart, without a trip', async () => {
    const care = await startWithTourniquet();

    const restarted = await care.restart();

    expect(restarted.listCurrentEvents()).toMatchObject([TOURNIQUET]);
  });

  test('records one event for a double tap', async () => {
    const care = await startCare();
    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');
    await advanceTime(300);

    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');

    expect(care.listCurrentEvents()).toHaveLength(1);
  });

  test('records a second dose 5 minutes after the first', async () => {
    const care = await startCare();
    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');
    await advanceTime(5 * MINUTE_MS);

    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');

    expect(care.listCurrentEvents()).toHaveLength(2);
  });

  test('deletes an undone event from the database', async () => {
    const care = await startWithTourniquet();

    care.log.undoEvent(getFirst(care.listCurrentEvents()).id);

    expect(await care.selectRows('SELECT id FROM care_events')).toEqual([]);
  });

  test('stores a backdated time', async () => {
    const care = await startWithTourniquet();

    care.log.backdateEvent(getFirst(care.listCurrentEvents()).id, 10 * MINUTE_MS);

    expect(await care.selectRows('SELECT occurred_at FROM care_events')).toEqual([
      { occurred_at: START_TIME - 10 * MINUTE_MS },
    ]);
  });
});

describe('with an active trip', () => {
  async function startWithTrip() {
    const care = await startCare();
    await care.database.write((sql) =>
      sql.execute(
        `INSERT INTO trips (id, title, start_date, notes, status, created_at)
         VALUES ('trip-1', 'Ridge walk', '2027-05-01', '', 'active', 0)`,
      ),
    );
    care.log.recordEvent('tourniquetApplied', 'fa-bleeding');
    await advanceTime();
    return care;
  }

  test("lists the event in the trip's timeline", async () => {
    const care = await startWithTrip();

    const items = await care.database.read((sql) => listTimelinePage(sql, 'trip-1', null));

    expect(items).toMatchObject([{ kind: 'care', occurredAt: START_TIME }]);
  });

  test('keeps the event in the trip after the log is cleared', async () => {
    const care = await startWithTrip();

    care.endEmergency();

    expect(await care.selectRows('SELECT trip_id FROM care_events')).toEqual([
      { trip_id: 'trip-1' },
    ]);
  });

  test('keeps a merged event in its original trip', async () => {
    const care = await startWithTrip();
    await care.database.write((sql) => sql.execute(`UPDATE trips SET status = 'ended'`));
    await advanceTime(9 * HOUR_MS);

    care.log.mergeEarlierIncident(getFirst(care.listEarlierIncidents()).id);

    expect(await care.selectRows('SELECT trip_id FROM care_events')).toEqual([
      { trip_id: 'trip-1' },
    ]);
  });
});

describe('incidents', () => {
  test('starts a new incident after the log is cleared', async () => {
    const care = await startWithTourniquet();
    care.endEmergency();
    care.log.recordEvent('bite', 'fa-snakebite');

    const restarted = await care.restart();

    expect(restarted.log.state.getState()).toMatchObject({
      currentIncident: { events: [{ kind: 'bite' }] },
      earlierIncidents: [],
    });
  });

  test('deletes a cleared event that belongs to no trip', async () => {
    const care = await startWithTourniquet();

    care.endEmergency();

    expect(await care.selectRows('SELECT id FROM care_events')).toEqual([]);
  });

  test('deletes a cleared incident that has no events left', async () => {
    const care = await startWithTourniquet();

    care.endEmergency();

    expect(await care.selectRows('SELECT id FROM care_incidents')).toEqual([]);
  });

  test('keeps one incident through a long wait with hourly checks', async () => {
    const care = await startWithTourniquet();

    for (let hour = 0; hour < 12; hour += 1) {
      await advanceTime(HOUR_MS);
      care.log.recordEvent('conditionChecked', 'fa-bleeding');
    }

    expect(care.listCurrentEvents()).toHaveLength(13);
  });

  test('separates a new event from those before a gap, and keeps both', async () => {
    const care = await (await startWithTourniquet()).restart(9 * HOUR_MS);

    care.log.recordEvent('conditionChecked', 'fa-bleeding');

    expect(care.log.state.getState()).toMatchObject({
      currentIncident: { events: [{ kind: 'conditionChecked' }] },
      earlierIncidents: [{ events: [TOURNIQUET] }],
    });
  });

  test('detects a gap during which no timeout fired', async () => {
    const care = await startWithTourniquet();
    jest.setSystemTime(START_TIME + 9 * HOUR_MS);

    care.log.recordEvent('bite', 'fa-snakebite');

    expect(care.listCurrentEvents()).toMatchObject([{ kind: 'bite' }]);
  });

  test('remembers across a restart that it is the same emergency', async () => {
    const care = await (await startWithTourniquet()).restart(9 * HOUR_MS);
    care.log.mergeEarlierIncident(getFirst(care.listEarlierIncidents()).id);

    const restarted = await care.restart();

    expect(restarted.log.state.getState()).toMatchObject({
      currentIncident: { events: [TOURNIQUET] },
      earlierIncidents: [],
    });
  });

  test('remembers across a restart that an earlier incident is over', async () => {
    const care = await (await startWithTourniquet()).restart(9 * HOUR_MS);
    care.log.closeEarlierIncident(getFirst(care.listEarlierIncidents()).id);

    const restarted = await care.restart();

    expect(restarted.log.state.getState()).toEqual({ currentIncident: null, earlierIncidents: [] });
  });
});
