import { saveContact } from '../browser/contact-actions';
import { captureState } from './capture-state';

captureState('settings-top', { url: '/settings' });
captureState('settings-privacy', { url: '/settings', scrollTo: 'Safety and privacy' });
captureState('settings-about', { url: '/settings', scrollTo: 'Emergency numbers' });
captureState('settings-database-error', { url: '/settings', settings: { storage: 'corrupt' } });
captureState('settings-profile-sheet', { url: '/profile' });
captureState('settings-medical-card-empty', { url: '/medical-card' });
captureState('settings-medical-card-error', {
  url: '/medical-card',
  settings: { storage: 'corrupt' },
});
captureState('settings-medical-card', {
  url: '/medical-card',
  async arrange(preview) {
    await preview.pressControl('Add details');
    await preview.enterText('Your name', 'Sample Hiker');
    await preview.enterText(
      'Medical notes',
      'Allergic to penicillin.\nAsthma: inhaler in pack lid.',
    );
    await preview.pressControl('Save');
    await preview.pressControl('Add a family contact');
    await saveContact(preview, { name: 'Home', phone: '+1 202 555 0142' });
  },
});
captureState('settings-preparation', { url: '/trips', scrollTo: /^They go into/ });
captureState('settings-preparation-expanded', {
  url: '/trips',
  settings: { cameraPermission: 'granted', locationPermission: 'granted' },
  arrange: (preview) => preview.pressControl(/^All steps/),
  scrollTo: 'Choose your region',
});
