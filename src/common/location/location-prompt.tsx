import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { CurrentLocation } from './use-location';

/** Why there is no position, and the action that gets one. It has no frame of its own. */
export function LocationPrompt({ location }: { location: CurrentLocation }): ReactElement {
  const { notice, status } = location;
  return (
    <Column gap={8}>
      <Column gap={1}>
        {status !== 'requestable' && <Text isStrong>{notice.title}</Text>}
        <Text variant="caption" color="textMuted">
          {notice.message}
        </Text>
      </Column>
      {notice.actionLabel && (
        <Button label={notice.actionLabel} variant="tonal" isCompact onPress={location.runAction} />
      )}
    </Column>
  );
}
