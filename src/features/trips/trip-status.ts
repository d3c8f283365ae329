import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';

import type { TripStatus } from '../../domain/trips/trip';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export const STATUS_TAGS: Record<TripStatus, { label: string; tone: Tone; icon: IconComponent }> = {
  planned: { label: 'Planned', tone: 'blue', icon: CalendarClock },
  active: { label: 'Active', tone: 'green', icon: Route },
  ended: { label: 'Ended', tone: 'neutral', icon: Flag },
};
