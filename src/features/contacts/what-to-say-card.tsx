import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mountain from 'lucide-react-native/icons/mountain';
import Phone from 'lucide-react-native/icons/phone';
import Satellite from 'lucide-react-native/icons/satellite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PositionSummary } from '../../common/location/position-summary';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const NO_SIGNAL_ADVICE = [
  { icon: Phone, text: 'Try the call anyway. Another network may carry it.' },
  { icon: MessageSquareText, text: 'Try a text. It needs less signal.' },
  { icon: Mountain, text: 'Move higher only if it is safe.' },
  { icon: Satellite, text: "Use your phone's satellite SOS if it has one." },
];

function NoSignalAdvice(): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card background="minorMuted">
      <Text color="minor" role="heading" isStrong>
        If there is no signal
      </Text>
      {NO_SIGNAL_ADVICE.map(({ icon, text }) => (
        <Row key={text} gap={10}>
          {!isLargeText && <Icon icon={icon} color="minor" />}
          <Text variant="caption">{text}</Text>
        </Row>
      ))}
    </Card>
  );
}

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
        <Text color="textMuted">Say if they are awake and breathing.</Text>
      </CallTopic>
      <CallTopic title="3. How many people">
        <Text color="textMuted">Say how many of you need help.</Text>
      </CallTopic>
      <NoSignalAdvice />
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
