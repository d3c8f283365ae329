import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStores } from '../../../common/stores-context';
import { CARE_EVENT_LABELS, type CareEvent } from '../../../domain/care-event';
import { formatDuration } from '../../../domain/time-format';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';

const BACKDATE_OFFSETS_MS = [1, 10, 60].map((minutes) => minutes * 60_000);

/** Undo, and buttons that move an event's time back without typing. */
export function EventCorrections({ event }: { event: CareEvent }): ReactElement {
  const { haptics } = useServices();
  const { log } = useStores().care;
  const [isBackdating, setIsBackdating] = useState(false);
  const eventLabel = CARE_EVENT_LABELS[event.kind];

  function backdateEvent(offsetMs: number): void {
    log.backdateEvent(event.id, offsetMs);
    haptics.playEffect('selection');
  }

  return (
    <>
      <Row isSpread>
        <Button
          label={isBackdating ? 'Done' : 'It was earlier'}
          accessibilityLabel={`${isBackdating ? 'Done' : 'It was earlier'}: ${eventLabel}`}
          variant="plain"
          isCompact
          onPress={() => setIsBackdating(!isBackdating)}
        />
        <Button
          label="Undo"
          accessibilityLabel={`Undo: ${eventLabel}`}
          icon={Undo2}
          variant="plain"
          isCompact
          onPress={() => log.undoEvent(event.id)}
        />
      </Row>
      {isBackdating && (
        <Row isWrapping gap={6} style={styles.offsets}>
          {BACKDATE_OFFSETS_MS.map((offsetMs) => (
            <Button
              key={offsetMs}
              label={`−${formatDuration(offsetMs)}`}
              accessibilityLabel={`${formatDuration(offsetMs)} earlier`}
              variant="secondary"
              isCompact
              style={styles.offset}
              onPress={() => backdateEvent(offsetMs)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offsets: { paddingBottom: 10 },
  offset: { flexGrow: 1, paddingHorizontal: 10 },
});
