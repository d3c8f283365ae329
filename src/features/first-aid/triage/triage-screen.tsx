import { router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GUIDE_ICONS } from '../../../common/guides/guide-icons';
import { GuideRow } from '../../../common/guides/guide-row';
import { Illustration } from '../../../common/illustration';
import { DetailScreen } from '../../../common/screen/detail-screen';
import { NotFoundScreen } from '../../../common/screen/not-found-screen';
import { findFirstAidGuide } from '../../../content/library';
import { findTriageNode, TRIAGE_ROOT_ID, type TriageNode } from '../../../content/triage';
import { IconButton } from '../../../ui/button';
import { IconTile } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { RADIUS, useIsLargeText } from '../../../ui/theme';
import { SpeakerCallButton } from '../care-controls/step-controls';
import { TriageAnswers } from './triage-answers';

function TriagePrompt({ node }: { node: TriageNode }): ReactElement {
  const isLargeText = useIsLargeText();
  // A prompt that is the only content is centered below its icon.
  const isCentered = node.type !== 'choice' && !node.imageAsset && !isLargeText;
  const tone = node.type === 'action' ? 'red' : 'amber';
  return (
    <Column gap={8} style={isCentered && styles.centeredPrompt}>
      {isCentered && <IconTile icon={GUIDE_ICONS[node.icon]} tone={tone} size={112} isRound />}
      <Text
        variant="largeTitle"
        role="heading"
        isCentered={isCentered}
        style={isCentered && styles.centeredTitle}
      >
        {node.title}
      </Text>
      <Text variant={isCentered ? 'large' : 'step'} isCentered={isCentered}>
        {node.hint}
      </Text>
    </Column>
  );
}

function TriageStep({ node }: { node: TriageNode }): ReactElement {
  const isLargeText = useIsLargeText();
  // With large text, a footer with a fourth answer would hide the hint.
  const hasOtherAnswer = node.type === 'question' && node.otherAnswer !== undefined;
  const isFooterUsed = node.type !== 'choice' && !(isLargeText && hasOtherAnswer);
  const answers = <TriageAnswers node={node} />;
  const guideIds = node.type === 'action' ? node.guideIds : [];
  const guides = guideIds.flatMap((guideId) => findFirstAidGuide(guideId) ?? []);
  const closeButton = (
    <IconButton
      label="Close the questions"
      icon={X}
      onPress={() => router.dismissTo('/first-aid')}
    />
  );
  return (
    <DetailScreen headerAction={closeButton} footer={isFooterUsed ? answers : undefined}>
      <TriagePrompt node={node} />
      {node.callsEmergency && <SpeakerCallButton />}
      {!isFooterUsed && answers}
      {node.imageAsset ? <Illustration name={node.imageAsset} style={styles.image} /> : null}
      {guides.length > 0 && (
        <ListGroup>
          {guides.map((guide) => (
            <GuideRow key={guide.id} guide={guide} />
          ))}
        </ListGroup>
      )}
    </DetailScreen>
  );
}

export function TriageScreen(): ReactElement {
  const { nodeId = TRIAGE_ROOT_ID } = useLocalSearchParams<{ nodeId?: string }>();
  const node = findTriageNode(nodeId);
  return node ? <TriageStep node={node} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  centeredPrompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  centeredTitle: { marginTop: 12 },
  image: { borderRadius: RADIUS.card },
});
