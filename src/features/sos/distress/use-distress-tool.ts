import { useState } from 'react';

import { selectRunningTools } from '../../../common/signals/signal-state';
import { useSignalActions } from '../../../common/signals/use-signal-actions';
import { useSignalState } from '../../../common/signals/use-signal-state';

export const DISTRESS_TOOLS = ['strobe', 'whistle'] as const;

export type DistressTool = (typeof DISTRESS_TOOLS)[number];

export interface DistressControls {
  isRunning: boolean;
  pairedTool: DistressTool;
  /** Whether `pairedTool` plays in step, or will when this tool starts. */
  isPaired: boolean;
  setPaired(isPaired: boolean): void;
  start(): void;
  /** Plays the strobe on the white screen, with the whistle if that is this tool or paired. */
  startScreenFlash(): void;
  stop(): void;
}

/** The controls of the strobe screen and the whistle screen, each of which can add the other. */
export function useDistressTool(tool: DistressTool): DistressControls {
  const pairedTool = tool === 'strobe' ? 'whistle' : 'strobe';
  const { startLight, startWhistle, stopTools } = useSignalActions();
  const runningTools = useSignalState(selectRunningTools);
  const [isPairingSelected, setIsPairingSelected] = useState(false);
  const isRunning = runningTools.includes(tool);
  const isPaired = runningTools.includes(pairedTool) || (isPairingSelected && !isRunning);

  function startTool(name: DistressTool): void {
    if (runningTools.includes(name)) return;
    if (name === 'strobe') startLight('strobe');
    else startWhistle();
  }

  return {
    isRunning,
    pairedTool,
    isPaired,
    setPaired(isSelected) {
      setIsPairingSelected(isSelected);
      if (!isSelected) stopTools([pairedTool]);
      else if (isRunning) startTool(pairedTool);
    },
    start() {
      startTool(tool);
      if (isPaired) startTool(pairedTool);
    },
    startScreenFlash() {
      startLight('strobe', 'screen');
      if (tool === 'whistle' || isPaired) startTool('whistle');
    },
    stop: () => stopTools(DISTRESS_TOOLS),
  };
}
