import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GUIDE_ICONS } from '../../common/guides/guide-icons';
import { openGuide } from '../../common/guides/open-guide';
import { Illustration } from '../../common/illustration';
import { findCampingGuide, listTopicGuides, TOPICS } from '../../content/library';
import type { Topic } from '../../content/schemas';
import { TouchableCard } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Grid, Row } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

const FEATURED_GUIDE_ID = 'camp-lost';

function FeaturedGuideCard(): ReactElement | null {
  const guide = findCampingGuide(FEATURED_GUIDE_ID);
  if (!guide) return null;
  return (
    <TouchableCard label={guide.title} onPress={() => openGuide(guide)} isFlush>
      <Illustration name="landscape-sunset" isDecorative style={styles.featuredImage} />
      <Row style={styles.featuredCaption}>
        <Column isFlexible gap={1}>
          <Text isStrong>{guide.title}</Text>
          <Text variant="caption" color="textMuted">
            What to do in the first ten minutes
          </Text>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </TouchableCard>
  );
}

function TopicCard({ topic }: { topic: Topic }): ReactElement {
  const guideCount = listTopicGuides(topic.id).length;
  const countText = guideCount === 1 ? '1 guide' : `${guideCount} guides`;
  return (
    <TouchableCard
      label={`${topic.name}, ${countText}`}
      onPress={() => router.navigate(`/topics/${topic.id}`)}
      style={styles.topicCard}
    >
      <IconTile icon={GUIDE_ICONS[topic.icon]} tone={topic.tone} />
      <Column isFlexible>
        <Text isStrong>{topic.name}</Text>
        <Text variant="caption" color="textMuted">
          {countText}
        </Text>
      </Column>
    </TouchableCard>
  );
}

export function TopicGrid(): ReactElement {
  return (
    <Column gap={14}>
      <FeaturedGuideCard />
      <Column gap={10}>
        <SectionHeader title="Topics" />
        <Grid>
          {TOPICS.map((topic) => (
            <TopicCard key={topic.id} topic={topic} />
          ))}
        </Grid>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  featuredImage: { aspectRatio: 2.6 },
  featuredCaption: { paddingHorizontal: 14, paddingVertical: 12 },
  topicCard: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: 11 },
});
