import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../../tests/support/render-app';

const CPR_URL = '/first-aid/fa-cpr-adult';
const BURN_STEP_URL = '/first-aid/fa-burns/steps?step=2';

async function pressFirstSource() {
  const [link] = screen.getAllByRole('link');
  if (link) fireEvent.press(link);
  await advanceTime();
}

describe('a guide', () => {
  test('shows "Link needs internet" for a source while offline', async () => {
    const { device } = await renderApp({ url: CPR_URL, settings: { connectivity: 'offline' } });

    await pressFirstSource();

    expect(device.getState()).toMatchObject({
      toastTitle: 'Link needs internet',
      systemScreen: null,
    });
  });

  test.each(['online', 'unknown'] as const)(
    'opens a source with %s connectivity',
    async (connectivity) => {
      const { device } = await renderApp({ url: CPR_URL, settings: { connectivity } });

      await pressFirstSource();

      expect(device.getState().systemScreen?.kind).toBe('browser');
    },
  );

  test('opens Contacts from "Call emergency" and returns to the same mounted guide', async () => {
    const app = await renderApp({ url: CPR_URL });
    const title = screen.getByRole('heading', { name: 'CPR for an adult' });

    await pressControl('Call emergency');
    expect(app.getPathname()).toBe('/emergency-contacts');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'CPR for an adult' }) === title).toBe(true);
  });
});

test.each(['/first-aid/missing', '/first-aid/missing/steps', '/triage/missing'])(
  'shows the not-found screen for %s',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
  },
);

describe('triage', () => {
  async function chooseAnswer(label: string) {
    await advanceTime(1_000);
    await pressControl(label);
  }

  test('returns to the previous question on Back', async () => {
    await renderApp({ url: '/triage' });
    await chooseAnswer('Yes');
    await chooseAnswer('No');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Are they bleeding heavily?' })).toBeOnTheScreen();
  });

  test('takes a double tap as one answer', async () => {
    const app = await renderApp({ url: '/triage/choking' });
    await chooseAnswer('No');

    await pressControl('No');

    expect(app.getPathname()).toBe('/triage/anaphylaxis');
  });

  test('shows the whole CPR guide when its step mode is closed', async () => {
    const app = await renderApp({ url: '/triage/cpr-age' });
    await chooseAnswer('Adult or teenager');

    await pressControl('Close');

    expect(app.getPathname()).toBe(CPR_URL);
  });
});

test('offers no metronome at a step for a person who may be breathing', async () => {
  await renderApp({ url: '/first-aid/fa-drowning/steps?step=3' });

  expect(screen.queryByRole('button', { name: 'Start the compression beat' })).toBeNull();
});

describe('step mode', () => {
  test('opens the first step for an invalid step parameter', async () => {
    await renderApp({ url: `${CPR_URL}/steps?step=99` });

    expect(screen.getByText('Step 1 of 8')).toBeOnTheScreen();
  });

  test('shows the "Do not" items with a step', async () => {
    await renderApp({ url: BURN_STEP_URL });

    expect(screen.getByRole('heading', { name: 'Do not' })).toBeOnTheScreen();
  });

  test('keeps the screen awake until it is closed', async () => {
    const { device } = await renderApp({ url: BURN_STEP_URL });
    expect(device.getState().keepAwakeCount).toBe(1);

    await pressControl('Close');

    expect(device.getState().keepAwakeCount).toBe(0);
  });

  test('dials the regional number and stays on the step', async () => {
    const app = await renderApp({ url: '/first-aid/fa-bleeding/steps?step=2' });

    await pressControl('Call 120 (China). Use speaker and keep going');
    expect(app.device.getState().systemScreen).toEqual({ kind: 'dialer', phoneNumber: '120' });
    await app.closeSystemScreen();

    expect(screen.getByText('Step 2 of 8')).toBeOnTheScreen();
  });

  test('reads each step aloud once asked', async () => {
    const { device } = await renderApp({ url: `${CPR_URL}/steps` });
    await pressControl('Read aloud');

    await pressControl('Next');

    expect(device.getState().spokenText).toMatch(/^Check breathing/);
  });

  test('stops reading when it is closed', async () => {
    const { device } = await renderApp({ url: `${CPR_URL}/steps` });
    await pressControl('Read aloud');

    await pressControl('Close');

    expect(device.getState().spokenText).toBeNull();
  });

  test('explains a voice that fails', async () => {
    await renderApp({ url: `${CPR_URL}/steps`, settings: { isSpeechWorking: false } });

    await pressControl('Read aloud');

    expect(screen.getByText('This phone could not read aloud')).toBeOnTheScreen();
  });

  test('removes the voice failure from the next step', async () => {
    await renderApp({ url: `${CPR_URL}/steps`, settings: { isSpeechWorking: false } });
    await pressControl('Read aloud');

    await pressControl('Next');

    expect(screen.queryByText('This phone could not read aloud')).toBeNull();
  });
});
