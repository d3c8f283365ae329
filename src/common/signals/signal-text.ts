import type { SignalNoticeKind } from './signal-controller';
import {
  selectHasLowBatteryNotice,
  selectInterruptedTools,
  selectIsDistressRunning,
  selectRunningTools,
  type SignalState,
  type SignalTool,
} from './signal-state';

const TOOL_LABELS: Record<SignalTool, string> = {
  flashlight: 'Flashlight',
  strobe: 'Strobe',
  morse: 'Morse',
  whistle: 'Whistle',
};

const TORCH_FAILURE_MESSAGES = {
  permissionDenied: 'It needs camera access, which is off.',
  cameraUnavailable: 'It may be missing, or in use by another app.',
};

export interface SignalNotice {
  kind: SignalNoticeKind;
  title: string;
  message?: string;
}

/** `Strobe`, or `Strobe and whistle`. */
export function formatToolNames(tools: readonly SignalTool[]): string {
  return tools
    .map((tool, index) => (index === 0 ? TOOL_LABELS[tool] : TOOL_LABELS[tool].toLowerCase()))
    .join(' and ');
}

/** The most urgent notice; the next one shows when it is resolved or dismissed. */
export function selectNotice(state: SignalState): SignalNotice | null {
  if (state.torchFailure) {
    const message = TORCH_FAILURE_MESSAGES[state.torchFailure.reason];
    return { kind: 'torchFailure', title: 'Flashlight unavailable', message };
  }
  if (state.hasWhistleFailed) {
    const message = 'A call may be using the speaker.';
    return { kind: 'whistleFailure', title: 'Whistle unavailable', message };
  }
  const interruptedTools = selectInterruptedTools(state);
  if (interruptedTools.length > 0) {
    const title = `${formatToolNames(interruptedTools)} stopped when you left the app`;
    return { kind: 'interruption', title };
  }
  if (!selectHasLowBatteryNotice(state)) return null;
  const message = selectIsDistressRunning(state)
    ? 'Signal in bursts to keep charge for a call.'
    : 'Keep enough charge for a call.';
  return { kind: 'lowBattery', title: `Battery at ${state.batteryPercent}%`, message };
}

/** What a screen reader says about a change of state, if anything. */
export function getAnnouncement(state: SignalState, previousState: SignalState): string | null {
  const notice = selectNotice(state);
  if (notice && notice.kind !== selectNotice(previousState)?.kind) {
    return [notice.title, notice.message].filter(Boolean).join('. ');
  }
  const tools = selectRunningTools(state);
  const previousTools = selectRunningTools(previousState);
  const startedTools = tools.filter((tool) => !previousTools.includes(tool));
  if (startedTools.length > 0) return `${formatToolNames(startedTools)} on`;
  const stoppedTools = previousTools.filter((tool) => !tools.includes(tool));
  return stoppedTools.length > 0 ? `${formatToolNames(stoppedTools)} off` : null;
}
