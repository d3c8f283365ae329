import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Flashlight from 'lucide-react-native/icons/flashlight';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';
import Tent from 'lucide-react-native/icons/tent';
import Whistle from 'lucide-react-native/icons/whistle';

import { findGuide } from '../../../content/library';
import { CARE_EVENT_KINDS, CARE_EVENT_LABELS } from '../../../domain/care-event';
import type { CareItem, TimelineItem, UsageItem } from '../../../domain/trips/timeline';
import { TOOL_NAMES, type ToolName } from '../../../domain/usage-target';
import type { IconComponent } from '../../../ui/icon';
import type { Tone } from '../../../ui/theme';

interface ItemDescription {
  icon: IconComponent;
  tone: Tone;
  title: string;
}

const TOOL_DESCRIPTIONS: Record<ToolName, Omit<ItemDescription, 'tone'>> = {
  flashlight: { icon: Flashlight, title: 'Used the flashlight' },
  strobe: { icon: Siren, title: 'Used the SOS strobe' },
  compass: { icon: Compass, title: 'Used the compass' },
  morse: { icon: Radio, title: 'Sent Morse code' },
  whistle: { icon: Whistle, title: 'Used the whistle' },
  location: { icon: MapPin, title: 'Checked your location' },
};

/** A later version of the app may lack the guide or tool that an old event names. */
function describeUsage({ targetType, targetId }: UsageItem): ItemDescription {
  if (targetType === 'tool') {
    const toolName = TOOL_NAMES.find((name) => name === targetId);
    if (!toolName) return { icon: Siren, tone: 'amber', title: 'Used an SOS tool' };
    return { ...TOOL_DESCRIPTIONS[toolName], tone: 'amber' };
  }
  const guideTitle = findGuide(targetId)?.title ?? 'no longer in the app';
  return targetType === 'firstaid'
    ? { icon: BriefcaseMedical, tone: 'red', title: `Read first aid: ${guideTitle}` }
    : { icon: Tent, tone: 'green', title: `Read guide: ${guideTitle}` };
}

function describeCare({ careKind }: CareItem): ItemDescription {
  const kind = CARE_EVENT_KINDS.find((knownKind) => knownKind === careKind);
  return { icon: HeartPulse, tone: 'red', title: kind ? CARE_EVENT_LABELS[kind] : 'Care given' };
}

export function describeItem(item: TimelineItem): ItemDescription {
  switch (item.kind) {
    case 'text':
      return { icon: Pencil, tone: 'green', title: item.text };
    case 'voice':
      return { icon: Mic, tone: 'green', title: 'Voice note' };
    case 'photo':
      return { icon: Camera, tone: 'blue', title: 'Photos' };
    case 'usage':
      return describeUsage(item);
    case 'care':
      return describeCare(item);
  }
}
