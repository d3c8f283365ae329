import type { ReactElement } from 'react';

import { Column } from '../../ui/layout';
import { CoordinatesLine, FixQuality } from './fix-summary';
import { LocationPrompt } from './location-prompt';
import { useLocation } from './use-location';

/** Coordinates to read aloud, or the action that gets them. It has no frame of its own. */
export function PositionSummary(): ReactElement {
  const location = useLocation();
  const { fix, now } = location;
  if (!fix) return <LocationPrompt location={location} />;
  return (
    <Column gap={2}>
      <CoordinatesLine fix={fix} />
      <FixQuality fix={fix} now={now} />
    </Column>
  );
}
