import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import type { VoiceRecorder } from './voice-recorder';

const NOTICE_BANNERS = {
  failed: {
    tone: 'amber',
    icon: MicOff,
    title: 'Nothing was recorded',
    message: 'A call or another app may be using the microphone. Try again.',
  },
  limitReached: {
    tone: 'green',
    icon: Mic,
    title: 'Voice note saved',
    message: 'It reached the 5-minute limit. Record another to carry on.',
  },
  interrupted: {
    tone: 'green',
    icon: Mic,
    title: 'Voice note saved',
    message: 'The recording was interrupted. Everything up to then was kept.',
  },
} satisfies Record<string, ComponentProps<typeof Banner>>;

export function RecorderNoticeBanner({
  recorder,
}: {
  recorder: VoiceRecorder;
}): ReactElement | null {
  const notice = useStore(recorder.state, (state) => state.notice);
  return notice && <Banner {...NOTICE_BANNERS[notice]} isAlert />;
}

export function MicrophoneDeniedBanner(): ReactElement {
  const { permissions } = useServices();
  return (
    <Banner
      tone="amber"
      icon={MicOff}
      title="Microphone access is off"
      message="Allow it in Settings to record voice notes."
    >
      <Button
        label="Open Settings"
        accessibilityLabel="Open Settings for the microphone"
        variant="surface"
        isCompact
        onPress={() => permissions.openAppSettings()}
      />
    </Banner>
  );
}
