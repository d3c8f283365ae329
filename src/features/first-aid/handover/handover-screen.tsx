import { useFocusEffect } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { hasCareEvents } from '../../../common/care/care-log';
import { PinnedCareContext } from '../../../common/care/pinned-care-context';
import { PositionSummary } from '../../../common/location/position-summary';
import { DetailScreen } from '../../../common/screen/detail-screen';
import { useStores } from '../../../common/stores-context';
import type { CareEvent } from '../../../domain/care-event';
import { useServices } from '../../../services/services-context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/theme';
import { EarlierIncidentCard } from '../care-controls/earlier-incident-card';
import { EventCorrections } from '../care-controls/event-corrections';
import { UnsavedLogBanner } from '../care-controls/unsaved-log-banner';
import { HandoverEntry } from './handover-entry';
import { HandoverPlaceholder } from './handover-placeholder';
import { formatHandoverText } from './handover-text';

interface CurrentEntriesProps {
  events: readonly CareEvent[];
  isEditing: boolean;
}

function CurrentEntries({ events, isEditing }: CurrentEntriesProps): ReactElement {
  return (
    <ListGroup>
      {events.map((event) => (
        <Column key={event.id} style={[styles.entry, isEditing && styles.editedEntry]}>
          <HandoverEntry event={event} />
          {isEditing && <EventCorrections event={event} />}
        </Column>
      ))}
    </ListGroup>
  );
}

function HandoverSummary(): ReactElement {
  const { alerts, display, sharing, toasts } = useServices();
  const { care, location } = useStores();
  const isLargeText = useIsLargeText();
  const log = useStore(care.log.state);
  const events = log.currentIncident?.events ?? [];
  // Corrections are hidden until requested, because the phone is handed to other people.
  const [isEditing, setIsEditing] = useState(false);
  useFocusEffect(useCallback(() => display.requestKeepAwake(), [display]));

  async function shareLog(): Promise<void> {
    const { stopTimes } = care.timers.state.getState().records;
    const { fix } = location.getState();
    const result = await sharing.shareText(
      formatHandoverText({ log, stopTimes, fix, now: Date.now() }),
    );
    if (result === 'failed') toasts.showToast('Sharing did not open');
  }

  async function confirmClear(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: 'Clear the care log?',
      message:
        'Clear it only when the emergency is over. Timers and the compression beat stop. A trip log keeps its own copy.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) care.endEmergency();
  }

  const clearButton = (
    <Button label="Clear" variant="secondary" onPress={confirmClear} style={styles.clearButton} />
  );
  const footer = (
    <Row gap={10}>
      {!isLargeText && clearButton}
      <Button label="Share" icon={Share2} onPress={shareLog} style={styles.shareButton} />
    </Row>
  );
  return (
    <DetailScreen footer={footer}>
      <Row isSpread>
        <Text variant="largeTitle" role="heading">
          For rescuers
        </Text>
        {events.length > 0 && (
          <Button
            label={isEditing ? 'Done' : 'Edit'}
            variant="plain"
            isCompact
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </Row>
      <UnsavedLogBanner />
      {events.length > 0 && <CurrentEntries events={events} isEditing={isEditing} />}
      {log.earlierIncidents.map((incident) => (
        <EarlierIncidentCard key={incident.id} incidentId={incident.id}>
          {incident.events.map((event) => (
            <HandoverEntry key={event.id} event={event} />
          ))}
        </EarlierIncidentCard>
      ))}
      <Column gap={8}>
        <SectionHeader title="Position" />
        <Card>
          <PositionSummary />
        </Card>
      </Column>
      {isLargeText && <Row>{clearButton}</Row>}
    </DetailScreen>
  );
}

export function HandoverScreen(): ReactElement {
  const hasEvents = useStore(useStores().care.log.state, hasCareEvents);
  if (hasEvents) {
    return (
      <PinnedCareContext value={{ hasCareLog: true }}>
        <HandoverSummary />
      </PinnedCareContext>
    );
  }
  return (
    <DetailScreen>
      <HandoverPlaceholder />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: 14, paddingVertical: 12 },
  editedEntry: { paddingBottom: 0 },
  clearButton: { flexGrow: 1 },
  shareButton: { flexGrow: 3 },
});
