import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../ui/text';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';
import { ScreenHeader } from './screen-header';

interface TabScreenProps extends ScreenContentProps {
  title: string;
  headerAction?: ReactNode;
}

/** The first screen of a tab: a large title beside "Share help". */
export function TabScreen({ title, headerAction, ...content }: TabScreenProps): ReactElement {
  const heading = (
    <Text variant="largeTitle" role="heading">
      {title}
    </Text>
  );
  return (
    <ScreenFrame
      {...content}
      paddingTop={useSafeAreaInsets().top}
      header={<ScreenHeader leading={heading} action={headerAction} />}
    />
  );
}
