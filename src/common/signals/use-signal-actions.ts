import { useServices } from '../../services/services-context';
import { useStores } from '../stores-context';
import { useRecordUsage } from '../usage/use-record-usage';
import type { Light, LightTool, SignalTool } from './signal-state';
import { useOpenSignalScreen } from './use-open-signal-screen';

interface SignalActions {
  /** The `screen` output also opens the white flash. */
  startLight(tool: LightTool, output?: Light['output']): void;
  startWhistle(): void;
  stopTools(tools: readonly SignalTool[]): void;
  restartInterrupted(): void;
}

/** The controller's actions as a user triggers them: with haptics and a usage event. */
export function useSignalActions(): SignalActions {
  const { signals } = useStores();
  const { haptics } = useServices();
  const recordUsage = useRecordUsage();
  const openSignalScreen = useOpenSignalScreen();

  function reportStart(tool: SignalTool): void {
    haptics.playEffect('impact');
    recordUsage({ targetType: 'tool', targetId: tool });
  }

  function startLight(tool: LightTool, output: Light['output'] = 'torch'): void {
    signals.startLight({ tool, output });
    reportStart(tool);
    if (output === 'screen') openSignalScreen('whiteFlash');
  }

  function startWhistle(): void {
    signals.startWhistle();
    reportStart('whistle');
  }

  return {
    startLight,
    startWhistle,
    stopTools(tools) {
      signals.stopTools(tools);
      haptics.playEffect('impact');
    },
    restartInterrupted() {
      const { interruptedLight, isWhistleInterrupted } = signals.store.getState();
      if (interruptedLight) startLight(interruptedLight.tool, interruptedLight.output);
      if (isWhistleInterrupted) startWhistle();
    },
  };
}
