import type { PreviewPage } from '../browser/preview-page';
import { captureState } from './capture-state';

const CPR_URL = '/first-aid/fa-cpr-adult';
const TOURNIQUET_STEP_URL = '/first-aid/fa-bleeding/steps?step=5';
const ADRENALINE_URL = '/first-aid/fa-anaphylaxis';
const BURN_STEP_URL = '/first-aid/fa-burns/steps?step=2';

/** Advances the clock while the app is in the background. */
async function skipMinutes(preview: PreviewPage, minutes: number) {
  await preview.setDeviceState({ visibility: 'background' });
  const now = await preview.page.evaluate(() => Date.now());
  await preview.page.clock.setSystemTime(now + minutes * 60_000);
  await preview.setDeviceState({ visibility: 'foreground' });
}

const startBeat = (preview: PreviewPage) => preview.pressControl('Start the compression beat');
const startCooling = (preview: PreviewPage) => preview.pressControl('Start timer: Cool the burn');
const recordTime = (preview: PreviewPage) =>
  preview
    .getControl(/^Record the time/)
    .first()
    .click();

async function openHandover(preview: PreviewPage) {
  await recordTime(preview);
  await skipMinutes(preview, 12);
  await preview.getControl(/^Record the time: Condition/).click();
  await skipMinutes(preview, 7);
  await preview.pressControl(/^Show to rescuers/);
}

captureState('first-aid-list', { url: '/first-aid' });
captureState('first-aid-list-serious', { url: '/first-aid', scrollTo: 'Needs medical care.' });
captureState('first-aid-list-care-bar', {
  url: CPR_URL,
  async arrange(preview) {
    await startBeat(preview);
    await preview.pressControl('Back');
    await preview.pressTab('First Aid');
  },
});

captureState('first-aid-guide-cpr', { url: CPR_URL });
captureState('first-aid-guide-cpr-running', { url: '/first-aid/fa-cpr-child', arrange: startBeat });
captureState('first-aid-guide-cpr-swap', {
  url: CPR_URL,
  async arrange(preview) {
    await startBeat(preview);
    await skipMinutes(preview, 2);
  },
});
captureState('first-aid-guide-inline-metronome', {
  url: '/first-aid/fa-lightning',
  arrange: startBeat,
  scrollTo: /of CPR$/,
});
captureState('first-aid-guide-advice', { url: '/first-aid/fa-burns', scrollTo: 'Get help now if' });
captureState('first-aid-guide-recorded', {
  url: ADRENALINE_URL,
  arrange: recordTime,
  scrollTo: 'Record another dose',
});
captureState('first-aid-guide-timer-due', {
  url: ADRENALINE_URL,
  async arrange(preview) {
    await recordTime(preview);
    await skipMinutes(preview, 6);
  },
});

captureState('first-aid-step-call', { url: `${CPR_URL}/steps` });
captureState('first-aid-step-metronome', { url: `${CPR_URL}/steps?step=3`, arrange: startBeat });
captureState('first-aid-step-no-sound', {
  url: `${CPR_URL}/steps?step=3`,
  settings: { isAudioWorking: false },
  arrange: startBeat,
});
captureState('first-aid-step-cpr-link', { url: '/first-aid/fa-choking/steps?step=6' });
captureState('first-aid-step-timer', { url: BURN_STEP_URL });
captureState('first-aid-step-timer-running', { url: BURN_STEP_URL, arrange: startCooling });
captureState('first-aid-step-timer-due', {
  url: BURN_STEP_URL,
  async arrange(preview) {
    await startCooling(preview);
    await skipMinutes(preview, 21);
  },
});
captureState('first-aid-step-unsaved', {
  url: TOURNIQUET_STEP_URL,
  settings: { storage: 'corrupt' },
  arrange: recordTime,
  scrollTo: 'Not saved on this phone',
});
captureState('first-aid-step-backdating', {
  url: TOURNIQUET_STEP_URL,
  async arrange(preview) {
    await recordTime(preview);
    await preview.pressControl(/^It was earlier/);
    await preview.pressControl('10 min earlier');
  },
  scrollTo: 'Undo',
});
captureState('first-aid-step-earlier-incident', {
  url: TOURNIQUET_STEP_URL,
  async arrange(preview) {
    await recordTime(preview);
    await skipMinutes(preview, 25 * 60);
  },
  scrollTo: 'Yes, the same',
});
captureState('first-aid-step-speech-failed', {
  url: '/first-aid/fa-choking/steps?step=2',
  settings: { isSpeechWorking: false },
  arrange: (preview) => preview.pressControl('Read aloud'),
});
captureState('first-aid-step-closing', { url: '/first-aid/fa-burns/steps?step=7' });

captureState('first-aid-triage-question', { url: '/triage' });
captureState('first-aid-triage-unsafe', { url: '/triage/unsafe-scene' });
captureState('first-aid-triage-bleeding', { url: '/triage/press-wound' });
captureState('first-aid-triage-breathing', { url: '/triage/breathing' });
captureState('first-aid-triage-age', { url: '/triage/cpr-age' });
captureState('first-aid-triage-stroke', { url: '/triage/stroke' });
captureState('first-aid-triage-confusion', { url: '/triage/confusion' });
captureState('first-aid-triage-cause', { url: '/triage/cause' });

captureState('first-aid-handover-empty', { url: '/handover' });
captureState('first-aid-handover-loading', { url: '/handover', settings: { storage: 'slow' } });
captureState('first-aid-handover-unreadable', {
  url: '/handover',
  settings: { storage: 'corrupt' },
});
captureState('first-aid-handover-entries', {
  url: '/first-aid/fa-bleeding',
  settings: { locationPermission: 'granted' },
  arrange: openHandover,
});
captureState('first-aid-handover-editing', {
  url: '/first-aid/fa-bleeding',
  async arrange(preview) {
    await openHandover(preview);
    await preview.pressControl('Edit');
  },
});
captureState('first-aid-handover-overnight', {
  url: TOURNIQUET_STEP_URL,
  async arrange(preview) {
    await recordTime(preview);
    await skipMinutes(preview, 25 * 60);
    await preview.pressControl(/Open the care log$/);
  },
});
