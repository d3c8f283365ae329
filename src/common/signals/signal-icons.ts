import Flashlight from 'lucide-react-native/icons/flashlight';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Siren from 'lucide-react-native/icons/siren';
import Whistle from 'lucide-react-native/icons/whistle';

import type { IconComponent } from '../../ui/icon';
import type { SignalTool } from './signal-state';

export const SIGNAL_ICONS: Record<SignalTool, IconComponent> = {
  flashlight: Flashlight,
  strobe: Siren,
  morse: RadioTower,
  whistle: Whistle,
};
