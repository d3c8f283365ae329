import { test as baseTest, expect } from '@playwright/test';

import { createPreviewPage, type PreviewPage } from './preview-page';

/** Every test also fails on an uncaught error or on a request beyond the development server. */
export const test = baseTest.extend<{ preview: PreviewPage }>({
  preview: async ({ page, baseURL }, provideFixture) => {
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(`${baseURL}/`)) externalUrls.push(url);
    });

    await provideFixture(createPreviewPage(page));

    expect(pageErrors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});
