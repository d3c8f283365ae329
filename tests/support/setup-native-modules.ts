import { Dimensions } from 'react-native';

// The preset's window has a `fontScale` of 2, which selects the large text layouts.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
