import { addContact, chooseRegion } from '../browser/contact-actions';
import type { PreviewPage } from '../browser/preview-page';
import { captureState } from './capture-state';

const url = '/contacts';
const HOME = { name: 'Home', phone: '+1 202 555 0142' };

captureState('contacts-empty', { url });
captureState('contacts-populated', {
  url,
  scrollTo: 'Insurer',
  async arrange(preview) {
    await addContact(preview, HOME);
    await addContact(preview, {
      name: 'Insurer',
      phone: '+86 400 123 4567',
      type: 'Insurance',
      note: 'Policy 88-2041',
    });
    await addContact(preview, {
      name: 'Upper valley mountain clinic, night line',
      phone: '00442079460958123456',
      type: 'Medical',
      note: 'Ask for the duty nurse. '.repeat(12),
    });
  },
});
captureState('contacts-detected', { url, settings: { timeZone: 'Europe/Zurich' } });
captureState('contacts-china-group', {
  url,
  settings: { timeZone: 'Europe/London' },
  scrollTo: 'If you are in China',
});
captureState('contacts-long-region', { url, settings: { timeZone: 'Atlantic/St_Helena' } });
captureState('contacts-no-ambulance', { url, settings: { timeZone: 'Africa/Windhoek' } });
captureState('contacts-unknown-region', { url, settings: { timeZone: 'UTC', regionCode: null } });
captureState('contacts-switch-offer', {
  url,
  async arrange(preview) {
    await chooseRegion(preview, 'South Africa');
    await preview.setDeviceState({ visibility: 'background', timeZone: 'Europe/Oslo' });
    await preview.setDeviceState({ visibility: 'foreground' });
  },
});
captureState('contacts-region-unsaved', {
  url,
  async arrange(preview) {
    await preview.setDeviceState({ storage: 'full' });
    await chooseRegion(preview, 'Germany');
  },
});
captureState('contacts-database-error', {
  url,
  settings: { storage: 'corrupt' },
  scrollTo: 'Retry',
});
captureState('contacts-loading', { url, settings: { storage: 'slow' }, scrollTo: /^Opening/ });
captureState('contacts-emergency', {
  url: '/emergency-contacts',
  settings: { timeZone: 'America/Denver' },
});
captureState('contacts-what-to-say', {
  url: '/emergency-contacts',
  settings: { locationPermission: 'granted' },
  scrollTo: '2. What happened',
});
captureState('contacts-call-unavailable', {
  url,
  settings: { hasTelephony: false },
  arrange: (preview) => preview.pressControl(/^Call 120/),
});
captureState('contacts-region-picker', { url: '/region' });
captureState('contacts-region-no-match', {
  url: '/region',
  arrange: (preview) => preview.enterText('Find a country', 'Atlantis'),
});
captureState('contacts-form-errors', {
  url: '/contacts/new',
  async arrange(preview) {
    await preview.enterText('Phone number', '202 555 0142 ext. 12');
    await preview.pressControl('Save');
  },
});

async function editContact(preview: PreviewPage) {
  await addContact(preview, HOME);
  await preview.pressControl('Edit Home');
}

captureState('contacts-form-edit', { url, arrange: editContact });
captureState('contacts-form-save-error', {
  url,
  async arrange(preview) {
    await editContact(preview);
    await preview.setDeviceState({ storage: 'full' });
    await preview.enterText('Name', 'Home landline');
    await preview.pressControl('Save');
  },
});
captureState('contacts-call-button-switch', {
  url,
  async arrange(preview) {
    await chooseRegion(preview, 'United Kingdom');
    await preview.open({ url: '/first-aid/fa-cpr-adult', settings: { timeZone: 'Europe/Oslo' } });
  },
  scrollTo: 'Switch to Norway',
});
