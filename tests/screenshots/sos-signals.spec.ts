import { expect } from '@playwright/test';

import type { PreviewPage } from '../browser/preview-page';
import { captureState } from './capture-state';

const settings = { cameraPermission: 'granted' } as const;
const hub = { url: '/sos', settings };
const morse = { url: '/sos/morse', settings };
const whistle = { url: '/sos/whistle', settings };

async function startStrobe(preview: PreviewPage) {
  await preview.pressControl('Start');
  await expect(preview.getText('Signalling until you stop it')).toBeVisible();
}

async function startStrobeAndOpenGuides(preview: PreviewPage) {
  await startStrobe(preview);
  await preview.pressControl('Whistle in step', 'switch');
  await preview.pressControl('Back');
  await preview.pressTab('Guides');
}

captureState('sos-hub', hub);
captureState('sos-hub-rows', { ...hub, scrollTo: 'Medical card' });
captureState('sos-hub-flashlight', {
  ...hub,
  arrange: (preview) => preview.pressControl('Flashlight', 'switch'),
});
captureState('sos-hub-strobe', {
  ...hub,
  async arrange(preview) {
    await startStrobe(preview);
    await preview.pressControl('Back');
  },
});
captureState('sos-hub-unavailable', {
  url: '/sos',
  settings: { cameraPermission: 'blocked' },
  arrange: (preview) => preview.pressControl('Flashlight', 'switch'),
});

captureState('sos-strobe-running', { ...hub, arrange: startStrobe });
captureState('sos-strobe-rest', {
  ...hub,
  async arrange(preview) {
    await startStrobe(preview);
    await preview.pressControl('Battery saving', 'switch');
    await preview.pressControl('6 per min', 'radio');
  },
});
captureState('sos-strobe-low-battery', {
  url: '/sos',
  settings: { ...settings, batteryPercent: 15 },
  arrange: startStrobe,
});
captureState('sos-strobe-unavailable', {
  url: '/sos',
  settings: { ...settings, hasCamera: false },
  arrange: (preview) => preview.pressControl('Start'),
});
captureState('sos-white-flash', {
  ...hub,
  arrange: (preview) => preview.pressControl(/^White screen/),
});

captureState('sos-whistle', whistle);
captureState('sos-whistle-running', {
  ...whistle,
  scrollTo: 'Light in step',
  async arrange(preview) {
    await preview.pressControl('3 in a row', 'radio');
    await preview.pressControl('Start');
  },
});
captureState('sos-whistle-unavailable', {
  ...whistle,
  settings: { isAudioWorking: false },
  arrange: (preview) => preview.pressControl('Start'),
});

captureState('sos-morse-empty', morse);
captureState('sos-morse-playing', {
  ...morse,
  async arrange(preview) {
    await preview.enterText('Message', 'SOS 1');
    await preview.pressControl('Repeat', 'switch');
    await preview.pressControl('Play');
  },
  scrollTo: '.----',
});
captureState('sos-morse-longest', {
  ...morse,
  arrange: (preview) => preview.enterText('Message', '救 two hurt at hut 9 '.repeat(10)),
  scrollTo: 'Speed',
});

captureState('sos-bar-running', { ...hub, arrange: startStrobeAndOpenGuides });
captureState('sos-bar-interrupted', {
  ...hub,
  async arrange(preview) {
    await startStrobeAndOpenGuides(preview);
    await preview.setDeviceState({ visibility: 'background' });
    await preview.setDeviceState({ visibility: 'foreground' });
  },
});
captureState('sos-bar-low-battery', {
  url: '/sos',
  settings: { ...settings, batteryPercent: 15 },
  async arrange(preview) {
    await startStrobe(preview);
    await preview.pressControl('Back');
    await preview.pressTab('First Aid');
    await preview.pressControl(/^Heavy bleeding/);
  },
});
captureState('sos-bar-sheet', {
  url: '/sos',
  settings: { ...settings, batteryPercent: 12 },
  async arrange(preview) {
    await preview.pressControl('Flashlight', 'switch');
    await preview.pressControl('Share help');
  },
});
