import { useState } from 'react';

import { selectRunningTools } from '../../../common/signals/signal-state';
import { useSignalActions } from '../../../common/signals/use-signal-actions';
import { useSignalState } from '../../../common/signals/use-signal-state';

export const DISTRESS_TOOLS = ['strobe', 'whistle'] as const;

export type DistressTool = (typeof DISTRESS_TOOLS)[number];

interface DistressToolControls {
  isRunning: boolean;
  /** Whether the other distress tool plays in step, or will when this one starts. */
  isPaired: boolean;
  setPaired(isPaired: boolean): void;
  /** `output` applies to the strobe. */
  start(output?: 'torch' | 'screen'): void;
  stop(): void;
}

/** The controls of the strobe screen and the whistle screen, each of which can add the other. */
export function useDistressTool(tool: DistressTool): DistressToolControls {
  const pairedTool = tool === 'strobe' ? 'whistle' : 'strobe';
  const { startLight, startWhistle, stopTools } = useSignalActions();
  const runningTools = useSignalState(selectRunningTools);
  const [isPairingSelected, setIsPairingSelected] = useState(false);
  const isRunning = runningTools.includes(tool);
  const isPairedToolRunning = runningTools.includes(pairedTool);

  function startTool(name: DistressTool, output?: 'torch' | 'screen'): void {
    if (name === 'strobe') startLight('strobe', output);
    else startWhistle();
  }

  return {
    isRunning,
    isPaired: isPairedToolRunning || (isPairingSelected && !isRunning),
    setPaired(isPaired) {
      setIsPairingSelected(isPaired);
      if (!isPaired) stopTools([pairedTool]);
      else if (isRunning) startTool(pairedTool);
    },
    start(output) {
      startTool(tool, output);
      if (isPairingSelected && !isRunning && !isPairedToolRunning) startTool(pairedTool);
    },
    stop: () => stopTools(DISTRESS_TOOLS),
  };
}
