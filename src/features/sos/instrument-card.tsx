import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '../../ui/card';
import { DarkTheme } from '../../ui/theme-provider';

interface InstrumentCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that is dark in both themes. */
export function InstrumentCard({ style, children }: InstrumentCardProps): ReactElement {
  return (
    <Card background="instrument" style={style}>
      <DarkTheme>{children}</DarkTheme>
    </Card>
  );
}
