import { createFakePhone } from '../../../tests/support/fake-phone';
import {
  advanceTime,
  getFirst,
  HOUR_MS,
  installFakeClock,
  MINUTE_MS,
  START_TIME,
  startCare,
  startCareOnPhone,
} from './test-support/start-care';

installFakeClock();

async function startCooling(...parameters: Parameters<typeof startCare>) {
  const care = await startCare(...parameters);
  care.timers.startTimer('burn-cooling', 'fa-burns');
  return care;
}

describe('a manual timer', () => {
  test('does not alert before its duration', async () => {
    const care = await startCooling();

    await advanceTime(20 * MINUTE_MS - 1);

    expect(care.listSoundTimes('timer-alert')).toEqual([]);
  });

  test('alerts once, with sound and vibration', async () => {
    const care = await startCooling();

    await advanceTime(20 * MINUTE_MS);
    care.log.recordEvent('conditionChecked', 'fa-shock');
    await advanceTime(10 * MINUTE_MS);

    expect(care.listSoundTimes('timer-alert')).toHaveLength(1);
    expect(care.device.log.hapticEffects).toEqual(['alert']);
  });

  test('alerts on return when it became due in the background', async () => {
    const care = await startCooling();
    care.device.setState({ visibility: 'background' });
    await advanceTime(25 * MINUTE_MS);
    expect(care.listSoundTimes('timer-alert')).toEqual([]);

    care.device.setState({ visibility: 'foreground' });

    expect(care.listSoundTimes('timer-alert')).toHaveLength(1);
  });

  test('keeps its due time across a restart', async () => {
    const restarted = await (await startCooling()).restart(5 * MINUTE_MS);

    expect(restarted.listTimers()).toMatchObject([{ dueAt: START_TIME + 20 * MINUTE_MS }]);
  });

  test('is gone after a restart on the next day', async () => {
    const restarted = await (await startCooling()).restart(24 * HOUR_MS);

    expect(restarted.listTimers()).toEqual([]);
  });

  test('restarts as one timer from another guide that shares its id', async () => {
    const care = await startCooling();
    await advanceTime(MINUTE_MS);

    care.timers.startTimer('burn-cooling', 'fa-electric-shock');

    expect(care.listTimers()).toMatchObject([{ dueAt: START_TIME + 21 * MINUTE_MS }]);
  });

  test('keeps the screen awake until it is stopped', async () => {
    const care = await startCooling();
    expect(care.device.getState().keepAwakeCount).toBe(1);

    care.timers.stopTimer(getFirst(care.listTimers()));

    expect(care.device.getState().keepAwakeCount).toBe(0);
  });

  test('is written when full storage has room again', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const care = await startCooling({ storage: 'full' });
    await advanceTime();
    care.device.setState({ storage: 'working' });
    await advanceTime(MINUTE_MS);

    const restarted = await care.restart();

    expect(restarted.listTimers()).toMatchObject([{ startedAt: START_TIME }]);
  });

  test('starts when the stored timer file is malformed', async () => {
    const { disk } = await startCare();
    disk.files.set('care-timers.json', '{"manualStarts":');

    const care = await startCooling({}, disk);

    expect(care.listTimers()).toHaveLength(1);
  });
});

