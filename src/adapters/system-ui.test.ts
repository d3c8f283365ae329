// Covers the small adapters that open a system screen or show a system message.
import { toast } from 'burnt';
import { setStringAsync } from 'expo-clipboard';
import { getNetworkStateAsync } from 'expo-network';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { AccessibilityInfo, Alert, Linking, Share } from 'react-native';

import { createAlertService } from './alerts';
import { createClipboardService } from './clipboard';
import { createDialerService } from './dialer';
import { createLinkService } from './links';
import { createSharingService } from './sharing';
import { createNativeError, IS_IOS } from './test-support/platform';
import { createToastService } from './toasts';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { NONE: 'NONE' },
}));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const openUrl = jest.spyOn(Linking, 'openURL');
const canOpenUrl = jest.spyOn(Linking, 'canOpenURL');
const warn = jest.spyOn(console, 'warn');

beforeEach(() => {
  jest.resetAllMocks();
  warn.mockImplementation();
  openUrl.mockResolvedValue(true);
  canOpenUrl.mockResolvedValue(true);
});

describe('dialer', () => {
  const { openDialer } = createDialerService();

  test.each([
    ['+12025550142', 'tel:+12025550142'],
    ['000', 'tel:000'],
    ['+1 202 555 0142', 'tel:+12025550142'],
    ['112#?a=b/c;d', 'tel:112%23%3Fa%3Db%2Fc%3Bd'],
  ])('opens %s as %s', async (phoneNumber, expectedUrl) => {
    expect(await openDialer(phoneNumber)).toBe('opened');
    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('trusts a false canOpenURL only on iOS', async () => {
    canOpenUrl.mockResolvedValue(false);

    expect(await openDialer('112')).toBe(IS_IOS ? 'unavailable' : 'opened');
  });

  test('allows that a rejection on iOS is a canceled prompt', async () => {
    openUrl.mockRejectedValue(createNativeError('EUNSPECIFIED'));

    expect(await openDialer('112')).toBe(IS_IOS ? 'unconfirmed' : 'unavailable');
  });

  test('logs a failure without the number', async () => {
    const error = createNativeError('EUNSPECIFIED', 'Unable to open URL: tel:+12025550142');
    canOpenUrl.mockRejectedValue(error);
    openUrl.mockRejectedValue(error);

    await openDialer('+12025550142');

    expect(warn.mock.calls).toEqual([['openDialer failed with code EUNSPECIFIED']]);
  });
});

describe('links', () => {
  const links = createLinkService();

  test.each([
    [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, 'online'],
    [{ type: 'NONE', isConnected: false }, 'offline'],
    [{ type: 'UNKNOWN', isConnected: false }, 'unknown'],
  ])('maps the network state %j to %s', async (state, expectedConnectivity) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state as never);

    expect(await links.getConnectivity()).toBe(expectedConnectivity);
  });

  test('reports an unreadable network state as unknown', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(createNativeError('ERR_NETWORK'));

    expect(await links.getConnectivity()).toBe('unknown');
  });

  test.each([
    ['https://example.org/guide', 'opened'],
    ['tel:112', 'failed'],
  ])('gives for %s the result %s', async (url, expectedResult) => {
    expect(await links.openUrl(url)).toBe(expectedResult);
  });

  test('reports a missing browser', async () => {
    openUrl.mockRejectedValue(createNativeError('EUNSPECIFIED'));

    expect(await links.openUrl('https://example.org/guide')).toBe('failed');
  });
});

describe('sharing', () => {
  beforeEach(() => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);
  });

  test('treats a dismissed share sheet as opened', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    expect(await createSharingService().shareText('Help')).toBe('opened');
    expect(share).toHaveBeenCalledWith({ message: 'Help' });
  });

  test('reports a share sheet that fails to open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(createNativeError('E_UNABLE_TO_OPEN_DIALOG'));

    expect(await createSharingService().shareText('Help')).toBe('failed');
  });

  test('passes the SMS text as a parameter, unescaped', async () => {
    expect(await createSharingService().composeSms('+4712345678', 'a&b=c?')).toBe('opened');
    expect(sendSMSAsync).toHaveBeenCalledWith(['+4712345678'], 'a&b=c?');
  });

  test('reports a device without SMS', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    expect(await createSharingService().composeSms('112', 'Help')).toBe('unavailable');
  });

  test('reports a rejection by the composer as failed, because a retry can succeed', async () => {
    jest.mocked(sendSMSAsync).mockRejectedValue(createNativeError('ERR_SENDING'));

    expect(await createSharingService().composeSms('112', 'Help')).toBe('failed');
  });

  test('opens one composer at a time on iOS', async () => {
    const sharing = createSharingService();

    await Promise.all([sharing.composeSms('112', 'Help'), sharing.composeSms('112', 'Help')]);

    expect(sendSMSAsync).toHaveBeenCalledTimes(IS_IOS ? 1 : 2);
  });
});

describe('alerts', () => {
  function showAlert() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation();
    const result = createAlertService().confirm({
      title: 'Delete trip?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const [, , buttons, options] = alert.mock.lastCall;
    return { result, buttons, options };
  }

  test.each([
    ['Delete', 'destructive', true],
    ['Cancel', 'cancel', false],
  ])('resolves the %s button with style %s to %s', async (text, style, expectedResult) => {
    const { result, buttons } = showAlert();

    buttons.find((button) => button.text === text && button.style === style).onPress();

    expect(await result).toBe(expectedResult);
  });

  test('resolves a dismissal to false', async () => {
    const { result, options } = showAlert();

    options.onDismiss();

    expect(await result).toBe(false);
  });
});

describe('toasts', () => {
  test('shows the title without a check mark', () => {
    createToastService().showToast('Link needs internet');

    expect(toast).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Link needs internet', preset: 'none' }),
    );
  });

  test('announces the title only on iOS', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    createToastService().showToast('Copied');

    expect(announce.mock.calls).toEqual(IS_IOS ? [['Copied']] : []);
  });
});

describe('clipboard', () => {
  test.each([
    [true, 'copied'],
    [false, 'failed'],
  ])('maps the native result %s to %s', async (nativeResult, expectedResult) => {
    jest.mocked(setStringAsync).mockResolvedValue(nativeResult);

    expect(await createClipboardService().copyText('61.6 N')).toBe(expectedResult);
  });
});
