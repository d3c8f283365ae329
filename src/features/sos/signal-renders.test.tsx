import { Profiler as MockProfiler, type ComponentProps } from 'react';

import { advanceTime, pressControl, renderApp } from '../../../tests/support/render-app';
import type { Touchable } from '../../ui/touchable';

const mockOnControlRender = jest.fn();

// Every screen, card and bar contains a control, so a control that renders reveals a parent that did.
jest.mock('../../ui/touchable', () => {
  const actual = jest.requireActual('../../ui/touchable');
  return {
    Touchable: (props: ComponentProps<typeof Touchable>) => (
      <MockProfiler id={props.label} onRender={(label) => mockOnControlRender(label)}>
        <actual.Touchable {...props} />
      </MockProfiler>
    ),
  };
});

test.each([
  ['strobe', '/sos', ['Start']],
  ['whistle', '/sos/whistle', ['Start']],
  ['Morse', '/sos/morse', ['HELP', 'Play']],
])('an edge of the %s re-renders no control, screen or bar', async (_name, url, labels) => {
  const { device } = await renderApp({ url, settings: { cameraPermission: 'granted' } });
  for (const label of labels) await pressControl(label);
  await advanceTime(150);
  expect(mockOnControlRender).toHaveBeenCalled();
  mockOnControlRender.mockClear();

  for (let edgeIndex = 0; edgeIndex < 15; edgeIndex += 1) await advanceTime(200);

  expect(device.log.torchCommands.length + device.log.playedSounds.length).toBeGreaterThan(4);
  expect(mockOnControlRender.mock.calls).toEqual([]);
});
