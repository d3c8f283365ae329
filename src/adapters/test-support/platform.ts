import { Platform } from 'react-native';

export const IS_IOS = Platform.OS === 'ios';

export function createNativeError(code: string | number, message = 'Native failure'): Error {
  return Object.assign(new Error(message), { code });
}
