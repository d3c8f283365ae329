import * as v from 'valibot';

import { GUIDE_ICON_NAMES, type GuideIconName } from './guide-icon-names';
import { parseEntries } from './parse-entries';
import triageFile from './triage-tree.json';

export const TRIAGE_ROOT_ID = 'scene';
export const TRIAGE_CPR_AGE_ID = 'cpr-age';

const targetSchema = v.union([
  v.strictObject({ nodeId: v.string() }),
  /** With `stepOrder`, the guide opens in step mode at that step. */
  v.strictObject({ guideId: v.string(), stepOrder: v.optional(v.number()) }),
]);

const iconSchema = v.picklist(GUIDE_ICON_NAMES);

const nodeEntries = {
  id: v.string(),
  icon: iconSchema,
  title: v.string(),
  hint: v.string(),
  imageAsset: v.optional(v.string()),
  /** The screen shows the button that dials the emergency number. */
  callsEmergency: v.optional(v.boolean()),
};

const nodeSchema = v.variant('type', [
  v.strictObject({
    ...nodeEntries,
    type: v.literal('question'),
    yes: targetSchema,
    no: targetSchema,
    /** "Not sure" follows this answer. */
    dangerousAnswer: v.picklist(['yes', 'no']),
    otherAnswer: v.optional(v.object({ label: v.string(), target: targetSchema })),
  }),
  v.strictObject({
    ...nodeEntries,
    type: v.literal('choice'),
    options: v.pipe(
      v.array(v.object({ label: v.string(), icon: iconSchema, target: targetSchema })),
      v.minLength(2),
    ),
  }),
  v.strictObject({
    ...nodeEntries,
    type: v.literal('action'),
    next: targetSchema,
    /** Guides with more detail. Opening one does not end the survey. */
    guideIds: v.array(v.string()),
  }),
]);

export type TriageTarget = v.InferOutput<typeof targetSchema>;
export type TriageNode = v.InferOutput<typeof nodeSchema>;

export interface TriageAnswer {
  label: string;
  icon?: GuideIconName;
  target: TriageTarget;
}

export const TRIAGE_NODES: readonly TriageNode[] = parseEntries(
  'triage node',
  nodeSchema,
  triageFile,
);

export function findTriageNode(nodeId: string): TriageNode | undefined {
  return TRIAGE_NODES.find((node) => node.id === nodeId);
}

/** Every way to leave `node`, in display order. */
export function listAnswers(node: TriageNode): TriageAnswer[] {
  if (node.type === 'choice') return node.options;
  if (node.type === 'action') return [{ label: 'Continue', target: node.next }];
  return [
    { label: 'Yes', target: node.yes },
    { label: 'No', target: node.no },
    { label: 'Not sure', target: node[node.dangerousAnswer] },
    ...(node.otherAnswer ? [node.otherAnswer] : []),
  ];
}
