import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStores } from '../../../common/stores-context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useServices } from '../../../services/services-context';

interface EarlierIncidentCardProps {
  incidentId: string;
  /** The incident's events. */
  children: ReactNode;
}

/** Asks without blocking, so that the question never delays care. */
export function EarlierIncidentCard(props: EarlierIncidentCardProps): ReactElement {
  const { alerts } = useServices();
  const { log } = useStores().care;

  async function confirmClose(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: 'Clear the earlier entries?',
      message: 'They will no longer be shown to rescuers. A trip log keeps its own copy.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) log.closeEarlierIncident(props.incidentId);
  }

  return (
    <Card background="seriousMuted">
      <Column gap={2}>
        <Text variant="heading" role="heading" color="serious">
          Is this the same emergency?
        </Text>
        <Text variant="caption">Recorded earlier, before a long gap:</Text>
      </Column>
      {props.children}
      <Row isWrapping>
        <Button
          label="Yes, the same"
          isCompact
          style={styles.answer}
          onPress={() => log.mergeEarlierIncident(props.incidentId)}
        />
        <Button
          label="No, it is over"
          variant="surface"
          isCompact
          style={styles.answer}
          onPress={confirmClose}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
