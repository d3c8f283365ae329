import { Profiler as MockProfiler, type ComponentProps } from 'react';

import type { Touchable } from '../src/ui/touchable';
import { advanceTime, enterText, pressControl, renderApp } from './support/render-app';
import { expectWithinBudget } from './support/render-budget';

const NON_ROW_LABELS = ['Clear search', 'Close'];

const mockOnControlRender = jest.fn();

// Every screen, row and bar contains a control, so a control that renders reveals a parent that did.
jest.mock('../src/ui/touchable', () => {
  const actual = jest.requireActual('../src/ui/touchable');
  return {
    Touchable: (props: ComponentProps<typeof Touchable>) => (
      <MockProfiler id={props.label} onRender={(label) => mockOnControlRender(label)}>
        <actual.Touchable {...props} />
      </MockProfiler>
    ),
  };
});

/** The labels of the controls that render during `action`. */
async function listRenderedLabels(action: () => Promise<void>): Promise<string[]> {
  expect(mockOnControlRender).toHaveBeenCalled();
  mockOnControlRender.mockClear();
  await action();
  return mockOnControlRender.mock.calls.flat();
}

test.each([
  ['strobe', '/sos', ['Start']],
  ['whistle', '/sos/whistle', ['Start']],
  ['Morse', '/sos/morse', ['HELP', 'Play']],
])('render budget: an edge of the %s re-renders no control', async (name, url, labels) => {
  const { device } = await renderApp({ url, settings: { cameraPermission: 'granted' } });
  for (const label of labels) await pressControl(label);
  await advanceTime(150);

  const renderedLabels = await listRenderedLabels(async () => {
    for (let edgeIndex = 0; edgeIndex < 15; edgeIndex += 1) await advanceTime(200);
  });

  expect(device.log.torchCommands.length + device.log.playedSounds.length).toBeGreaterThan(4);
  expectWithinBudget({
    name: `Controls re-rendered by ${name} edges (count)`,
    value: renderedLabels.length,
    budget: 0,
  });
});

test.each([
  ['the First Aid list', '/first-aid', 'Search a symptom or injury', '', 'b'],
  ['search results', '/', 'Search guides', 'knot', 'knots'],
  ['the country list', '/region', 'Find a country', 'unite', 'united'],
])(
  'render budget: a keystroke re-renders no row of %s',
  async (name, url, label, text, nextText) => {
    await renderApp({ url });
    await enterText(label, text);
    await advanceTime(1000);

    const renderedLabels = await listRenderedLabels(() => enterText(label, nextText));

    expectWithinBudget({
      name: `Rows of ${name} re-rendered by a keystroke (count)`,
      value: renderedLabels.filter((renderedLabel) => !NON_ROW_LABELS.includes(renderedLabel))
        .length,
      budget: 0,
    });
  },
);
