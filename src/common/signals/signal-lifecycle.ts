import type { AppStateService, AppVisibility } from '../../services/app-state';
import type { SignalStore } from './signal-state';

/** A launch can resolve before the app goes to the background. */
const LAUNCH_GRACE_MS = 3_000;
/** The iOS share sheet can leave its promise pending forever. */
const PENDING_TIMEOUT_MS = 5 * 60_000;
/** A longer time in the background during a permission dialog means that the user left the app. */
const DIALOG_BACKGROUND_TIMEOUT_MS = 60_000;

/** `camera` also needs the torch's capture session closed. */
export type SystemScreenKind = 'permissionDialog' | 'camera' | 'external';

/** What the settled promise of a system screen says about that screen. */
export type SystemScreenOutcome = 'closed' | 'launched' | 'notShown';

export type SettleSystemScreen = (outcome: SystemScreenOutcome) => void;

interface ExpectedScreen {
  kind: SystemScreenKind;
  /** On the `performance.now` clock. */
  expiresAtMs: number;
}

export interface SignalLifecycle {
  /** Call before the app opens a system screen, and call the result when its promise settles. */
  beginSystemScreen(kind: SystemScreenKind): SettleSystemScreen;
  start(): () => void;
}

/** Decides what stops, pauses and resumes when the app is covered or left. */
export function createSignalLifecycle(
  store: SignalStore,
  appState: AppStateService,
): SignalLifecycle {
  const expectedScreens = new Set<ExpectedScreen>();
  // On the wall clock, which also advances while the device sleeps.
  let dialogDeadlineEpochMs = Infinity;

  function isExpected(kind: SystemScreenKind): boolean {
    const nowMs = performance.now();
    return [...expectedScreens].some(
      (screen) => screen.kind === kind && nowMs < screen.expiresAtMs,
    );
  }

  function interruptLight(): void {
    const { light } = store.getState();
    if (light) store.setState({ light: null, interruptedLight: light });
  }

  function interruptWhistle(): void {
    const { isWhistleOn } = store.getState();
    if (isWhistleOn) store.setState({ isWhistleOn: false, isWhistleInterrupted: true });
  }

  /** Returns a function that undoes the interruption. */
  function interruptMorseAndWhistle(): () => void {
    const { light, isWhistleOn } = store.getState();
    const isMorse = light?.tool === 'morse';
    if (isMorse) interruptLight();
    interruptWhistle();
    return () => {
      const { interruptedLight, isWhistleInterrupted } = store.getState();
      if (isMorse && interruptedLight) store.setState({ light, interruptedLight: null });
      if (isWhistleOn && isWhistleInterrupted) {
        store.setState({ isWhistleOn, isWhistleInterrupted: false });
      }
    };
  }

  function handleForeground(): void {
    // Otherwise the native torch relights and the native player resumes, however late the return.
    if (Date.now() > dialogDeadlineEpochMs) {
      interruptLight();
      interruptWhistle();
    }
    dialogDeadlineEpochMs = Infinity;
    expectedScreens.clear();
    store.setState({ isLightPaused: false });
  }

  function handleBackground(): void {
    // Android reports `background` during a permission dialog.
    if (isExpected('permissionDialog')) {
      dialogDeadlineEpochMs = Date.now() + DIALOG_BACKGROUND_TIMEOUT_MS;
      return;
    }
    interruptMorseAndWhistle();
    if (isExpected('external') || isExpected('camera')) store.setState({ isLightPaused: true });
    else interruptLight();
  }

  function handleVisibilityChange(visibility: AppVisibility): void {
    if (visibility === 'foreground') handleForeground();
    else handleBackground();
  }

  function beginSystemScreen(kind: SystemScreenKind): SettleSystemScreen {
    const screen = { kind, expiresAtMs: performance.now() + PENDING_TIMEOUT_MS };
    expectedScreens.add(screen);
    // On iOS the call prompt, the share sheet and the pickers leave the app in the foreground, so
    // sound stops here and not on a visibility change.
    const undoInterruption = kind === 'permissionDialog' ? null : interruptMorseAndWhistle();
    if (kind === 'camera') store.setState({ isLightPaused: true });

    return (outcome) => {
      if (outcome === 'launched') screen.expiresAtMs = performance.now() + LAUNCH_GRACE_MS;
      else expectedScreens.delete(screen);
      if (outcome === 'notShown') undoInterruption?.();
      if (kind === 'camera' && appState.getVisibility() === 'foreground') {
        store.setState({ isLightPaused: false });
      }
    };
  }

  return { beginSystemScreen, start: () => appState.subscribe(handleVisibilityChange) };
}
