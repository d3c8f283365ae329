import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Banner } from '../ui/banner';

export function DisclaimerBanner(): ReactElement {
  return (
    <Banner
      tone="green"
      icon={Info}
      title="For education and reference, not medical advice. Call emergency services first."
    />
  );
}
