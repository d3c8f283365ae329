import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, pressTab, renderApp } from '../support/render-app';
import { listMarkDurationsMs } from '../support/torch-log';

const SOS_MARKS_MS = [200, 200, 200, 600, 600, 600, 200, 200, 200];

test('check 5: the strobe flashes SOS repeatedly until Stop is tapped', async () => {
  const app = await renderApp();
  await pressTab('SOS');

  await pressControl('Start');
  await app.closeSystemScreen(true);
  await advanceTime(11_500);
  await pressControl('Stop');
  await advanceTime(12_000);

  expect(listMarkDurationsMs(app.device)).toEqual([...SOS_MARKS_MS, ...SOS_MARKS_MS]);
  expect(app.device.getState().isTorchLit).toBe(false);
});

test('check 6: "SOS 1" reads "... --- ... / .----" and Play flashes it', async () => {
  const app = await renderApp({ url: '/sos', settings: { cameraPermission: 'granted' } });
  await pressControl('Morse');

  await enterText('Message', 'SOS 1');
  expect(screen.getByText('... --- ... / .----')).toBeOnTheScreen();
  await pressControl('Play');
  await advanceTime(15_000);

  expect(listMarkDurationsMs(app.device)).toEqual([...SOS_MARKS_MS, 200, 600, 600, 600, 600]);
});
