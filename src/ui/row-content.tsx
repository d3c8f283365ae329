import type { ReactElement, ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './text';
import { useIsLargeText } from './theme';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Decorative; omitted with large text. */
  leading?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
}

/** The icon and the text of a list row or a switch row. */
export function RowContent({ title, subtitle, leading, children }: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && leading}
      <Column isFlexible gap={1}>
        <Text isStrong>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
    </>
  );
}
