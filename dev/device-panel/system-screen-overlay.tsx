import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeDevice, SystemScreen } from '../fakes/fake-device';

interface DialogText {
  title: string;
  body: string;
  acceptLabel?: string;
  dismissLabel?: string;
}

function getDialogText(screen: SystemScreen): DialogText {
  switch (screen.kind) {
    case 'alert': {
      const { title, message, confirmLabel, cancelLabel = 'Cancel' } = screen.request;
      return { title, body: message, acceptLabel: confirmLabel, dismissLabel: cancelLabel };
    }
    case 'permission':
      return {
        title: `Allow ${screen.name} access?`,
        body: 'System permission dialog',
        acceptLabel: 'Allow',
        dismissLabel: "Don't allow",
      };
    case 'dialer':
      return { title: 'Phone dialer', body: screen.phoneNumber };
    case 'share':
      return { title: 'System share sheet', body: screen.text };
    case 'sms':
      return { title: `Text message to ${screen.phoneNumber}`, body: screen.text };
    case 'browser':
      return { title: 'System browser', body: screen.url };
    case 'appSettings':
      return { title: 'System settings', body: 'Change the permissions in the device panel.' };
    case 'camera':
      return { title: 'Camera', body: 'Returns a sample photo.', acceptLabel: 'Use photo' };
    case 'photoLibrary':
      return { title: 'Photo library', body: 'Returns a sample photo.', acceptLabel: 'Use photo' };
  }
}

export function SystemScreenOverlay({ device }: { device: FakeDevice }): ReactElement | null {
  const screen = useStore(device, (state) => state.systemScreen);
  if (!screen) return null;
  const { title, body, acceptLabel, dismissLabel = 'Return to the app' } = getDialogText(screen);
  return (
    <div className="backdrop">
      <div className="system-screen" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        <p>{body}</p>
        <div className="actions">
          <button onClick={() => device.closeSystemScreen(false)}>{dismissLabel}</button>
          {acceptLabel && (
            <button onClick={() => device.closeSystemScreen(true)}>{acceptLabel}</button>
          )}
        </div>
      </div>
    </div>
  );
}
