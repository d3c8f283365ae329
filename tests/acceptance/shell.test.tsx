// Covers the props that only native views act on, which the browser preview cannot show.
import { fireEvent, screen, within } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import palettes from '../../src/ui/colors.json';
import { pressControl, renderApp } from '../support/render-app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';

function getTabBar() {
  const roleProps = IS_IOS ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
  return screen.UNSAFE_getByProps({ ...roleProps, collapsable: false });
}

function getKeyboardDock() {
  return screen.UNSAFE_root.find(({ props }) => props.enabled && props.offset);
}

afterEach(() => jest.restoreAllMocks());

test.each(['/', '/unknown'])('hides the splash screen after a launch at %s', async (url) => {
  jest.mocked(SplashScreen.hide).mockClear();

  await renderApp({ url });

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('does not preload the keyboard', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(KeyboardProvider).props.preload).toBe(false);
});

test("paints the app's background behind the screens of a stack", async () => {
  await renderApp();

  const [rootStack] = screen.UNSAFE_getAllByType(ScreenStack);

  expect(rootStack.props.nativeContainerStyle).toEqual({
    backgroundColor: palettes.light.background,
  });
});

test('limits the back swipe to the edge of the screen', async () => {
  await renderApp({ url: '/sos/morse' });

  const morseScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(morseScreen.props.fullScreenSwipeEnabled).toBe(false);
});

test("keeps the tabs inside an unflattened container with the platform's tab bar role", async () => {
  await renderApp();

  expect(within(getTabBar()).getAllByRole('tab')).toHaveLength(5);
});

test("lets the keyboard cover only the safe area padding of a sheet's footer", async () => {
  await renderApp({ url: '/contacts/new' });

  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider' as never), 'insetsChange', {
    nativeEvent: { insets: { top: 59, right: 0, bottom: 34, left: 0 } },
  });

  expect(getKeyboardDock().props.offset).toEqual({ opened: 22 });
  expect(screen.UNSAFE_queryByProps({ extraKeyboardSpace: -22 })).not.toBeNull();
});

test("raises a tab screen's footer by the keyboard's height less the tab bar's", async () => {
  await renderApp({ url: '/sos/morse' });

  fireEvent(getTabBar(), 'layout', { nativeEvent: { layout: { height: 94 } } });

  expect(getKeyboardDock().props.offset).toEqual({ opened: 94 });
});

if (IS_IOS) {
  test.each([
    ['18.6', 'light'],
    ['26.0', 'auto'],
  ])('above a sheet on iOS %s, the status bar style is %s', async (version, expectedStyle) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await renderApp();

    await pressControl('Share help');

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe(expectedStyle);
  });
}
