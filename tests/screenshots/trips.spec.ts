import type { PreviewPage } from '../browser/preview-page';
import { captureState } from './capture-state';

const LIST = { url: '/trips', hasSampleData: true };
const DETAIL = { url: '/trips/sample-ridge-walk', hasSampleData: true };
const RECORDING_DETAIL = { ...DETAIL, settings: { microphonePermission: 'granted' as const } };
const LONGEST_TITLE = 'Traverse of the northern ridges and the high glacier valleys';

async function createTrip(preview: PreviewPage, title: string) {
  await preview.pressControl('New trip');
  await preview.enterText('Title', title);
  await preview.pressControl('Save');
}

async function choosePhotoAction(preview: PreviewPage, actionName: string) {
  await preview.pressControl('Add photo');
  await preview.pressControl(actionName);
}

async function deleteMediaFiles(preview: PreviewPage) {
  await preview.page.evaluate(() => {
    const disk = JSON.parse(localStorage.getItem('preview.disk') ?? '{}');
    localStorage.setItem('preview.disk', JSON.stringify({ ...disk, files: [] }));
  });
  await preview.reload();
}

async function openFirstPhoto(preview: PreviewPage) {
  await preview
    .getControl(/^Photo from/)
    .nth(1)
    .click();
  await preview.getControl('Next photo').waitFor();
}

captureState('trips-empty', { url: '/trips' });
captureState('trips-loading', { url: '/trips', settings: { storage: 'slow' } });
captureState('trips-database-error', { url: '/trips', settings: { storage: 'corrupt' } });
captureState('trips-list', LIST);
captureState('trips-list-end', { ...LIST, scrollTo: 'Lake camp' });
captureState('trips-due-confirmation', {
  ...LIST,
  arrange: (preview) => createTrip(preview, LONGEST_TITLE),
});
captureState('trips-due-notice', {
  url: '/trips',
  arrange: (preview) => createTrip(preview, 'Ridge walk'),
});

captureState('trips-form', { url: '/trip-form' });
captureState('trips-form-errors', {
  url: '/trip-form',
  arrange: (preview) => preview.pressControl('Save'),
});
captureState('trips-form-save-failed', {
  url: '/trip-form?tripId=sample-forest-loop',
  hasSampleData: true,
  async arrange(preview) {
    await preview.setDeviceState({ storage: 'full' });
    await preview.pressControl('Save');
  },
});

captureState('trips-detail', DETAIL);
captureState('trips-detail-planned', { url: '/trips/sample-forest-loop', hasSampleData: true });
captureState('trips-detail-ended', { url: '/trips/sample-lake-camp', hasSampleData: true });
captureState('trips-detail-longest-text', {
  url: '/trips',
  async arrange(preview) {
    await preview.pressControl('New trip');
    await preview.enterText('Title', LONGEST_TITLE);
    await preview.enterText('Notes', `黄山 🏔️ "North" route\n${'Hut on night four. '.repeat(100)}`);
    await preview.pressControl('Make active', 'switch');
    await preview.pressControl('Save');
    await preview.pressControl(new RegExp(`^${LONGEST_TITLE}`));
  },
});
captureState('trips-detail-options', {
  ...DETAIL,
  arrange: (preview) => preview.pressControl('Trip options'),
});
captureState('trips-detail-file-missing', {
  ...DETAIL,
  arrange: deleteMediaFiles,
  scrollTo: 'File missing',
});

captureState('trips-note-new', {
  ...DETAIL,
  arrange: (preview) => preview.pressControl('Add note'),
});
captureState('trips-note-edit', {
  ...DETAIL,
  arrange: (preview) => preview.pressControl(/Spring below the saddle/),
});

captureState('trips-voice-recording', {
  ...RECORDING_DETAIL,
  async arrange(preview) {
    await preview.pressControl('Record voice');
    await preview.getText('0:02').waitFor();
  },
});
captureState('trips-voice-playback', {
  ...DETAIL,
  async arrange(preview) {
    await preview
      .getControl(/^Play voice note/)
      .first()
      .click();
    await preview.getText('0:03 / 0:10').waitFor();
    await preview.pressControl(/^Pause voice note/);
  },
  scrollTo: '/ 0:10',
});
captureState('trips-voice-denied', {
  ...DETAIL,
  settings: { microphonePermission: 'blocked' },
  scrollTo: 'Microphone access is off',
});
captureState('trips-voice-failed', {
  ...DETAIL,
  settings: { microphonePermission: 'granted', isAudioWorking: false },
  arrange: (preview) => preview.pressControl('Record voice'),
});

captureState('trips-photo-menu', {
  ...DETAIL,
  arrange: (preview) => preview.pressControl('Add photo'),
});
captureState('trips-photo-denied', {
  ...DETAIL,
  settings: { cameraPermission: 'blocked' },
  arrange: (preview) => choosePhotoAction(preview, 'Take photo'),
});
captureState('trips-photo-save-failed', {
  ...DETAIL,
  async arrange(preview) {
    await choosePhotoAction(preview, 'Pick from library');
    await preview.setDeviceState({ storage: 'full' });
    await preview.pressSystemButton('Use photo');
  },
});
captureState('trips-photo-viewer', { ...DETAIL, arrange: openFirstPhoto });
captureState('trips-photo-viewer-file-missing', {
  ...DETAIL,
  async arrange(preview) {
    await deleteMediaFiles(preview);
    await openFirstPhoto(preview);
  },
});

captureState('trips-plan', {
  url: '/trip-plan?tripId=sample-forest-loop',
  hasSampleData: true,
  arrange: (preview) => preview.pressControl('Include trip notes', 'switch'),
});
