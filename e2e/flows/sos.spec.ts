import { expect, test } from '../fixtures';

test('SOS opens offline in one tap and goes through a breath', async ({ app }) => {
  await app.open();
  await app.tapDevControls('Offline');

  await app.tap('SOS');

  await expect(app.find('Breathe in')).toBeVisible();
  await expect(app.find('Hold')).toBeVisible();
  await expect(app.find('Breathe out')).toBeVisible();
});

test('a feeling scrolls its encouragement into view above the help note', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await app.tap('SOS');

  await app.tap('Anxious', 'radio');

  await expect(app.findText('One moment at a time is enough.')).toBeInViewport();
  await expect(app.findText(/not a substitute for professional help/)).toBeInViewport({ ratio: 1 });
});
