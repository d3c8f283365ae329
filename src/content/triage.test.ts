import { existsSync } from 'node:fs';

import { findFirstAidGuide } from './library';
import {
  findTriageNode,
  listAnswers,
  TRIAGE_NODES,
  TRIAGE_ROOT_ID,
  type TriageNode,
} from './triage';
import triageFile from './triage-tree.json';

interface TriagePath {
  visits: { node: TriageNode; label: string }[];
  guideId: string;
  stepOrder?: number;
}

/** Throws on a cycle or an unknown node. */
function listPaths(nodeId: string, visits: TriagePath['visits'] = []): TriagePath[] {
  const node = findTriageNode(nodeId);
  if (!node) throw new Error(`Unknown triage node "${nodeId}"`);
  if (visits.some((visit) => visit.node === node)) throw new Error(`Cycle at node "${nodeId}"`);
  return listAnswers(node).flatMap(({ label, target }) => {
    const nextVisits = [...visits, { node, label }];
    return 'nodeId' in target
      ? listPaths(target.nodeId, nextVisits)
      : { visits: nextVisits, ...target };
  });
}

const PATHS = listPaths(TRIAGE_ROOT_ID);

/** The paths that give each of `answers`, which maps a node id to a label. */
function filterPaths(answers: Record<string, string>) {
  const paths = PATHS.filter(({ visits }) =>
    Object.entries(answers).every(([nodeId, label]) =>
      visits.some((visit) => visit.node.id === nodeId && visit.label === label),
    ),
  );
  if (paths.length === 0) throw new Error(`No path has answers ${JSON.stringify(answers)}`);
  return paths;
}

function listGuideIds(paths: TriagePath[]) {
  return [...new Set(paths.map((path) => path.guideId))];
}

function listNodeIds(path: TriagePath) {
  return path.visits.map((visit) => visit.node.id);
}

test('reaches every bundled node', () => {
  const reachedIds = [...new Set(PATHS.flatMap(listNodeIds))];

  expect(reachedIds.sort()).toEqual(triageFile.map((node) => node.id).sort());
});

test('ends every path at a first aid guide', () => {
  expect(listGuideIds(PATHS).filter((guideId) => !findFirstAidGuide(guideId))).toEqual([]);
});

test('names only illustrations that exist', () => {
  const imageAssets = TRIAGE_NODES.flatMap((node) => node.imageAsset ?? []);

  expect(
    imageAssets.filter((name) => !existsSync(`assets/illustrations/source/${name}.svg`)),
  ).toEqual([]);
});

test('links each action to guides that exist', () => {
  const guideIds = TRIAGE_NODES.flatMap((node) => (node.type === 'action' ? node.guideIds : []));

  expect(guideIds.filter((guideId) => !findFirstAidGuide(guideId))).toEqual([]);
});

test('begins every path with scene safety, bleeding and response', () => {
  const openings = PATHS.map(({ visits }) =>
    visits
      .filter(({ node }) => node.type === 'question')
      .slice(0, 3)
      .map(({ node }) => node.title)
      .join(' '),
  );

  expect([...new Set(openings)]).toEqual([
    'Is it safe to go to them? Are they bleeding heavily? Do they respond?',
  ]);
});

test.each([
  ['scene', 'No', 'unsafe-scene'],
  ['bleeding', 'Yes', 'press-wound'],
])('after %s: %s, shows the action %s', (nodeId, label, actionId) => {
  expect(
    filterPaths({ [nodeId]: label }).every((path) => listNodeIds(path).includes(actionId)),
  ).toBe(true);
});

test('treats "Not sure" as No where Yes is reassuring, and otherwise as Yes', () => {
  const reassuringIds = ['scene', 'response', 'bleeding-response', 'bleeding-stopped', 'breathing'];
  const nodes = TRIAGE_NODES.filter((node) => node.type === 'question');
  const expectedTargets = nodes.map((node) =>
    reassuringIds.includes(node.id) ? node.no : node.yes,
  );

  const targets = nodes.map(
    (node) => listAnswers(node).find(({ label }) => label === 'Not sure')?.target,
  );

  expect(targets).toEqual(expectedTargets);
});

test.each(['response', 'bleeding-response'])('never leads %s: Yes to CPR', (nodeId) => {
  const cprPaths = filterPaths({ [nodeId]: 'Yes' }).filter(
    ({ guideId, stepOrder = 1 }) =>
      guideId.startsWith('fa-cpr') ||
      /^(Give 5|Push|Start CPR)/.test(findFirstAidGuide(guideId)?.steps[stepOrder - 1]?.text ?? ''),
  );

  expect(listGuideIds(cprPaths)).toEqual([]);
});

