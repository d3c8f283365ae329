import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Samples range from -1 to 1. */
function readSound(name: string) {
  const wav = readFileSync(path.join(__dirname, '..', 'assets', 'sounds', `${name}.wav`));
  const samples = Array.from(
    { length: wav.readUInt32LE(40) / 2 },
    (_, index) => wav.readInt16LE(44 + index * 2) / 32_768,
  );
  return { samples, durationSec: samples.length / wav.readUInt32LE(24) };
}

describe('whistle', () => {
  const { samples, durationSec } = readSound('whistle');

  test('has a mean frequency of 3 kHz', () => {
    const cycleCount = samples.filter(
      (sample, index) => sample >= 0 && samples.at(index - 1) < 0,
    ).length;

    expect(cycleCount / durationSec).toBeCloseTo(3_000, -1);
  });

  test('has an RMS level above -4 dBFS', () => {
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;

    expect(10 * Math.log10(meanSquare)).toBeGreaterThan(-4);
  });

  test('does not clip', () => {
    expect(samples.filter((sample) => Math.abs(sample) > 0.99)).toEqual([]);
  });

  test('continues its waveform across the loop point', () => {
    // The waveform repeats every 1/30 s, so the middle of the file has the phase of its ends.
    const middleIndex = samples.length / 2;
    const aroundLoopPoint = [...samples.slice(-8), ...samples.slice(0, 8)];

    expect(aroundLoopPoint).toEqual(
      samples.slice(middleIndex - 8, middleIndex + 8).map((sample) => expect.closeTo(sample, 3)),
    );
  });
});

test('the metronome beat ends well within one beat at 110 a minute', () => {
  expect(readSound('metronome-beat').durationSec).toBeLessThan(60 / 110 / 3);
});

test('the timer alert lasts 2 seconds', () => {
  expect(readSound('timer-alert').durationSec).toBe(2);
});
