import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';

import type { SunEvent } from '../../../domain/daylight';
import { formatDuration } from '../../../domain/time-format';

const MINUTE_MS = 60_000;

export const SUN_EVENT_LABELS = {
  dawn: { icon: SunDim, title: 'First light' },
  sunrise: { icon: Sunrise, title: 'Sunrise' },
  sunset: { icon: Sunset, title: 'Sunset' },
  dusk: { icon: Moon, title: 'Dark' },
};

export const POLAR_LABELS = {
  polarDay: { icon: Sun, title: 'Polar day', detail: 'The sun does not set today' },
  polarNight: { icon: Moon, title: 'Polar night', detail: 'The sun does not rise today' },
};

/** `Sunset in 1 h 20 min`. */
export function formatSunEvent({ name, occursAt }: SunEvent, now: number): string {
  const remainingMs = occursAt - now;
  const countdown = remainingMs < MINUTE_MS ? 'now' : `in ${formatDuration(remainingMs)}`;
  return `${SUN_EVENT_LABELS[name].title} ${countdown}`;
}
