import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PositionSummary } from '../../common/location/position-summary';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const NO_SIGNAL_ADVICE = [
  'Try the call anyway: another network may carry it.',
  'Try a text: it needs less signal.',
  'Move higher only if it is safe.',
  "Use your phone's satellite SOS if it has one.",
];

function CallTopic({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap={4}>
      <Text variant="step" isStrong>
        {title}
      </Text>
      {children}
    </Column>
  );
}

function CallScript(): ReactElement {
  return (
    <Column gap={14} style={styles.script}>
      <CallTopic title="1. Where you are">
        <PositionSummary />
      </CallTopic>
      <CallTopic title="2. What happened">
        <Text color="textMuted">Say whether they are awake and breathing.</Text>
      </CallTopic>
      <CallTopic title="3. How many people">
        <Text color="textMuted">Say how many are hurt, and how many are with you.</Text>
      </CallTopic>
      <Banner
        tone="blue"
        icon={RadioTower}
        title="If there is no signal"
        message={NO_SIGNAL_ADVICE.join('\n')}
      />
    </Column>
  );
}

/** GPS runs only while the card is expanded. */
export function WhatToSayCard(props: { isInitiallyExpanded: boolean }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(props.isInitiallyExpanded);
  const isLargeText = useIsLargeText();
  return (
    <Card isFlush>
      <Touchable
        label="What to say"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {!isLargeText && <IconTile icon={MessageSquareText} tone="red" />}
        <Column isFlexible gap={1}>
          <Text isStrong>What to say</Text>
          <Text variant="caption" color="textMuted">
            And what to do with no signal
          </Text>
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && <CallScript />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  script: { padding: 12, paddingTop: 2 },
});
