import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { StoresContext } from './common/stores-context';
import { createRuntime } from './create-runtime';
import { DatabaseProvider } from './database/database-provider';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';
import { SystemTheme } from './ui/theme-provider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything around the navigator. The app and its tests share this root. */
export function AppProviders(props: AppProvidersProps): ReactElement {
  const [{ services, database, stores, start }] = useState(() => createRuntime(props.services));
  useEffect(start, [start]);
  return (
    <ServicesContext value={services}>
      <DatabaseProvider client={database}>
        <StoresContext value={stores}>
          <services.torch.TorchHost />
          {/* Preloading can flash the iOS keyboard over the first screen. */}
          <KeyboardProvider preload={false}>
            <SystemTheme>{props.children}</SystemTheme>
          </KeyboardProvider>
        </StoresContext>
      </DatabaseProvider>
    </ServicesContext>
  );
}
