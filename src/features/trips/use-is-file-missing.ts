import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/services-context';

/** `false` until the check has finished, so that a present file shows at once. */
export function useIsFileMissing(filePath: string): boolean {
  const { files } = useServices();
  const { data: hasFile } = useQuery({
    queryKey: ['hasFile', filePath],
    queryFn: () => files.hasFile(filePath),
  });
  return hasFile === false;
}
