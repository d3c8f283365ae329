import type { Services } from '../../services/services';
import type { SignalController } from './signal-controller';

export function trackSystemScreens(services: Services, _signals: SignalController): Services {
  return services;
}
