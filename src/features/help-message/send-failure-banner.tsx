import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../ui/banner';
import { useIsLargeText } from '../../ui/theme';
import type { SendFailure } from './use-send-actions';

const FAILURE_TEXTS: Record<SendFailure, { title: string; message: string }> = {
  shareFailed: {
    title: 'The message was not shared',
    message: 'Try again, or copy the message into another app.',
  },
  smsFailed: {
    title: 'The text was not sent',
    message: 'Try again, or tap Send to use another app.',
  },
  smsUnavailable: {
    title: 'Texting is not available',
    message: 'Tap Send to use another app, or copy the message.',
  },
};

export function SendFailureBanner({ failure }: { failure: SendFailure }): ReactElement {
  const { title, message } = FAILURE_TEXTS[failure];
  // With large text the full banner would leave no room for the message above the footer.
  const visibleMessage = useIsLargeText() ? undefined : message;
  return <Banner tone="red" icon={CircleAlert} title={title} message={visibleMessage} isAlert />;
}
