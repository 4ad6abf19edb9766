import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { AppDriver } from '../AppDriver';
import { expect, test } from '../fixtures';

/** Out of 255. Text antialiasing differs between the screen and the larger PNG. */
const MAX_MEAN_COLOR_DIFFERENCE = 1.5;

async function downloadPicture(app: AppDriver) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(app.t('share.action'))]);
  const path = test.info().outputPath('picture.png');
  await download.saveAs(path);
  return readFile(path);
}

/** Scales both PNGs to one size and returns the mean difference of their color channels. */
function comparePictures(page: Page, ...pngs: Buffer[]) {
  return page.evaluate(
    async (encodedPngs) => {
      const [first, second] = await Promise.all(
        encodedPngs.map(async (encodedPng) => {
          const blob = await (await fetch(`data:image/png;base64,${encodedPng}`)).blob();
          const bitmap = await createImageBitmap(blob, { resizeWidth: 64, resizeHeight: 64, resizeQuality: 'high' });
          const context = new OffscreenCanvas(64, 64).getContext('2d');
          context.drawImage(bitmap, 0, 0);
          return context.getImageData(0, 0, 64, 64).data;
        }),
      );
      return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
    },
    pngs.map((png) => png.toString('base64')),
  );
}

async function expectDownloadToMatchPreview(app: AppDriver) {
  const picture = await downloadPicture(app);
  const preview = await app.page.getByTestId('share-picture').screenshot();
  expect(await comparePictures(app.page, picture, preview)).toBeLessThan(MAX_MEAN_COLOR_DIFFERENCE);
}

for (const language of ['en', 'he'] as const) {
  test.describe(`in ${language}`, () => {
    test.use({ language, viewport: { width: 390, height: 1000 } });

    test('the shared picture of a quote matches its preview', async ({ app }) => {
      await app.open();
      await app.tap(app.t('inspiration.share'));

      await expectDownloadToMatchPreview(app);
    });

    test('the shared picture of a day matches its preview', async ({ app }) => {
      await app.open();
      await app.tap(app.t('today.shareDay'));
      await app.tap(app.t('share.showTitles'), 'switch');

      await expectDownloadToMatchPreview(app);
    });
  });
}
