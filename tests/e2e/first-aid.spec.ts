import { expect } from '@playwright/test';

import { test } from '../browser/preview-test';

test('starts the CPR metronome in 3 taps without scrolling', async ({ preview }) => {
  await preview.open();

  await preview.pressTab('First Aid');
  for (const name of [/^CPR for an adult/, 'Start the compression beat']) {
    await expect(preview.getControl(name)).toBeInViewport({ ratio: 1 });
    await preview.pressControl(name);
  }

  await expect(preview.getText('0:02 of CPR')).toBeVisible();
});

test('shows the adult compression step in 2 taps without scrolling', async ({ preview }) => {
  await preview.open();

  await preview.pressTab('First Aid');
  await preview.pressControl(/^CPR for an adult/);

  const action = preview.getText('Push hard and fast on the centre of the chest.').last();
  await expect(action).toBeInViewport({ ratio: 1 });
});

test('leads from a step of another guide to the compressions', async ({ preview }) => {
  await preview.open({ url: '/first-aid/fa-choking/steps?step=6' });

  await preview.pressControl('How to do CPR');
  await preview.pressControl('Adult or teenager');

  await expect(preview.getControl(/^Push hard and fast/, 'heading')).toBeVisible();
});

test('leads from the questions to CPR for a child', async ({ preview }) => {
  await preview.open({ url: '/first-aid' });
  await preview.pressControl('Not sure what is wrong?');

  for (const answer of ['Yes', 'Yes', 'Continue', 'No', 'Not sure', 'Child, age 1 to puberty']) {
    await preview.pressControl(answer);
  }

  await expect(preview.getControl('Give 5 rescue breaths.', 'heading')).toBeVisible();
});

test('returns from "Call emergency" to the same guide and scroll position', async ({ preview }) => {
  await preview.open({ url: '/first-aid/fa-burns' });
  const heading = preview.getControl('If help is far away', 'heading');
  await expect(heading).not.toBeInViewport();
  await heading.scrollIntoViewIfNeeded();
  const expectedBox = await heading.boundingBox();

  await preview.pressControl('Call emergency');
  await expect(preview.getControl('Contacts', 'heading')).toBeVisible();
  await preview.pressControl('Back');

  await expect(heading).toBeInViewport();
  await expect.poll(() => heading.boundingBox()).toEqual(expectedBox);
});

test('shares a tourniquet time after a restart', async ({ preview }) => {
  await preview.open({ url: '/first-aid/fa-bleeding' });
  await preview.pressControl('Record the time: Tourniquet applied');
  await expect(preview.getText(/just now$/)).toBeVisible();
  await preview.reload();

  await preview.pressControl(/^Show to rescuers/);
  await preview.pressControl('Share');

  await expect(preview.systemScreen).toContainText('Tourniquet applied - Heavy bleeding');
});

test('keeps the help sheet usable on a small screen while many timers run', async ({
  preview,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.open({ url: '/first-aid' });
  for (const [guideName, controlName] of [
    [/^Heavy bleeding/, 'Record the time: Tourniquet applied'],
    [/^Severe allergy/, 'Record the time: Adrenaline given'],
    [/^Burns and scalds/, /^Start timer/],
    [/^Nosebleed/, /^Start timer/],
    [/^Seizure/, /^Record the time/],
    [/^CPR for an adult/, 'Start the compression beat'],
  ] as const) {
    await preview.pressControl(guideName);
    await preview.getControl(controlName).first().click();
    await preview.pressControl('Back');
  }

  await preview.pressControl('Share help');

  await expect(preview.getControl('Copy')).toBeInViewport({ ratio: 1 });
  await expect(preview.getControl('I need help', 'radio')).toBeInViewport({ ratio: 1 });
});
