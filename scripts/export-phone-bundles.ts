import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

interface PhoneBundle {
  platform: string;
  bundlePath: string;
  assetPaths: string[];
}

/** Exports the release bundles, as Hermes bytecode, to `dist`. */
export function exportPhoneBundles(extraArguments: string[] = []): PhoneBundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...platformArguments, ...extraArguments],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
  return PLATFORMS.map((platform) => {
    const metadata: { bundle: string; assets: { path: string }[] } = fileMetadata[platform];
    const assetPaths = metadata.assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path));
    return {
      platform,
      bundlePath: path.join(OUTPUT_DIRECTORY, metadata.bundle),
      assetPaths: [...new Set(assetPaths)],
    };
  });
}
