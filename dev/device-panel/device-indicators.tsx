import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice } from '../fakes/fake-device';

const TOAST_DURATION_MS = 2500;

/** Shows what the phone's hardware would be doing, and its toasts. */
export function DeviceIndicators({ device }: { device: FakeDevice }): ReactElement {
  const state = useStore(device);
  const { toastTitle, isTorchLit } = state;

  useEffect(() => {
    if (!toastTitle) return undefined;
    const timer = setTimeout(() => device.setState({ toastTitle: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device, toastTitle]);

  return (
    <>
      <div className="indicators">
        {state.isCameraSessionOpen && (
          <span className={isTorchLit ? 'active' : ''}>Torch {isTorchLit ? 'on' : 'off'}</span>
        )}
        {state.isWhistleSounding && <span className="active">Whistle sounding</span>}
        {state.isRecording && <span className="active">Microphone on</span>}
        {state.spokenText && <span className="active">Speaking</span>}
        {state.fullBrightnessCount > 0 && <span>Full brightness</span>}
        {state.keepAwakeCount > 0 && <span>Screen kept awake</span>}
      </div>
      {toastTitle && (
        <div className="toast" role="status">
          {toastTitle}
        </div>
      )}
    </>
  );
}
