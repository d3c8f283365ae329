/** Starts Metro for the phone's development build and the browser preview. */
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

const DEFAULT_PORT = '8081';

const { values } = parseArgs({ options: { port: { type: 'string', short: 'p' } }, strict: false });
const port = values.port ?? process.env.RCT_METRO_PORT ?? DEFAULT_PORT;
console.log(`Browser preview: http://localhost:${port} (the first load builds the bundle)`);

const expoArguments = ['start', '--dev-client', ...process.argv.slice(2)];

const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: {
    // Without a terminal, Expo would download DevTools and advertise itself over mDNS.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    // Its index.html loads `dev/index.tsx`, the entry point that injects the fakes.
    EXPO_PUBLIC_FOLDER: 'dev/public',
  },
});

server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
