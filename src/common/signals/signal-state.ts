import type { StoreApi } from 'zustand/vanilla';

import { CONTINUOUS_SOS, type DistressSettings } from '../../domain/signals/distress-patterns';
import { MORSE_UNIT_MS, type MorseMessage } from '../../domain/signals/morse-timeline';
import type { SignalStep } from '../../domain/signals/signal-step';

const LOW_BATTERY_PERCENT = 15;

export type LightTool = 'flashlight' | 'strobe' | 'morse';
export type SignalTool = LightTool | 'whistle';

export interface Light {
  tool: LightTool;
  /** `screen` is the white flash. */
  output: 'torch' | 'screen';
}

export interface TorchFailure {
  tool: LightTool;
  reason: 'permissionDenied' | 'cameraUnavailable';
}

export interface CurrentStep extends SignalStep {
  endsAtEpochMs: number;
}

export interface SignalState {
  /** The single owner of the torch or the white screen. */
  light: Light | null;
  isWhistleOn: boolean;
  /** Shared by the strobe and the whistle, which play one timeline. */
  distress: DistressSettings;
  morse: MorseMessage;

  isTorchReady: boolean;
  /** A system screen covers the app or uses the camera; `light` resumes when it closes. */
  isLightPaused: boolean;
  distressStep: CurrentStep | null;
  morseStep: CurrentStep | null;

  /** What stopped when the user left the app, until it is restarted or dismissed. */
  interruptedLight: Light | null;
  isWhistleInterrupted: boolean;
  torchFailure: TorchFailure | null;
  hasWhistleFailed: boolean;
  /** Read only while a signal runs. */
  batteryPercent: number | null;
  isLowBatteryDismissed: boolean;
}

export type SignalStore = StoreApi<SignalState>;

export const INITIAL_SIGNAL_STATE: SignalState = {
  light: null,
  isWhistleOn: false,
  distress: CONTINUOUS_SOS,
  morse: { text: '', unitDurationMs: MORSE_UNIT_MS.default, isRepeating: false },
  isTorchReady: false,
  isLightPaused: false,
  distressStep: null,
  morseStep: null,
  interruptedLight: null,
  isWhistleInterrupted: false,
  torchFailure: null,
  hasWhistleFailed: false,
  batteryPercent: null,
  isLowBatteryDismissed: false,
};

function listTools(light: Light | null, hasWhistle: boolean): SignalTool[] {
  const tools: SignalTool[] = light ? [light.tool] : [];
  return hasWhistle ? [...tools, 'whistle'] : tools;
}

export function selectRunningTools(state: SignalState): SignalTool[] {
  return listTools(state.light, state.isWhistleOn);
}

export function selectInterruptedTools(state: SignalState): SignalTool[] {
  return listTools(state.interruptedLight, state.isWhistleInterrupted);
}

export function selectIsRunning(state: SignalState): boolean {
  return state.light !== null || state.isWhistleOn;
}

export function selectIsDistressRunning(state: SignalState): boolean {
  return state.light?.tool === 'strobe' || state.isWhistleOn;
}

/** The light tool whose output is able to shine now. */
export function selectReadyLightTool(state: SignalState): LightTool | null {
  const { light, isLightPaused, isTorchReady } = state;
  if (!light || isLightPaused) return null;
  return light.output === 'screen' || isTorchReady ? light.tool : null;
}

export function selectIsLit(state: SignalState): boolean {
  const tool = selectReadyLightTool(state);
  if (tool === 'strobe') return state.distressStep?.isOn === true;
  if (tool === 'morse') return state.morseStep?.isOn === true;
  return tool === 'flashlight';
}

export function isBatteryLow(levelPercent: number | null): boolean {
  return levelPercent !== null && levelPercent <= LOW_BATTERY_PERCENT;
}

export function selectHasLowBatteryNotice(state: SignalState): boolean {
  const isAlreadySaving = selectIsDistressRunning(state) && state.distress.isBatterySaving;
  return isBatteryLow(state.batteryPercent) && !isAlreadySaving && !state.isLowBatteryDismissed;
}
