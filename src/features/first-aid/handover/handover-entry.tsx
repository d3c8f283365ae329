import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../common/stores-context';
import { CARE_EVENT_LABELS, type CareEvent } from '../../../domain/care-event';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useEventTime } from '../use-event-time';
import { describeEventContext } from './handover-text';

export function HandoverEntry({ event }: { event: CareEvent }): ReactElement {
  const { time, age } = useEventTime(event.occurredAt);
  const stopTimes = useStore(useStores().care.timers.state, (state) => state.records.stopTimes);
  const color = event.kind === 'tourniquetApplied' ? 'critical' : 'text';
  return (
    <Column accessible gap={2}>
      <Text variant="title" color={color}>
        {CARE_EVENT_LABELS[event.kind]}
      </Text>
      <Row isSpread>
        <Text variant="large" isStrong isTabular>
          {time}
        </Text>
        <Text variant="large" isTabular>
          {age}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {describeEventContext(event, stopTimes)}
      </Text>
    </Column>
  );
}
