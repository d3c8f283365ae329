import type { Services } from '../../services/services';

export interface SignalController {
  start(): () => void;
}

export function createSignalController(_services: Services): SignalController {
  return { start: () => () => undefined };
}
