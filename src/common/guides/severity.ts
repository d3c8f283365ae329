import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Severity } from '../../content/schemas';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

interface SeverityAppearance {
  label: string;
  description: string;
  tone: Tone;
  icon: IconComponent;
}

export const SEVERITY_APPEARANCES: Record<Severity, SeverityAppearance> = {
  critical: {
    label: 'Critical',
    description: 'Life at risk. Act now.',
    tone: 'red',
    icon: OctagonAlert,
  },
  serious: {
    label: 'Serious',
    description: 'Needs medical care.',
    tone: 'amber',
    icon: TriangleAlert,
  },
  minor: { label: 'Minor', description: 'Usually treated on the spot.', tone: 'blue', icon: Info },
};
