import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';

import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import type { LocationStatus } from './location-store';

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
  // iOS also reports a denied permission while Location Services is off for the whole device.
  blocked: {
    icon: LocateOff,
    tone: 'amber',
    title: 'Location access is off',
    message: 'In Settings, switch on Location for the phone and for this app.',
    actionLabel: 'Open Settings',
  },
  approximate: {
    icon: LocateFixed,
    tone: 'amber',
    title: 'Approximate location only',
    message: 'Rescuers need your precise location.',
    actionLabel: 'Use precise location',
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
    icon: Satellite,
    tone: 'amber',
    title: 'No position yet',
    message: 'Still looking. If it is safe, move to where you can see the sky.',
    actionLabel: 'Try again',
  },
};
