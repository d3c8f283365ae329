import { splitStepText } from './step-text';

test('splits after the first sentence, not at a decimal point', () => {
  expect(splitStepText('Push 2.4 in deep. Let it rise. Repeat.')).toEqual({
    action: 'Push 2.4 in deep.',
    explanation: 'Let it rise. Repeat.',
  });
});

test('returns a single sentence as the action', () => {
  expect(splitStepText('Keep still.')).toEqual({ action: 'Keep still.', explanation: '' });
});
