import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ILLUSTRATIONS } from './generated/illustrations';
import { CAMPING_GUIDES, findGuide, findTopic, FIRST_AID_GUIDES, TOPICS } from './library';
import { parseEntries } from './parse-entries';
import { topicSchema } from './schemas';
import topicFile from './topics.json';

const ALL_GUIDES = [...FIRST_AID_GUIDES, ...CAMPING_GUIDES];

function listBaseNames(directory: string) {
  return readdirSync(directory)
    .map((fileName) => path.parse(fileName).name)
    .sort();
}

function listIds(guides: readonly { id: string }[]) {
  return guides.map((guide) => guide.id).sort();
}

test.each([
  ['first-aid', FIRST_AID_GUIDES],
  ['camping', CAMPING_GUIDES],
])('loads every file in guides/%s as a valid guide whose id is its name', (directory, guides) => {
  expect(listIds(guides)).toEqual(listBaseNames(path.join(__dirname, 'guides', directory)));
});

test('loads every topic', () => {
  expect(listIds(TOPICS)).toEqual(listIds(topicFile));
});

test('skips and logs a malformed entry', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  const topics = parseEntries('topic', topicSchema, [{ id: 'malformed' }, topicFile[0]]);

  expect(topics).toEqual([topicFile[0]]);
  expect(logError).toHaveBeenCalledWith(expect.stringContaining('malformed topic at index 0'));
  logError.mockRestore();
});

test('gives every guide a unique id', () => {
  expect(new Set(listIds(ALL_GUIDES)).size).toBe(ALL_GUIDES.length);
});

test('resolves every related guide', () => {
  const relatedIds = ALL_GUIDES.flatMap((guide) => guide.relatedGuideIds);

  expect(relatedIds.filter((guideId) => !findGuide(guideId))).toEqual([]);
});

test('resolves every step image', () => {
  const imageAssets = ALL_GUIDES.flatMap((guide) =>
    guide.steps.flatMap((step) => step.imageAsset ?? []),
  );

  expect(imageAssets.filter((imageAsset) => !ILLUSTRATIONS[imageAsset])).toEqual([]);
});

test('lists every source illustration in the generated module', () => {
  expect(Object.keys(ILLUSTRATIONS).sort()).toEqual(listBaseNames('assets/illustrations/source'));
});

test('numbers the steps of every guide from 1', () => {
  const misnumbered = ALL_GUIDES.filter((guide) =>
    guide.steps.some((step, index) => step.order !== index + 1),
  );

  expect(listIds(misnumbered)).toEqual([]);
});

test('assigns every camping guide to a topic', () => {
  expect(listIds(CAMPING_GUIDES.filter((guide) => !findTopic(guide.topicId)))).toEqual([]);
});

test('gives every camping guide 5 to 9 steps', () => {
  const outOfRange = CAMPING_GUIDES.filter(({ steps }) => steps.length < 5 || steps.length > 9);

  expect(listIds(outOfRange)).toEqual([]);
});

test('illustrates every camping guide', () => {
  const withoutImage = CAMPING_GUIDES.filter(({ steps }) => !steps.some((step) => step.imageAsset));

  expect(listIds(withoutImage)).toEqual([]);
});
