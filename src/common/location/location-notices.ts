import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';

import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export type LocationStatus = 'requestable' | 'blocked' | 'searching' | 'locationOff' | 'timeout';

export interface LocationNotice {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  actionLabel: string | null;
}

export const LOCATION_NOTICES: Record<LocationStatus, LocationNotice> = {
  requestable: {
    icon: LocateFixed,
    tone: 'green',
    title: 'See where you are',
    message: 'GPS works without signal. Your position is never saved.',
    actionLabel: 'Show my location',
  },
  blocked: {
    icon: LocateOff,
    tone: 'amber',
    title: 'Location access is off',
    message: 'Allow location for this app in Settings.',
    actionLabel: 'Open Settings',
  },
  searching: {
    icon: Satellite,
    tone: 'green',
    title: 'Finding your location',
    message: 'Without signal this can take a few minutes. Open sky helps.',
    actionLabel: null,
  },
  locationOff: {
    icon: LocateOff,
    tone: 'amber',
    title: 'Location is switched off',
    message: 'Switch on Location in your phone’s settings.',
    actionLabel: 'Try again',
  },
  timeout: {
    icon: SatelliteDish,
    tone: 'amber',
    title: 'No position yet',
    message: 'Still looking. If it is safe, move to where you can see the sky.',
    actionLabel: 'Try again',
  },
};
