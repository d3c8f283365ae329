import { appendFileSync } from 'node:fs';

import type { Measurement } from '../../benchmarks/support/measurement';

/**
 * Asserts a render count. `npm run benchmark` runs the tests titled "render budget: …" and
 * collects the counts from `MEASUREMENT_FILE`.
 */
export function expectWithinBudget(measurement: Measurement) {
  const filePath = process.env.MEASUREMENT_FILE;
  if (filePath) appendFileSync(filePath, `${JSON.stringify(measurement)}\n`);
  expect(measurement.value).toBeLessThanOrEqual(measurement.budget);
}
