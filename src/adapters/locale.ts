import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { LocaleService } from '../services/locale';

const ALPHA_2_PATTERN = /^[A-Z]{2}$/;

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

export function createLocaleService(): LocaleService {
  return {
    getTimeZone: () => getCalendars()[0].timeZone,

    getRegionCode() {
      const { regionCode, languageRegionCode } = getLocales()[0];
      // Without a separate region setting, Android repeats the language's region: `en-US` gives US.
      if (Platform.OS === 'android' && regionCode === languageRegionCode) return null;
      // The region can also be empty or a UN M49 area such as "419".
      return regionCode !== null && ALPHA_2_PATTERN.test(regionCode) ? regionCode : null;
    },

    uses24HourClock,
  };
}
