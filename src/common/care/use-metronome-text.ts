import { useStore } from 'zustand';

import { useStores } from '../stores-context';

interface MetronomeText {
  instruction: string;
  swapPrompt: string | null;
}

export function useMetronomeText(): MetronomeText {
  const { state } = useStores().care.metronome;
  const isBreathPause = useStore(state, ({ step }) => step?.phase === 'breaths');
  const isSwapDue = useStore(state, (metronome) => metronome.isSwapDue);
  return {
    instruction: isBreathPause ? 'Give 2 breaths' : 'Push',
    swapPrompt: isSwapDue ? 'Swap if someone can; otherwise keep going' : null,
  };
}
