import { useCallback, useState } from 'react';

import { useServices } from '../../services/services-context';

interface WriteFailure {
  title: string;
  error: unknown;
}

/** A write that asks for confirmation resolves to `canceled` when the user declines. */
type Write = () => Promise<void> | Promise<'saved' | 'canceled'>;

/** Runs a write that no form owns. Resolves to whether it succeeded, and never rejects. */
export type RunWrite = (failureTitle: string, write: Write) => Promise<boolean>;

interface WriteAction {
  failure: WriteFailure | null;
  runWrite: RunWrite;
}

export function useWriteAction(): WriteAction {
  const { haptics } = useServices();
  const [failure, setFailure] = useState<WriteFailure | null>(null);
  const runWrite = useCallback<RunWrite>(
    async (failureTitle, write) => {
      setFailure(null);
      try {
        if ((await write()) === 'canceled') return false;
        haptics.playEffect('success');
        return true;
      } catch (error) {
        setFailure({ title: failureTitle, error });
        return false;
      }
    },
    [haptics],
  );
  return { failure, runWrite };
}
