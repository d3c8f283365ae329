import { screen } from '@testing-library/react-native';

import { FIRST_AID_GUIDES } from '../../src/content/library';
import { pressControl, pressTab, renderApp } from '../support/render-app';

describe('check 1: offline first aid', () => {
  test('lists Critical, then Serious, then Minor', async () => {
    await renderApp({ settings: { connectivity: 'offline' } });

    await pressTab('First Aid');

    const headings = screen.getAllByRole('heading', { name: /^(Critical|Serious|Minor)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Critical',
      'Serious',
      'Minor',
    ]);
  });

  test('shows the steps and source links of a guide', async () => {
    const guides = FIRST_AID_GUIDES.filter(({ id }) => id === 'fa-bleeding');
    await renderApp({ url: '/first-aid', settings: { connectivity: 'offline' } });

    await pressControl(/^Heavy bleeding/);

    for (const step of guides.flatMap((guide) => guide.steps)) {
      expect(screen.getByText(step.text)).toBeOnTheScreen();
    }
    expect(screen.getAllByRole('link')).toHaveLength(
      guides.flatMap((guide) => guide.sources).length,
    );
  });
});
