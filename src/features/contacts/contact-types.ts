import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import type { ContactType } from '../../domain/contact';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';

export const CONTACT_TYPE_STYLES: Record<
  ContactType,
  { label: string; icon: IconComponent; tone: Tone }
> = {
  family: { label: 'Family', icon: Users, tone: 'green' },
  insurance: { label: 'Insurance', icon: ShieldCheck, tone: 'blue' },
  medical: { label: 'Medical', icon: Stethoscope, tone: 'amber' },
  other: { label: 'Other', icon: User, tone: 'neutral' },
};
