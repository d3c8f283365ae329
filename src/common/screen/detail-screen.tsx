import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from './back-button';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';
import { ScreenHeader } from './screen-header';

interface DetailScreenProps extends ScreenContentProps {
  headerAction?: ReactNode;
}

/** A pushed screen: "Back" beside "Share help". The body carries the title. */
export function DetailScreen({ headerAction, ...content }: DetailScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...content}
      paddingTop={useSafeAreaInsets().top}
      header={<ScreenHeader leading={<BackButton />} action={headerAction} />}
    />
  );
}
