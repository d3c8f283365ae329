import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { EmergencyCallButton } from '../dialing/emergency-call-button';
import { DetailScreen } from './detail-screen';
import { ErrorBoundary } from './error-boundary';

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <DetailScreen footer={<EmergencyCallButton />}>
      <EmptyState
        image={<IconTile icon={TriangleAlert} tone="amber" size={88} isRound />}
        title="This screen has a problem"
        message="The rest of the app still works, and what you saved is safe."
      >
        <Button label="Try again" icon={RotateCw} variant="secondary" onPress={onRetry} />
      </EmptyState>
    </DetailScreen>
  );
}

/** A navigator's `screenLayout`: confines a render error to the screen that threw it. */
export function renderInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary renderFallback={(retry) => <ErrorScreen onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}
