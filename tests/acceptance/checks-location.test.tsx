import { screen } from '@testing-library/react-native';

import { createPreparedPhone } from '../support/prepared-phone';
import { pressControl, renderApp } from '../support/render-app';

test('check 7: shows that the compass is not available without a magnetometer', async () => {
  await renderApp({ url: '/sos', settings: { compass: 'missing' } });

  await pressControl(/^Compass/);

  expect(screen.getByText('Compass not available on this device')).toBeOnTheScreen();
});

test('check 11: previews the name and trip title, and opens the share sheet', async () => {
  const app = await renderApp({ phone: await createPreparedPhone() });
  const expectedText = /^EMERGENCY: Sam needs help\. Trip: Ridge walk\./;

  await pressControl('Share help');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedText);
  await pressControl('Send');

  expect(app.device.getState().systemScreen).toEqual({
    kind: 'share',
    text: expect.stringMatching(expectedText),
  });
});
