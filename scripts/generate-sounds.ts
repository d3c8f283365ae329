import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SoundName } from '../src/services/audio';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'sounds');
const SAMPLE_RATE_HZ = 24_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
// Just below full scale, so that the device's resampler does not clip.
const PEAK_SAMPLE_VALUE = 0.95 * 32_767;

interface Sound {
  durationSec: number;
  /** From -1 to 1. */
  getAmplitude(timeSec: number): number;
}

function computeSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** 1 within `0..durationSec`, with linear ramps at both ends that prevent clicks; 0 outside. */
function computeEnvelope(timeSec: number, durationSec: number, rampSec: number): number {
  return Math.max(0, Math.min(1, timeSec / rampSec, (durationSec - timeSec) / rampSec));
}

const SOUNDS: Record<SoundName, Sound> = {
  // 3 kHz, where hearing is most sensitive, with the trill of a pea whistle: ±90 Hz, 30 times a
  // second. Both frequencies complete whole cycles in the file, so the loop has no discontinuity.
  whistle: {
    durationSec: 2,
    getAmplitude: (timeSec) =>
      Math.sin(2 * Math.PI * 3_000 * timeSec + (90 / 30) * computeSine(30, timeSec)),
  },

  // A 60 ms click. The silence after it covers players that drop their last buffer.
  'metronome-beat': {
    durationSec: 0.15,
    getAmplitude: (timeSec) =>
      computeSine(2_000, timeSec) *
      Math.min(1, Math.exp(-(timeSec - 0.02) / 0.015)) *
      computeEnvelope(timeSec, 0.06, 0.001),
  },

  // Two groups of three rising beeps, distinct from the whistle and the beat.
  'timer-alert': {
    durationSec: 2,
    getAmplitude(timeSec) {
      const slotDurationSec = 0.25;
      const frequencyHz = [1_319, 1_568, 2_093, 0][Math.floor(timeSec / slotDurationSec) % 4] ?? 0;
      const slotTimeSec = timeSec % slotDurationSec;
      return computeSine(frequencyHz, slotTimeSec) * computeEnvelope(slotTimeSec, 0.19, 0.008);
    },
  },
};

/** 16-bit mono PCM. */
function encodeWav({ durationSec, getAmplitude }: Sound): Buffer {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);

  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk.
  wav.writeUInt16LE(1, 20); // PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);

  for (let index = 0; index < sampleCount; index += 1) {
    const sample = Math.round(getAmplitude(index / SAMPLE_RATE_HZ) * PEAK_SAMPLE_VALUE);
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  }
  return wav;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  const wav = encodeWav(sound);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wav);
  console.log(`${name}.wav: ${wav.length} bytes`);
}
