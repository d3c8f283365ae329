import type { ReactNode } from 'react';

import type { DatabaseClient } from './database-client';

export function DatabaseProvider(props: {
  client: DatabaseClient;
  children: ReactNode;
}): ReactNode {
  return props.children;
}
