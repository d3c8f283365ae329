import type { PhotoResult } from '../../services/photos';
import type { Services } from '../../services/services';
import type { SignalLifecycle, SystemScreenKind, SystemScreenOutcome } from './signal-lifecycle';

function getLaunchOutcome(result: string): SystemScreenOutcome {
  return result === 'unavailable' || result === 'failed' ? 'notShown' : 'launched';
}

function getPickerOutcome({ status }: PhotoResult): SystemScreenOutcome {
  return status === 'permissionDenied' || status === 'cameraUnavailable' ? 'notShown' : 'closed';
}

/** Wraps every call that opens a system screen, so that no caller has to pause a signal. */
export function trackSystemScreens(
  services: Services,
  lifecycle: Pick<SignalLifecycle, 'beginSystemScreen'>,
): Services {
  const { dialer, links, permissions, photos, sharing } = services;

  async function trackScreen<Result>(
    kind: SystemScreenKind,
    openScreen: () => Promise<Result>,
    getOutcome: (result: Result) => SystemScreenOutcome,
  ): Promise<Result> {
    const settleScreen = lifecycle.beginSystemScreen(kind);
    let outcome: SystemScreenOutcome = 'notShown';
    try {
      const result = await openScreen();
      outcome = getOutcome(result);
      return result;
    } finally {
      settleScreen(outcome);
    }
  }

  function trackLaunch<Result extends string>(launch: () => Promise<Result>): Promise<Result> {
    return trackScreen('external', launch, getLaunchOutcome);
  }

  return {
    ...services,
    dialer: { openDialer: (phoneNumber) => trackLaunch(() => dialer.openDialer(phoneNumber)) },
    links: { ...links, openUrl: (url) => trackLaunch(() => links.openUrl(url)) },
    permissions: {
      ...permissions,
      requestPermission: (name) =>
        trackScreen(
          'permissionDialog',
          () => permissions.requestPermission(name),
          () => 'closed',
        ),
      openAppSettings: () =>
        trackScreen(
          'external',
          () => permissions.openAppSettings(),
          () => 'launched',
        ),
    },
    photos: {
      takePhoto: () => trackScreen('camera', () => photos.takePhoto(), getPickerOutcome),
      pickPhotos: () => trackScreen('external', () => photos.pickPhotos(), getPickerOutcome),
    },
    sharing: {
      shareText: (text) => trackLaunch(() => sharing.shareText(text)),
      composeSms: (phoneNumber, text) => trackLaunch(() => sharing.composeSms(phoneNumber, text)),
    },
  };
}
