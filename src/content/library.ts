import { CAMPING_GUIDE_FILES, FIRST_AID_GUIDE_FILES } from './generated/guide-files';
import { parseEntries } from './parse-entries';
import {
  campingGuideSchema,
  firstAidGuideSchema,
  SEVERITIES,
  topicSchema,
  type CampingGuide,
  type FirstAidGuide,
  type Guide,
  type Topic,
} from './schemas';
import topicFile from './topics.json';

function compareOrder(left: { order: number }, right: { order: number }): number {
  return left.order - right.order;
}

function compareUrgency(left: FirstAidGuide, right: FirstAidGuide): number {
  const severityDifference = SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity);
  return severityDifference || compareOrder(left, right);
}

export const TOPICS: readonly Topic[] = parseEntries('topic', topicSchema, topicFile).sort(
  compareOrder,
);

export const CAMPING_GUIDES: readonly CampingGuide[] = parseEntries(
  'camping guide',
  campingGuideSchema,
  CAMPING_GUIDE_FILES,
).sort(compareOrder);

/** Sorted by severity, then by `order`. */
export const FIRST_AID_GUIDES: readonly FirstAidGuide[] = parseEntries(
  'first aid guide',
  firstAidGuideSchema,
  FIRST_AID_GUIDE_FILES,
).sort(compareUrgency);

export function findTopic(topicId: string): Topic | undefined {
  return TOPICS.find((topic) => topic.id === topicId);
}

export function listTopicGuides(topicId: string): CampingGuide[] {
  return CAMPING_GUIDES.filter((guide) => guide.topicId === topicId);
}

export function findCampingGuide(guideId: string): CampingGuide | undefined {
  return CAMPING_GUIDES.find((guide) => guide.id === guideId);
}

export function findFirstAidGuide(guideId: string): FirstAidGuide | undefined {
  return FIRST_AID_GUIDES.find((guide) => guide.id === guideId);
}

export function findGuide(guideId: string): Guide | undefined {
  return findFirstAidGuide(guideId) ?? findCampingGuide(guideId);
}

export function isFirstAidGuide(guide: Guide): guide is FirstAidGuide {
  return 'severity' in guide;
}
