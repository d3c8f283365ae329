import { defineConfig } from '@playwright/test';
import which from 'which';

const port = process.env.PREVIEW_PORT ?? '8123';
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  reporter: 'list',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Shanghai',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port} --localhost`,
    // Requesting the bundle makes the tests wait for its first build.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true&hot=false&lazy=false`,
    reuseExistingServer: true,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
