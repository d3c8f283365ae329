import { captureState } from './capture-state';

const url = '/share-help';
const granted = { locationPermission: 'granted' } as const;
const EDITED_TEXT = 'Fell below the east ridge, cannot walk.';

captureState('help-first-use', { url });
captureState('help-denied', { url, settings: { locationPermission: 'blocked' } });
captureState('help-searching', { url, settings: { ...granted, gps: 'searching' } });
captureState('help-complete', {
  url,
  settings: granted,
  hasSampleData: true,
  arrange: (preview) => preview.pressControl('Injured', 'checkbox'),
});
captureState('help-companion-stale', {
  url,
  settings: { locationPermission: 'approximate', fixAgeMinutes: 25, batteryPercent: 15 },
  arrange: (preview) => preview.pressControl('Someone with me', 'radio'),
  scrollTo: /^After sending/,
});
captureState('help-edited', {
  url,
  settings: { ...granted, gps: 'searching' },
  async arrange(preview) {
    await preview.enterText('Message', EDITED_TEXT);
    await preview.setDeviceState({ gps: 'working' });
    await preview.pressControl('Lost', 'checkbox');
  },
  scrollTo: 'Insert location',
});
captureState('help-emptied', { url, arrange: (preview) => preview.enterText('Message', '') });
captureState('help-recipients', {
  url,
  hasSampleData: true,
  arrange: (preview) => preview.pressControl('Text a contact'),
});
captureState('help-sms-unavailable', {
  url,
  settings: { hasTelephony: false },
  hasSampleData: true,
  async arrange(preview) {
    await preview.pressControl('Text a contact');
    await preview
      .getControl(/^Text /)
      .first()
      .click();
  },
});
