import { captureState } from './capture-state';

const url = '/sos/location';
const granted = { locationPermission: 'granted' } as const;

captureState('location-first-use', { url });
captureState('location-denied', { url, settings: { locationPermission: 'blocked' } });
captureState('location-searching', { url, settings: { ...granted, gps: 'searching' } });
captureState('location-off', { url, settings: { ...granted, gps: 'off' } });
captureState('location-timeout', { url, settings: { ...granted, gps: 'timeout' } });
captureState('location-found', { url, settings: granted });
captureState('location-stale', { url, settings: { ...granted, fixAgeMinutes: 25 } });
captureState('location-approximate', { url, settings: { locationPermission: 'approximate' } });
captureState('location-approximate-no-fix', {
  url,
  settings: { locationPermission: 'approximate', gps: 'timeout' },
});
captureState('location-polar', {
  url,
  settings: { ...granted, coordinates: { latitude: -88.88888, longitude: -178.88888 } },
  scrollTo: 'MGRS grid',
});
captureState('location-card', { url: '/sos', settings: granted, scrollTo: /30\.13215/ });
