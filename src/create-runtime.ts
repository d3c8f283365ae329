import { createCareStore } from './common/care/care-store';
import { createLocationStore } from './common/location/location-store';
import { createPreferencesStore } from './common/preferences/preferences-store';
import { createSignalController } from './common/signals/signal-controller';
import { trackSystemScreens } from './common/signals/track-system-screens';
import type { Stores } from './common/stores-context';
import { createDatabaseClient, type DatabaseClient } from './database/database-client';
import type { Services } from './services/services';

interface Runtime {
  services: Services;
  database: DatabaseClient;
  stores: Stores;
  /** Starts all I/O and subscriptions, and returns a function that stops them. */
  start(): () => void;
}

/** Creates the app's long-lived objects, without side effects. */
export function createRuntime(deviceServices: Services): Runtime {
  const signals = createSignalController(deviceServices);
  const services = trackSystemScreens(deviceServices, signals);
  const database = createDatabaseClient(services);
  const stores: Stores = {
    care: createCareStore(services, database),
    location: createLocationStore(services),
    preferences: createPreferencesStore(services),
    signals,
  };

  function start(): () => void {
    const stopFunctions = [database, ...Object.values(stores)].map((store) => store.start());
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { services, database, stores, start };
}
