import { findTopic, isFirstAidGuide } from '../../content/library';
import type { Guide } from '../../content/schemas';
import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import { GUIDE_ICONS } from './guide-icons';
import { SEVERITY_APPEARANCES } from './severity';

interface GuideCategory {
  label: string;
  tone: Tone;
  icon: IconComponent;
}

/** The severity of a first aid guide, or the topic of a camping guide. */
export function getGuideCategory(guide: Guide): GuideCategory {
  if (isFirstAidGuide(guide)) return SEVERITY_APPEARANCES[guide.severity];
  const topic = findTopic(guide.topicId);
  if (!topic) return { label: 'Camping', tone: 'green', icon: GUIDE_ICONS.tent };
  return { label: topic.name, tone: topic.tone, icon: GUIDE_ICONS[topic.icon] };
}
