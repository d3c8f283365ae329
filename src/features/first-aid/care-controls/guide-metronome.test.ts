import { FIRST_AID_GUIDES } from '../../../content/library';
import { describeMetronome, isCprGuide, needsCprLink } from './guide-metronome';

function getDescription(guideId: string) {
  return FIRST_AID_GUIDES.filter((guide) => guide.id === guideId).map(describeMetronome)[0];
}

test.each(['fa-cpr-child', 'fa-cpr-infant', 'fa-drowning', 'fa-avalanche'])(
  'names the 5 first breaths in %s',
  (guideId) => {
    expect(getDescription(guideId)).toBe('Give 5 breaths first, then 30:2');
  },
);

test('names no first breaths for a 30:2 guide that has none', () => {
  expect(getDescription('fa-opioid-overdose')).toBe('30 pushes, then 2 breaths');
});

test('names the rate for continuous CPR', () => {
  expect(getDescription('fa-cpr-adult')).toBe('Push hard, 110 a minute');
});

test('counts only the three age guides as CPR guides', () => {
  const guideIds = FIRST_AID_GUIDES.filter(isCprGuide).map((guide) => guide.id);

  expect(guideIds.sort()).toEqual(['fa-cpr-adult', 'fa-cpr-child', 'fa-cpr-infant']);
});

test.each([
  ['fa-choking', [6]],
  ['fa-unresponsive', [3, 7]],
  ['fa-lightning', []],
  ['fa-cpr-adult', []],
])('links %s to CPR from the steps %j', (guideId, expectedOrders) => {
  const linkedSteps = FIRST_AID_GUIDES.filter((guide) => guide.id === guideId).flatMap((guide) =>
    guide.steps.filter((step) => needsCprLink(guide, step)),
  );

  expect(linkedSteps.map((step) => step.order)).toEqual(expectedOrders);
});
