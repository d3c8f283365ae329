import { createNativeServices } from './native-services';

// These mocks export constants only, so a library call during start-up throws.
jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/Documents' }));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('burnt', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-battery', () => ({}));
jest.mock('expo-brightness', () => ({}));
jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-network', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sms', () => ({}));
jest.mock('expo-speech', () => ({}));
jest.mock('react-native-get-location', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-permissions', () => ({ PERMISSIONS: { ANDROID: {}, IOS: {} } }));

test('creates the services without calling a native library', () => {
  expect(createNativeServices).not.toThrow();
});
