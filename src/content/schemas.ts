import * as v from 'valibot';

import { CARE_EVENT_KINDS } from '../domain/care-event';
import { GUIDE_ICON_NAMES } from './guide-icon-names';

/** Ordered by urgency: the First Aid list shows its sections in this order. */
export const SEVERITIES = ['critical', 'serious', 'minor'] as const;

const textListSchema = v.array(v.string());
const requiredTextSchema = v.pipe(v.string(), v.nonEmpty());

const sourceSchema = v.object({
  title: v.string(),
  url: v.pipe(v.string(), v.startsWith('https://')),
});

const stepSchema = v.object({
  order: v.number(),
  /** The first sentence is the action and is displayed in bold. */
  text: requiredTextSchema,
  /** File name, without extension, in `assets/illustrations/source`. */
  imageAsset: v.nullable(v.string()),
});

const stepTimerSchema = v.object({
  /** Steps that share an `id` display the same running timer. */
  id: v.string(),
  label: v.string(),
  direction: v.picklist(['down', 'up']),
  /** `null` for a timer that never alerts. */
  alert: v.nullable(v.object({ afterMinutes: v.number(), message: v.string() })),
});

const firstAidStepSchema = v.object({
  ...stepSchema.entries,
  /** The step instructs the user to call emergency services. */
  callsEmergency: v.optional(v.boolean()),
  /** The step offers the CPR metronome with this default mode; `cycles` is 30:2. */
  metronome: v.optional(v.picklist(['continuous', 'cycles'])),
  /** The step offers to record this event. The step's `timer` starts at the recorded time. */
  careEvent: v.optional(v.picklist(CARE_EVENT_KINDS)),
  timer: v.optional(stepTimerSchema),
});

const guideEntries = {
  id: requiredTextSchema,
  /** Sort key within the guide's severity or topic. */
  order: v.number(),
  title: requiredTextSchema,
  summary: v.string(),
  /** Search terms. A result displays the one that matched. */
  keywords: textListSchema,
  relatedGuideIds: textListSchema,
};

export const topicSchema = v.object({
  id: requiredTextSchema,
  name: requiredTextSchema,
  order: v.number(),
  description: v.string(),
  icon: v.picklist(GUIDE_ICON_NAMES),
  tone: v.picklist(['green', 'amber', 'blue', 'red']),
});

export const campingGuideSchema = v.object({
  ...guideEntries,
  topicId: v.string(),
  steps: v.pipe(v.array(stepSchema), v.nonEmpty()),
  sources: v.array(sourceSchema),
});

export const firstAidGuideSchema = v.object({
  ...guideEntries,
  severity: v.picklist(SEVERITIES),
  icon: v.picklist(GUIDE_ICON_NAMES),
  symptoms: textListSchema,
  steps: v.pipe(v.array(firstAidStepSchema), v.nonEmpty()),
  /** Complete prohibitions, each unambiguous when read alone. */
  avoid: textListSchema,
  getHelpIf: textListSchema,
  farFromHelp: v.object({
    decision: v.picklist(['stay', 'walkOut', 'descend', 'sendForHelp']),
    advice: v.string(),
    monitor: textListSchema,
  }),
  sources: v.pipe(v.array(sourceSchema), v.nonEmpty()),
});

export type Severity = (typeof SEVERITIES)[number];
export type Step = v.InferOutput<typeof stepSchema>;
export type StepTimer = v.InferOutput<typeof stepTimerSchema>;
export type FirstAidStep = v.InferOutput<typeof firstAidStepSchema>;
export type Topic = v.InferOutput<typeof topicSchema>;
export type CampingGuide = v.InferOutput<typeof campingGuideSchema>;
export type FirstAidGuide = v.InferOutput<typeof firstAidGuideSchema>;
export type Guide = CampingGuide | FirstAidGuide;
