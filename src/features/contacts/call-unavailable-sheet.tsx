import Copy from 'lucide-react-native/icons/copy';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { failedCallStore } from '../../common/dialing/failed-call-store';
import { NotFoundScreen } from '../../common/screen/not-found-screen';
import { SheetScreen } from '../../common/screen/sheet-screen';
import { useCopyText } from '../../common/use-copy-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme';

/** A longer number does not fit one line of display type. */
const MAX_DISPLAY_NUMBER_LENGTH = 6;

export function CallUnavailableSheet(): ReactElement {
  const copyText = useCopyText();
  const isLargeText = useIsLargeText();
  const failedCall = useStore(failedCallStore, (state) => state.failedCall);
  useEffect(() => () => failedCallStore.setState({ failedCall: null }), []);
  if (!failedCall) return <NotFoundScreen />;
  const { phoneNumber, recipient } = failedCall;

  return (
    <SheetScreen
      title="Call"
      footer={<Button label="Copy number" icon={Copy} onPress={() => copyText(phoneNumber)} />}
    >
      <EmptyState
        image={!isLargeText && <IconTile icon={PhoneOff} tone="amber" size={88} isRound />}
        title="Calling is not available on this device"
      >
        <Card background="instrument">
          <Text
            variant={phoneNumber.length > MAX_DISPLAY_NUMBER_LENGTH ? 'title' : 'display'}
            color="onInstrument"
            isCentered
            selectable
          >
            {phoneNumber}
          </Text>
          {recipient ? (
            <Text color="onInstrument" isCentered>
              {recipient}
            </Text>
          ) : null}
        </Card>
        <Text color="textMuted" isCentered>
          Dial it on another phone, or copy it into a calling app.
        </Text>
      </EmptyState>
    </SheetScreen>
  );
}
