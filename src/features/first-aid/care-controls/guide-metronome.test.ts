import { FIRST_AID_GUIDES } from '../../../content/library';
import { describeMetronome } from './guide-metronome';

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
  expect(getDescription('fa-cpr-adult')).toBe('110 a minute');
});