describe('the adrenaline timer', () => {
  async function giveTwoDoses() {
    const care = await startCare();
    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');
    await advanceTime(6 * MINUTE_MS);
    care.timers.stopTimer(getFirst(care.listTimers()));
    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');
    return care;
  }

  test('restarts from the latest dose', async () => {
    const care = await giveTwoDoses();

    expect(care.listTimers()).toMatchObject([{ dueAt: START_TIME + 11 * MINUTE_MS }]);
  });

  test('stays stopped across a restart', async () => {
    const care = await giveTwoDoses();
    care.timers.stopTimer(getFirst(care.listTimers()));

    expect((await care.restart()).listTimers()).toEqual([]);
  });

  test('does not alert after a stop when the log loads before the timer file', async () => {
    const care = await giveTwoDoses();
    care.timers.stopTimer(getFirst(care.listTimers()));
    await advanceTime(10 * MINUTE_MS);
    const phone = await createFakePhone({}, care.disk);
    jest.spyOn(phone.services.files, 'readText').mockReturnValue(new Promise(() => undefined));

    const restarted = await startCareOnPhone(phone);

    expect(restarted.listSoundTimes('timer-alert')).toEqual([]);
  });

  test('alerts through a player that was created after a call', async () => {
    const care = await startCare();
    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');
    await care.services.dialer.openDialer('120');
    care.device.closeSystemScreen();
    const createSoundPlayer = jest.spyOn(care.services.audio, 'createSoundPlayer');

    await advanceTime(5 * MINUTE_MS);

    expect(createSoundPlayer).toHaveBeenCalledWith('timer-alert');
  });

  test('ends when its dose is undone', async () => {
    const care = await startCare();
    care.log.recordEvent('adrenalineGiven', 'fa-anaphylaxis');

    care.log.undoEvent(getFirst(care.listCurrentEvents()).id);

    expect(care.listTimers()).toEqual([]);
  });

  test('does not prompt a dose when an incident is continued hours later', async () => {
    const care = await (await giveTwoDoses()).restart(9 * HOUR_MS);

    care.log.mergeEarlierIncident(getFirst(care.listEarlierIncidents()).id);

    expect(care.listTimers()).toEqual([]);
  });
});

describe('the tourniquet timer', () => {
  async function applyTourniquet() {
    const care = await startCare();
    care.log.recordEvent('tourniquetApplied', 'fa-bleeding');
    return care;
  }

  test('counts from the first tourniquet, whichever guide records the second', async () => {
    const care = await applyTourniquet();
    await advanceTime(3 * MINUTE_MS);

    care.log.recordEvent('tourniquetApplied', 'fa-amputation');

    expect(care.listTimers()).toMatchObject([{ startedAt: START_TIME }]);
  });

  test('keeps the screen awake', async () => {
    const care = await applyTourniquet();

    await advanceTime(2 * HOUR_MS - 1);

    expect(care.device.getState().keepAwakeCount).toBe(1);
  });

  test('lets the screen sleep after 2 hours, and keeps counting', async () => {
    const care = await applyTourniquet();
    await advanceTime(HOUR_MS);
    care.log.recordEvent('conditionChecked', 'fa-bleeding');

    await advanceTime(HOUR_MS);

    expect(care.device.getState().keepAwakeCount).toBe(0);
    expect(care.listTimers()).toMatchObject([{ startedAt: START_TIME }]);
  });

  test('never alerts', async () => {
    const care = await applyTourniquet();

    await advanceTime(12 * HOUR_MS);

    expect(care.device.log.playedSounds).toEqual([]);
  });

  test('is still listed after a night without entries', async () => {
    const restarted = await (await applyTourniquet()).restart(14 * HOUR_MS);

    expect(restarted.listTimers()).toMatchObject([
      { startedAt: START_TIME, isFromEarlierIncident: true },
    ]);
  });
});

describe('the seizure timer', () => {
  test('is not started by an onset from another guide', async () => {
    const care = await startCare();

    care.log.recordEvent('symptomsBegan', 'fa-head-injury');

    expect(care.listTimers()).toEqual([]);
  });

  test('is due 5 minutes after its own onset', async () => {
    const care = await startCare();
    care.log.recordEvent('symptomsBegan', 'fa-head-injury');
    await advanceTime(5_000);

    care.log.recordEvent('symptomsBegan', 'fa-seizure');

    expect(care.listTimers()).toMatchObject([{ dueAt: START_TIME + 5_000 + 5 * MINUTE_MS }]);
  });
});

test('stops every timer when the emergency ends', async () => {
  const care = await startCooling();
  care.log.recordEvent('tourniquetApplied', 'fa-bleeding');

  care.endEmergency();

  expect(care.listTimers()).toEqual([]);
});
