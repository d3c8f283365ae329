import type { ReactElement, ReactNode } from 'react';

import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row isSpread>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}
