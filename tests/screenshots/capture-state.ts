import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { PreviewOptions, PreviewPage } from '../browser/preview-page';
import { test } from '../browser/preview-test';
import { applyDisplayVariant, DISPLAY_VARIANTS, enableFontScale } from './display-variants';

const MIN_TARGET_SIZE = 48;

const AXE_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-prohibited-attr',
  'aria-required-attr',
  'aria-required-children',
  'aria-required-parent',
  'aria-roles',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

interface ScreenState extends PreviewOptions {
  /** Brings the opened screen into the state. */
  arrange?: (preview: PreviewPage) => Promise<unknown>;
  /** Text to scroll into view in each variant. */
  scrollTo?: string | RegExp;
}

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('.app')
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 120)} ${node.failureSummary}`),
  );
}

function listSmallTargets(page: Page) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join(',');
  return page
    .locator('.app')
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => `${element.ariaLabel}: ${element.offsetWidth}x${element.offsetHeight}`),
      MIN_TARGET_SIZE,
    );
}

/** Writes `screenshots/<variant>/<name>.png` and checks names, roles, contrast and target sizes. */
export function captureState(name: string, state: ScreenState = {}) {
  test(name, async ({ page, preview }) => {
    await enableFontScale(page);
    // The app can miss a change of the safe area during its start.
    await applyDisplayVariant(page, DISPLAY_VARIANTS[0]);
    await preview.open(state);
    await state.arrange?.(preview);
    await page.addStyleTag({ content: '.panel-toggle, .indicators { display: none }' });

    for (const variant of DISPLAY_VARIANTS) {
      await applyDisplayVariant(page, variant);
      if (state.scrollTo) {
        await preview
          .getText(state.scrollTo)
          .first()
          .evaluate((element) => element.scrollIntoView({ block: 'center' }));
      }
      await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
      if (variant.name === 'small') expect.soft(await listSmallTargets(page)).toEqual([]);
      if (variant.width === 390) expect.soft(await listAxeViolations(page)).toEqual([]);
    }
  });
}
