// Covers the adapters that supply a component: the torch and the date picker.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';

import { createDatePickerService } from './date-picker';
import { createFakeAppState } from './test-support/fake-app-state';
import { IS_IOS } from './test-support/platform';
import { createTorchService } from './torch';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

function queryNativeView(name: string) {
  return screen.UNSAFE_queryByType(name as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('torch', () => {
  const queryCamera = () => queryNativeView('CameraView');
  const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  function renderTorch() {
    const appState = createFakeAppState();
    const torch = createTorchService(appState);
    const onSiblingRender = jest.fn();
    render(
      <View>
        <torch.TorchHost />
        <Profiler id="sibling" onRender={onSiblingRender} />
      </View>,
    );
    return { torch, appState, onSiblingRender };
  }

  function startSession() {
    const rendered = renderTorch();
    let result;
    act(() => {
      result = rendered.torch.openSession();
    });
    return { ...rendered, result };
  }

  async function lightTorch() {
    const session = startSession();
    await advanceTime(500);
    queryCamera().props.onCameraReady();
    await advanceTime(150);
    act(() => session.torch.setLit(true));
    return session;
  }

  test('mounts no camera outside a session', () => {
    renderTorch();

    expect(queryCamera()).toBeNull();
  });

  test('hides the camera from screen readers', () => {
    startSession();

    expect(screen.toJSON().children[0].props).toMatchObject({
      accessibilityElementsHidden: true,
      importantForAccessibility: 'no-hide-descendants',
    });
  });

  test('lights and stays lit when the camera is ready after 500 ms', async () => {
    const { result } = await lightTorch();

    await advanceTime(60_000);

    expect(await result).toBe('ready');
    expect(queryCamera().props.enableTorch).toBe(true);
  });

  test('ignores setLit before the session is ready', () => {
    const { torch } = startSession();

    act(() => torch.setLit(true));

    expect(queryCamera().props.enableTorch).toBe(false);
  });

  test('changes only enableTorch and renders nothing else on setLit', async () => {
    const { torch, onSiblingRender } = await lightTorch();
    const litProps = queryCamera().props;

    act(() => torch.setLit(false));

    expect(queryCamera().props).toEqual({ ...litProps, enableTorch: false });
    expect(onSiblingRender).toHaveBeenCalledTimes(1);
  });

  test('joins the current session', () => {
    const { torch, result } = startSession();

    act(() => expect(torch.openSession()).toBe(result));
  });

  test.each([
    ['a mount error', () => queryCamera().props.onMountError({ message: 'In use' })],
    ['the ready timeout', () => jest.advanceTimersByTime(5_000)],
    ['closeSession', (torch) => torch.closeSession()],
  ])('is unavailable and unmounts the camera after %s', async (_cause, failSession) => {
    const { torch, result } = startSession();

    act(() => void failSession(torch));

    expect(await result).toBe('unavailable');
    expect(queryCamera()).toBeNull();
  });

  test('mounts a new, unlit camera for a session opened right after a close', async () => {
    const { torch } = await lightTorch();
    const previousCamera = queryCamera();

    act(() => {
      torch.closeSession();
      void torch.openSession();
    });

    expect(queryCamera()).not.toBe(previousCamera);
    expect(queryCamera().props.enableTorch).toBe(false);
  });

  test('is off in the background', async () => {
    const { appState } = await lightTorch();

    act(() => appState.setVisibility('background'));

    expect(queryCamera().props.enableTorch).toBe(false);
  });

  test('relights after a permission dialog when the caller left it lit', async () => {
    const { appState } = await lightTorch();
    act(() => appState.setVisibility('background'));

    act(() => appState.setVisibility('foreground'));

    expect(queryCamera().props.enableTorch).toBe(true);
  });
});

describe('date picker', () => {
  const { DatePicker } = createDatePickerService();
  const VALUE = new Date(2027, 5, 1, 9, 30);
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const onChange = jest.fn();
  const onClose = jest.fn();
  const pickerProps = { value: VALUE, accentColor: '#1E5A43', onChange, onClose };

  function renderPicker(mode: 'date' | 'time') {
    render(<DatePicker {...pickerProps} mode={mode} />);
    return IS_IOS ? queryNativeView('DateTimePicker').props : openDialog.mock.lastCall[0];
  }

  test('reports a selected day and closes', () => {
    renderPicker('date').onValueChange({}, new Date(2027, 5, 9));

    expect(onChange).toHaveBeenCalledWith(new Date(2027, 5, 9));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes after a selected time only as a dialog', () => {
    renderPicker('time').onValueChange({}, new Date(2027, 5, 1, 18, 0));

    expect(onClose).toHaveBeenCalledTimes(IS_IOS ? 0 : 1);
  });

  if (IS_IOS) {
    test('tints the calendar with accentColor', () => {
      expect(renderPicker('date').accentColor).toBe('#1E5A43');
    });

    test('stays open while the month wheel turns', () => {
      renderPicker('date').onValueChange({}, new Date(2027, 6, 1));

      expect(onClose).not.toHaveBeenCalled();
    });
  } else {
    test("follows the device's clock format", () => {
      expect(renderPicker('time').is24Hour).toBe(false);
    });

    test('closes without a change when dismissed', () => {
      renderPicker('date').onDismiss();

      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('calls the latest handler without reopening the dialog', () => {
      const dialog = renderPicker('date');
      const latestOnChange = jest.fn();
      screen.rerender(<DatePicker {...pickerProps} mode="date" onChange={latestOnChange} />);

      dialog.onValueChange({}, VALUE);

      expect(latestOnChange).toHaveBeenCalledWith(VALUE);
      expect(openDialog).toHaveBeenCalledTimes(1);
    });

    test('dismisses the dialog on unmount', () => {
      renderPicker('date');

      screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
  }
});
