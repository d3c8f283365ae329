import {
  advanceTime,
  getFirst,
  installFakeClock,
  MINUTE_MS,
  START_TIME,
  startCare,
  startWithTourniquet,
} from './test-support/start-care';

installFakeClock();

const TOURNIQUET = { kind: 'tourniquetApplied', occurredAt: START_TIME };

describe.each(['corrupt', 'full'] as const)('with %s storage', (storage) => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  test('keeps the event in memory and reports the failure', async () => {
    const care = await startWithTourniquet({ storage });

    expect(care.listCurrentEvents()).toMatchObject([TOURNIQUET]);
    expect(care.log.storage.getState().hasFailed).toBe(true);
  });

  test('writes the original time when storage returns', async () => {
    const care = await startWithTourniquet({ storage });

    care.device.setState({ storage: 'working' });
    await advanceTime(MINUTE_MS);

    expect(await care.selectRows('SELECT occurred_at FROM care_events')).toEqual([
      { occurred_at: START_TIME },
    ]);
    expect(care.log.storage.getState().hasFailed).toBe(false);
  });

  test('writes an undo when storage returns', async () => {
    const care = await startWithTourniquet();
    care.device.setState({ storage });
    care.log.undoEvent(getFirst(care.listCurrentEvents()).id);
    await advanceTime();

    care.device.setState({ storage: 'working' });
    await advanceTime(MINUTE_MS);

    expect(await care.selectRows('SELECT id FROM care_events')).toEqual([]);
  });
});

test('keeps stored events beside one that was recorded while the database was opening', async () => {
  const { disk } = await startWithTourniquet();
  const care = await startCare({ storage: 'slow' }, disk);
  care.log.recordEvent('cprStarted', 'fa-cpr-adult');

  care.device.setState({ storage: 'working' });
  await advanceTime();

  expect(care.log.state.getState()).toMatchObject({
    currentIncident: { events: [{ kind: 'cprStarted' }] },
    earlierIncidents: [{ events: [TOURNIQUET] }],
  });
});

test('logs nothing while the database is known to be unavailable', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  await startWithTourniquet({ storage: 'corrupt' });
  await advanceTime(5 * MINUTE_MS);

  expect(warn).not.toHaveBeenCalled();
});

test('logs a write that keeps failing on an open database once', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const care = await startCare();
  care.device.setState({ storage: 'full' });

  care.log.recordEvent('bite', 'fa-snakebite');
  await advanceTime(5 * MINUTE_MS);

  expect(warn.mock.calls).toEqual([[expect.stringMatching(/^Synchronizing the care log failed/)]]);
});
