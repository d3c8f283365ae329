import type { Page } from '@playwright/test';

export const DISPLAY_VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
  { name: 'small', colorScheme: 'light', width: 320, height: 568, fontScale: 1 },
  { name: 'large-text', colorScheme: 'dark', width: 320, height: 568, fontScale: 2 },
] as const;

type DisplayVariant = (typeof DISPLAY_VARIANTS)[number];

/** Multiplies each text element's size as a phone does: up to its `maxFontSizeMultiplier`. */
function scaleText(fontScale: number) {
  function getMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = fiberKey && Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const elements = [
    ...document.querySelectorAll<HTMLElement>('.app [dir=auto], .app [dir=auto] span'),
  ];
  // An element keeps its first measured size, so that a second call does not scale it again.
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.fontSize ??= fontSize;
    element.dataset.lineHeight ??= lineHeight;
  }
  for (const element of elements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    if (scale === 1) continue;
    const { fontSize, lineHeight } = element.dataset;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** A browser has no system font size, so react-native-web's constant reads this global instead. */
export async function enableFontScale(page: Page) {
  await page.route('**/index.bundle?*', async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replaceAll('fontScale: 1,', 'fontScale: globalThis.fontScale ?? 1,');
    if (body === bundle) throw new Error('The bundle has no "fontScale: 1," to replace');
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}

export async function applyDisplayVariant(page: Page, variant: DisplayVariant) {
  const { colorScheme, width, height, fontScale } = variant;
  const insets = width === 390 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  // Scaling before the re-render lets a growing field measure its enlarged text.
  if (fontScale > 1) await page.evaluate(scaleText, fontScale);
  await page.evaluate((value) => {
    Object.assign(globalThis, { fontScale: value });
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.waitForTimeout(300);
  if (fontScale === 1) return;
  await page.evaluate(scaleText, fontScale);
  await page.waitForTimeout(150);
}
