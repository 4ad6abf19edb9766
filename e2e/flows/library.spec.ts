import { expect, test } from '../fixtures';

async function openLibrary(app) {
  await app.open();
  await app.tap('Library', 'tab');
}

test('acceptance 10: a saved book opens offline, under the banner', async ({ app }) => {
  await openLibrary(app);
  await app.tap(/^Pirkei Avot,/);
  await app.tap('Save for offline');
  await expect(app.find('Remove Pirkei Avot')).toBeVisible();

  await app.tapDevControls('Offline');
  await app.restart();
  await app.tap('Library', 'tab');

  await expect(app.findText('Offline – showing saved books')).toBeVisible();
  await expect(app.find(/^Tanakh,/)).toBeHidden();
  await app.tap(/^Pirkei Avot, .*6 sections/);
  await app.tap('Pirkei Avot 1');
  await expect(app.findText(/The world stands on three things/)).toBeVisible();
});

test('the daily quote opens at its verse, and the reader remembers it', async ({ app }) => {
  const verse = app.findText('Teach us to count our days rightly, so that we may gain a wise heart.');
  await app.open();
  await app.tap(/Teach us to count our days/);

  await app.tap('Read in context');
  await expect(app.find('Psalms 90', 'heading')).toBeVisible();
  await expect(verse).toBeInViewport();

  await app.restart();
  await app.tap('Library', 'tab');
  await app.tap(/^Continue reading, Psalms 90/);
  await expect(verse).toBeInViewport();
});

test('the daily quote of a book that Sefaria does not return shows the load error', async ({ app }) => {
  await app.open();
  await app.tap(/Teach us to count our days/);
  await app.tapDevControls('Sefaria: error');

  await app.tap('Read in context');

  await expect(app.findText("Couldn't load — retry")).toBeVisible();
});

test('a 25 MB book asks first, and is saved while another screen is open', async ({ app }) => {
  await openLibrary(app);
  await app.tap(/^Reference,/);
  await app.tap(/^Large Sample,/);
  await app.tap('Save for offline');
  await expect(app.findText(/larger than 20.MB: about 25.MB/)).toBeVisible();

  await app.tap('Save anyway');
  await app.tap('Back');
  await app.tap('Back');

  await expect(app.find(/^Large Sample, .*320 sections · 25.MB/)).toBeVisible({ timeout: 90_000 });
});
