import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../../common/stores-context';
import { CARE_EVENT_LABELS, type CareEvent, type CareEventKind } from '../../../domain/care-event';
import { listStepEvents } from '../../../domain/care/incident';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/theme';
import { useEventTime } from '../use-event-time';
import { EarlierIncidentCard } from './earlier-incident-card';
import { EventCorrections } from './event-corrections';
import { StartCard } from './start-card';
import { UnsavedLogBanner } from './unsaved-log-banner';

const REPEAT_LABELS: Partial<Record<CareEventKind, string>> = {
  tourniquetApplied: 'Record another tourniquet',
  adrenalineGiven: 'Record another dose',
  conditionChecked: 'Record another check',
};

function EventSummary({ event, count = 1 }: { event: CareEvent; count?: number }): ReactElement {
  const { time, age } = useEventTime(event.occurredAt);
  const label = CARE_EVENT_LABELS[event.kind];
  return (
    <Column style={styles.summary}>
      <Text isStrong>{count > 1 ? `${label} ${count} times` : label}</Text>
      <Text variant="caption" isTabular>
        {`${count > 1 ? 'Last at ' : ''}${time} · ${age}`}
      </Text>
    </Column>
  );
}

interface CareEventControlProps {
  guideId: string;
  kind: CareEventKind;
  hasTimer: boolean;
}

export function CareEventControl({ guideId, kind, hasTimer }: CareEventControlProps): ReactElement {
  const { haptics, toasts } = useServices();
  const { log } = useStores().care;
  const isLargeText = useIsLargeText();
  const { currentIncident, earlierIncidents } = useStore(log.state);
  const events = listStepEvents(currentIncident, kind, guideId);
  const latestEvent = events.at(-1);
  const repeatLabel = REPEAT_LABELS[kind] ?? (hasTimer ? 'Record it starting again' : null);

  const earlierIncident = latestEvent
    ? earlierIncidents[0]
    : earlierIncidents.find((incident) => listStepEvents(incident, kind, guideId).length > 0);

  function recordEvent(): void {
    if (log.recordEvent(kind, guideId) === 'recorded') haptics.playEffect('success');
    else toasts.showToast('Already recorded just now');
  }

  return (
    <>
      {latestEvent ? (
        <Card style={styles.card}>
          {/* This row is where the record button was, so a double tap does not reach Undo. */}
          <Row gap={10} style={styles.heading}>
            {!isLargeText && <Icon icon={CircleCheck} color="primary" size={26} />}
            <EventSummary event={latestEvent} count={events.length} />
          </Row>
          <EventCorrections key={latestEvent.id} event={latestEvent} />
        </Card>
      ) : (
        <StartCard
          title={CARE_EVENT_LABELS[kind]}
          subtitle={hasTimer ? 'Record and start timer' : 'Record the time'}
          label={`Record the time: ${CARE_EVENT_LABELS[kind]}`}
          icon={Clock}
          tone="green"
          actionIcon={Plus}
          onPress={recordEvent}
        />
      )}
      {latestEvent && repeatLabel && (
        <Button label={repeatLabel} icon={Plus} variant="tonal" isCompact onPress={recordEvent} />
      )}
      {latestEvent && <UnsavedLogBanner />}
      {earlierIncident && (
        <EarlierIncidentCard incidentId={earlierIncident.id}>
          {earlierIncident.events.map((event) => (
            <EventSummary key={event.id} event={event} />
          ))}
        </EarlierIncidentCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  heading: { minHeight: 62, paddingTop: 10 },
  summary: { flexShrink: 1 },
});
