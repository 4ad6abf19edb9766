import { test as base, expect } from '@playwright/test';
import { AppDriver, type AppOptions } from './AppDriver';

export const test = base.extend<AppOptions & { app: AppDriver }>({
  language: ['en', { option: true }],
  textScale: [1, { option: true }],
  screenshotDirectory: [undefined, { option: true }],
  app: async ({ page, baseURL, language, textScale, screenshotDirectory }, runTest) => {
    const externalUrls: string[] = [];
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((fontScale) => sessionStorage.setItem('fontScale', `${fontScale}`), textScale);
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await runTest(new AppDriver(page, { language, textScale, screenshotDirectory }));

    expect(externalUrls, 'requests that left the origin of the preview').toEqual([]);
    expect(pageErrors, 'uncaught errors').toEqual([]);
  },
});

export { expect };
