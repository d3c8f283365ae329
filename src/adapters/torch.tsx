import { CameraView } from 'expo-camera';
import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { AppStateService } from '../services/app-state';
import type { TorchService } from '../services/torch';

const READY_TIMEOUT_MS = 5_000;
// On iOS, a torch enabled at the moment the capture session starts gives only a brief flash.
const WARM_UP_DELAY_MS = 150;

type SessionResult = 'ready' | 'unavailable';

interface CameraSession {
  id: number;
  result: Promise<SessionResult>;
  isReady(): boolean;
  handleCameraReady(): void;
  /** Settles `result` as `unavailable`. Does nothing once it has settled. */
  failStart(): void;
}

interface TorchState {
  session: CameraSession | null;
  isLit: boolean;
}

function startCameraSession(id: number, onStartFailure: () => void): CameraSession {
  let status: 'starting' | SessionResult = 'starting';
  let resolveResult: (result: SessionResult) => void;
  const result = new Promise<SessionResult>((resolve) => {
    resolveResult = resolve;
  });
  let timer = setTimeout(() => settleResult('unavailable'), READY_TIMEOUT_MS);

  function settleResult(sessionResult: SessionResult): void {
    if (status !== 'starting') return;
    status = sessionResult;
    clearTimeout(timer);
    if (sessionResult === 'unavailable') onStartFailure();
    resolveResult(sessionResult);
  }

  return {
    id,
    result,
    isReady: () => status === 'ready',
    failStart: () => settleResult('unavailable'),
    handleCameraReady() {
      // Android repeats the event each time it reopens the camera.
      if (status !== 'starting') return;
      clearTimeout(timer);
      timer = setTimeout(() => settleResult('ready'), WARM_UP_DELAY_MS);
    },
  };
}

export function createTorchService(appState: AppStateService): TorchService {
  const store = createStore<TorchState>(() => ({ session: null, isLit: false }));
  let sessionCount = 0;

  function unmountCamera(): void {
    store.setState({ session: null, isLit: false });
  }

  function TorchHost(): ReactElement | null {
    const { session, isLit } = useStore(store);
    const visibility = useSyncExternalStore(appState.subscribe, appState.getVisibility);
    if (!session) return null;

    return (
      <View
        style={styles.host}
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
      >
        <CameraView
          // A session opened in the same render as the previous one closed needs a new ready event.
          key={session.id}
          style={styles.camera}
          facing="back"
          mute
          // Both systems relight the torch on return from the background while this prop is true.
          enableTorch={isLit && visibility === 'foreground'}
          onCameraReady={session.handleCameraReady}
          onMountError={session.failStart}
        />
      </View>
    );
  }

  return {
    TorchHost,

    openSession() {
      const session = store.getState().session ?? startCameraSession(++sessionCount, unmountCamera);
      store.setState({ session });
      return session.result;
    },

    setLit(isLit) {
      if (store.getState().session?.isReady()) store.setState({ isLit });
    },

    closeSession() {
      store.getState().session?.failStart();
      unmountCamera();
    },
  };
}

// Android opens the camera only for an attached preview surface with a non-zero size.
const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, width: 2, height: 2, pointerEvents: 'none' },
  camera: { flex: 1 },
});
