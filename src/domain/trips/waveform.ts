export const WAVEFORM_BAR_COUNT = 28;

/** Reduces input levels from 0 to 1 to one mean percentage for each waveform bar. */
export function summarizeLevels(levels: readonly number[]): number[] {
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / WAVEFORM_BAR_COUNT);
    const barLevels = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    const total = barLevels.reduce((sum, level) => sum + level, 0);
    return Math.round((100 * total) / Math.max(barLevels.length, 1));
  });
}
