/** Fails when a phone bundle does not build or contains development code. */
import { readFileSync } from 'node:fs';

import { exportPhoneBundles } from './export-phone-bundles';

const DEVELOPMENT_SOURCE = /^\/(dev|tests|benchmarks|node_modules\/sql\.js)\/|\/test-support\//;
const ADAPTER_SOURCE = '/src/adapters/native-services.ts';

for (const { platform, bundlePath } of exportPhoneBundles(['--source-maps'])) {
  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // This also proves that DEVELOPMENT_SOURCE fits the source map's path format.
  if (!sourcePaths.includes(ADAPTER_SOURCE)) {
    throw new Error(`The ${platform} bundle lacks ${ADAPTER_SOURCE}`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