test('checks a responsive person for every threat to life before the cause node', () => {
  const nodeIdLists = filterPaths({ scene: 'Yes', bleeding: 'No', cause: 'Burn or scald' }).map(
    listNodeIds,
  );

  expect(nodeIdLists.map((nodeIds) => nodeIds.slice(3))).toEqual([
    ['choking', 'anaphylaxis', 'breathing-difficulty', 'seizure', 'chest-pain', 'stroke', 'cause'],
  ]);
});

describe('unresponsive and not breathing normally', () => {
  const paths = PATHS.filter((path) => listNodeIds(path).includes('cpr-age'));

  test('takes at most 5 answers', () => {
    const answerCounts = paths.map(
      ({ visits }) => visits.filter(({ node }) => node.type !== 'action').length,
    );

    expect(Math.max(...answerCounts)).toBe(5);
  });

  test('offers the call on the way', () => {
    expect(paths.every(({ visits }) => visits.some(({ node }) => node.callsEmergency))).toBe(true);
  });

  test.each([
    ['Adult or teenager', /^Push hard and fast/],
    ['Child, age 1 to puberty', /^Give 5 rescue breaths/],
    ['Baby under 1 year', /^Give 5 gentle breaths/],
    ['Pulled from water, any age', /^Give 5 rescue breaths/],
    ['Pulled from snow, any age', /^Give 5 rescue breaths/],
  ])('opens "%s" at the step %s', (label, expectedPattern) => {
    const stepTexts = filterPaths({ 'cpr-age': label }).map(
      ({ guideId, stepOrder = 1 }) => findFirstAidGuide(guideId)?.steps[stepOrder - 1]?.text,
    );

    expect([...new Set(stepTexts)]).toEqual([expect.stringMatching(expectedPattern)]);
  });
});

test('asks about internal bleeding before a head injury, whose guide can end in rest', () => {
  const paths = filterPaths({ head: 'Yes' });

  expect(paths.every((path) => listNodeIds(path).includes('internal-bleeding'))).toBe(true);
});

test.each<[Record<string, string>, string]>([
  [{ response: 'Not sure', breathing: 'Not sure', 'cpr-age': 'Adult or teenager' }, 'fa-cpr-adult'],
  [{ bleeding: 'Yes', 'cpr-age': 'Child, age 1 to puberty' }, 'fa-cpr-child'],
  [{ scene: 'No', 'cpr-age': 'Baby under 1 year' }, 'fa-cpr-infant'],
  [{ 'cpr-age': 'Pulled from water, any age' }, 'fa-drowning'],
  [{ 'cpr-age': 'Pulled from snow, any age' }, 'fa-avalanche'],
  [{ response: 'No', breathing: 'Yes' }, 'fa-unresponsive'],
  [{ 'choking-age': 'Baby under 1 year' }, 'fa-choking-infant'],
  [{ 'choking-age': 'Adult, or child aged 1 or over' }, 'fa-choking'],
  [{ cause: 'Heat', heat: 'Yes' }, 'fa-heat-stroke'],
  [{ stroke: 'Yes', confusion: 'In the heat, or after hard effort' }, 'fa-heat-stroke'],
  [{ stroke: 'Yes', confusion: 'At high altitude' }, 'fa-hace'],
  [{ stroke: 'Yes', confusion: 'Drooping face, or weak on one side' }, 'fa-stroke'],
  [{ stroke: 'Not sure', confusion: 'Something else, or not sure' }, 'fa-stroke'],
  [{ 'bleeding-stopped': 'No' }, 'fa-bleeding'],
  [{ 'chest-pain': 'Only since a fall or blow' }, 'fa-internal-bleeding'],
  [{ 'breathing-cause': 'After a fall, blow or crushing' }, 'fa-internal-bleeding'],
  [{ cause: 'High altitude', 'altitude-confusion': 'Yes' }, 'fa-hace'],
  [{ cause: 'High altitude', 'altitude-breathing': 'Yes' }, 'fa-hape'],
  [{ 'breathing-cause': 'At high altitude' }, 'fa-hape'],
  [{ cause: 'Something else, or not sure' }, 'fa-check-person'],
])('leads %j to %s', (answers, guideId) => {
  expect(listGuideIds(filterPaths(answers))).toEqual([guideId]);
});
