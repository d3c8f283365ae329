import * as Speech from 'expo-speech';

import type { SoundName } from '../../services/audio';
import { device, resetDevice, setAudioModeAsync } from '../test-support/mock-expo-audio';
import { IS_IOS } from '../test-support/platform';
import { createAudioSession } from './audio-session';
import { createClipPlayer } from './clip-player';
import { createSoundPlayer } from './sound-player';
import { createSpeechService } from './speech';

jest.mock('expo-audio', () => jest.requireActual('../test-support/mock-expo-audio'));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const flushEvents = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.spyOn(console, 'warn').mockImplementation();
  resetDevice();
});

describe('sound player', () => {
  function createSound(name: SoundName) {
    const sound = createSoundPlayer(name, createAudioSession());
    return { sound, player: device.players[0] };
  }

  test('loops the whistle at full volume in silent mode', async () => {
    const { sound, player } = createSound('whistle');

    expect(await sound.play()).toBe('played');

    expect(player).toMatchObject({ isAudible: true, loop: true, volume: 1 });
    expect(device.mode).toMatchObject({ playsInSilentMode: true, allowsRecording: false });
  });

  test('keeps the session active for speech and recording', () => {
    expect(createSound('metronome-beat').player.options.keepAudioSessionActive).toBe(true);
  });

  test('needs no seek and no mode change for later whistle edges', async () => {
    const { sound, player } = createSound('whistle');
    await sound.play();

    sound.stop();
    await sound.play();

    expect(player).toMatchObject({ isAudible: true, seekCount: 0 });
    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  test('stays silent when stopped before the session is ready', async () => {
    const { sound, player } = createSound('whistle');

    const result = sound.play();
    sound.stop();
    await result;

    expect(player.playing).toBe(false);
  });

  test('silences a stopped whistle that the library resumes in the foreground', async () => {
    const { sound, player } = createSound('whistle');
    await sound.play();
    sound.stop();
    await flushEvents();

    player.play();

    expect(player.isAudible).toBe(false);
    await flushEvents();
    expect(player.playing).toBe(false);
  });

  test('rewinds a finished beat without replaying it', async () => {
    const { sound, player } = createSound('metronome-beat');
    await sound.play();

    player.reachEnd(0.15);
    await flushEvents();

    expect(player).toMatchObject({ playing: false, currentTime: 0 });
  });

  test('plays a beat that is requested before the previous finish event arrives', async () => {
    const { sound, player } = createSound('metronome-beat');
    await sound.play();
    player.reachEnd(0.15);

    await sound.play();

    expect(player).toMatchObject({ isAudible: true, currentTime: 0 });
  });

  test('reports a refused start and plays again afterwards', async () => {
    const { sound } = createSound('metronome-beat');
    device.isInCall = true;
    expect(await sound.play()).toBe('failed');
    device.isInCall = false;

    expect(await sound.play()).toBe('played');
  });

  test('reports a file that failed to load', async () => {
    const { sound, player } = createSound('timer-alert');
    player.emitStatus({ error: 'Source error' });
    await flushEvents();

    expect(await sound.play()).toBe('failed');
  });

  test('retries an audio mode that failed to apply', async () => {
    const { sound } = createSound('whistle');
    setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
    await sound.play();

    await sound.play();

    expect(device.mode.playsInSilentMode).toBe(true);
  });

  test('ignores calls after release', async () => {
    const { sound, player } = createSound('timer-alert');
    await sound.play();

    sound.release();
    sound.stop();
    sound.release();

    expect(player.isReleased).toBe(true);
    expect(await sound.play()).toBe('failed');
  });
});

describe('clip player', () => {
  async function playClip() {
    const onStatus = jest.fn();
    const clip = createClipPlayer('file:///clip.m4a', onStatus, createAudioSession());
    const player = device.players[0];
    clip.play();
    player.emitStatus();
    await flushEvents();
    return { clip, player, onStatus };
  }

  test('reports no pause while the clip loads', async () => {
    const { onStatus } = await playClip();

    expect(onStatus.mock.calls).toEqual([[{ state: 'playing', positionMs: 0 }]]);
  });

  test('reports a pause by the system with its position', async () => {
    const { player, onStatus } = await playClip();

    player.currentTime = 1.25;
    player.pause();
    await flushEvents();

    expect(onStatus).toHaveBeenLastCalledWith({ state: 'paused', positionMs: 1250 });
  });

  test('stays ended although the player rewinds', async () => {
    const { player, onStatus } = await playClip();

    player.reachEnd(20);
    await flushEvents();

    expect(onStatus).toHaveBeenLastCalledWith({ state: 'ended', positionMs: 20_000 });
  });

  test('restarts an ended clip', async () => {
    const { clip, player, onStatus } = await playClip();
    player.reachEnd(20);
    await flushEvents();

    clip.play();
    await flushEvents();

    expect(onStatus).toHaveBeenLastCalledWith({ state: 'playing', positionMs: 0 });
  });

  test('reports an unplayable file', async () => {
    const { player, onStatus } = await playClip();

    player.emitStatus({ playing: false, error: 'Source error' });
    await flushEvents();

    expect(onStatus).toHaveBeenLastCalledWith({ state: 'failed', positionMs: 0 });
  });
});

describe('speech', () => {
  const speak = jest.mocked(Speech.speak);
  const listAudibleTexts = () =>
    speak.mock.calls.filter(([, options]) => options.volume !== 0).map(([text]) => text);

  beforeEach(() => {
    speak.mockReset().mockImplementation((_text, options) => options.onStart());
    jest.mocked(Speech.stop).mockReset().mockResolvedValue();
  });

  test.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
    ['onError', 'failed'],
  ])('resolves a long utterance on %s to %s', async (eventName, expectedResult) => {
    const result = createSpeechService(createAudioSession()).speakText('Press hard');
    await jest.advanceTimersByTimeAsync(60_000);

    speak.mock.lastCall[1][eventName]();

    expect(await result).toBe(expectedResult);
  });

  test('speaks English through the session that plays in silent mode', async () => {
    void createSpeechService(createAudioSession()).speakText('Press hard');
    await flushEvents();

    expect(device.mode).toMatchObject({ playsInSilentMode: true });
    expect(speak.mock.lastCall[1]).toMatchObject({
      language: IS_IOS ? 'en-GB' : 'en',
      useApplicationAudioSession: true,
    });
  });

  test('stops the current text for the next', async () => {
    const speech = createSpeechService(createAudioSession());
    const firstResult = speech.speakText('Step 1');
    await flushEvents();

    void speech.speakText('Step 2');

    expect(await firstResult).toBe('stopped');
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  test('fails when speech does not start within 5 seconds', async () => {
    speak.mockImplementation();
    const result = createSpeechService(createAudioSession()).speakText('Press hard');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(await result).toBe('failed');
  });

  test('never queues a text that was replaced while the engine started', async () => {
    speak.mockImplementation((_text, options) => setTimeout(options.onStart, 1_000));
    const speech = createSpeechService(createAudioSession());
    void speech.speakText('Step 1');
    if (!IS_IOS) await jest.advanceTimersByTimeAsync(500);

    void speech.speakText('Step 2');
    await jest.advanceTimersByTimeAsync(2_000);

    expect(listAudibleTexts()).toEqual(['Step 2']);
  });
});
