import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GUIDE_ICONS } from '../../common/guides/guide-icons';
import { openGuide } from '../../common/guides/open-guide';
import { Illustration } from '../../common/illustration';
import { DetailScreen } from '../../common/screen/detail-screen';
import { NotFoundScreen } from '../../common/screen/not-found-screen';
import { findTopic, listTopicGuides } from '../../content/library';
import type { CampingGuide } from '../../content/schemas';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';

function IllustratedGuideRow({ guide }: { guide: CampingGuide }): ReactElement {
  const imageAsset = guide.steps.find((step) => step.imageAsset)?.imageAsset;
  return (
    <ListRow
      title={guide.title}
      subtitle={guide.summary}
      leading={
        imageAsset ? <Illustration name={imageAsset} isDecorative style={styles.thumbnail} /> : null
      }
      trailingIcon={null}
      onPress={() => openGuide(guide)}
    />
  );
}

export function TopicScreen(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const topic = findTopic(topicId);
  if (!topic) return <NotFoundScreen />;
  return (
    <DetailScreen>
      <Column gap={6}>
        <Row gap={12}>
          <IconTile icon={GUIDE_ICONS[topic.icon]} tone={topic.tone} />
          <Text variant="largeTitle" role="heading">
            {topic.name}
          </Text>
        </Row>
        <Text color="textMuted">{topic.description}</Text>
      </Column>
      <ListGroup>
        {listTopicGuides(topic.id).map((guide) => (
          <IllustratedGuideRow key={guide.id} guide={guide} />
        ))}
      </ListGroup>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 92, aspectRatio: 1.4, borderRadius: RADIUS.small },
});
