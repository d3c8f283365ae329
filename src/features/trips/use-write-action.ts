import { useCallback, useState } from 'react';

import { useServices } from '../../services/services-context';

interface WriteFailure {
  title: string;
  error: unknown;
}

/** Runs a write that no form owns. Resolves to whether it succeeded, and never rejects. */
export type RunWrite = (failureTitle: string, write: () => Promise<void>) => Promise<boolean>;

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
        await write();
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
