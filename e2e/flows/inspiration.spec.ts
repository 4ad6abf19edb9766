import { DAILY_QUOTES } from '../../src/content/quoteLibrary';
import { expect, test } from '../fixtures';

const [JANUARY_11_QUOTE, JANUARY_12_QUOTE] = DAILY_QUOTES.slice(10);

test('the card on Today opens the quote with its translation and source', async ({ app }) => {
  await app.open();

  await app.findText(JANUARY_11_QUOTE.original).tap();

  await expect(app.find('Share')).toBeVisible();
  await expect(app.findText(JANUARY_11_QUOTE.translations.en)).toBeVisible();
  await expect(app.findText(JANUARY_11_QUOTE.source.en)).toBeVisible();
});

test('the quote changes at local midnight', async ({ app, page }) => {
  await app.open({ now: '2027-01-11T23:55:00-05:00' });
  await expect(app.findText(JANUARY_11_QUOTE.original)).toBeVisible();

  await page.clock.fastForward('06:00');

  await expect(app.findText(JANUARY_12_QUOTE.original)).toBeVisible();
});
