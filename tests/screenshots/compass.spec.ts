import type { PreviewPage } from '../browser/preview-page';
import { captureState } from './capture-state';

const url = '/sos/compass';

function selectTrueNorth(preview: PreviewPage) {
  return preview.pressControl('True north', 'radio');
}

captureState('compass-magnetic', { url });
captureState('compass-interference', { url, settings: { compass: 'disturbed' } });
captureState('compass-unavailable', { url, settings: { compass: 'missing' } });
captureState('compass-true', {
  url,
  settings: { locationPermission: 'granted', headingDegrees: 294 },
  arrange: selectTrueNorth,
});
captureState('compass-true-denied', {
  url,
  settings: { locationPermission: 'blocked' },
  arrange: selectTrueNorth,
  scrollTo: 'Location access is off',
});
captureState('compass-bearing', {
  url,
  async arrange(preview) {
    await preview.pressControl('Hold this bearing');
    await preview.setDeviceState({ headingDegrees: 75 });
    await preview.getText('Turn 28° left').waitFor();
  },
});
