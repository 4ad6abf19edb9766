import { test } from '../fixtures';
import { PIRKEI_AVOT } from '../../dev/sefaria/fixtures/mishnahAndTalmud';
import { MESILLAT_YESHARIM, TOMER_DEVORAH } from '../../dev/sefaria/fixtures/musar';
import { PSALMS } from '../../dev/sefaria/fixtures/psalms';
import { LARGE_BOOK } from '../../dev/sefaria/generateBook';

const PSALM_90 = { en: 'Psalms 90', he: 'תהילים צ׳' };
const PSALM_121 = { en: 'Psalms 121', he: 'תהילים קכ״א' };

function localize(app, name) {
  return app.language === 'he' ? name.he : name.en;
}

function matchTitle(app, title) {
  return new RegExp(`^${localize(app, title)},`);
}

async function openLibrary(app, ...devControls) {
  await app.open();
  if (devControls.length > 0) await app.tapDevControls(...devControls);
  await app.tap(app.t('library.title'), 'tab');
}

async function openBook(app, title) {
  await app.fill(app.t('library.search'), title.en);
  await app.tap(matchTitle(app, title));
}

async function returnToLibrary(app) {
  await app.tap(app.t('common.back'));
  await app.tap(app.t('common.clear'));
}

test('library, search and a category', async ({ app }) => {
  await openLibrary(app);
  await app.inspect('library');
  await app.scrollTo(app.find(app.t('library.browse'), 'heading'));
  await app.inspect('library-browse');
  await app.fill(app.t('library.search'), 'm');
  await app.inspect('library-search');
  await app.fill(app.t('library.search'), 'qqq');
  await app.inspect('library-search-empty');
  await app.tap(app.t('common.clear'));
  await app.tap(matchTitle(app, TOMER_DEVORAH.categories[0]));
  await app.tap(matchTitle(app, TOMER_DEVORAH.categories[1]));
  await app.inspect('library-category');
});

test('library while loading, after an error and offline', async ({ app, page }) => {
  await openLibrary(app, 'Sefaria: hang');
  await app.scrollTo(page.getByRole('progressbar').filter({ visible: true }));
  await app.inspect('library-loading');
  await page.clock.fastForward(10_000);
  await app.scrollTo(app.find(app.t('library.search'), 'textbox'));
  await app.inspect('library-error');
  await app.tapDevControls('Offline');
  await app.inspect('library-offline-empty');
});

test('reader', async ({ app, page }) => {
  await openLibrary(app);
  await openBook(app, PSALMS.title);
  await app.tap(localize(app, PSALM_121));
  await app.inspect('reader');
  await app.tap(app.t('library.options.title'));
  await app.tap(app.t('library.options.layouts.stacked'), 'radio');
  await app.inspect('reader-options');
  await app.tap(app.t('common.close'));
  await app.tap(app.t('common.back'));
  await app.inspect('book');
  await app.tap(localize(app, PSALM_90));
  await app.inspect('reader-stacked');
  await page.getByRole('button', { name: 'You bring people back' }).tap();
  await app.inspect('reader-notes');
});

test('complex, Hebrew-only and unlisted books', async ({ app }) => {
  await openLibrary(app);
  await openBook(app, MESILLAT_YESHARIM.title);
  await app.inspect('book-complex');
  await returnToLibrary(app);
  await openBook(app, { en: 'Jastrow', he: 'מילון יסטרוב' });
  await app.inspect('book-unlisted');
  await returnToLibrary(app);
  await openBook(app, TOMER_DEVORAH.title);
  await app.tap(localize(app, { en: 'Tomer Devorah 1', he: 'תומר דבורה א׳' }));
  await app.inspect('reader-hebrew-only');
});

test('saving books', async ({ app, page }) => {
  await openLibrary(app);
  await openBook(app, LARGE_BOOK.title);
  await app.tap(app.t('library.save.start'));
  await app.inspect('book-size-warning');
  await app.tap(app.t('library.save.cancel', { title: localize(app, LARGE_BOOK.title) }));
  await returnToLibrary(app);
  await openBook(app, PIRKEI_AVOT.title);
  await app.tap(app.t('library.save.start'));
  await app.inspect('book-saved');
  await returnToLibrary(app);
  await openBook(app, PSALMS.title);
  await app.tap(localize(app, PSALM_121));
  await app.tap(app.t('common.back'));
  await app.tapDevControls('Sefaria: hang');
  await app.tap(app.t('library.save.start'));
  await returnToLibrary(app);
  await app.inspect('library-saving');
  await page.clock.fastForward(10_000);
  await app.inspect('library-saving-failed');
  await app.tapDevControls('Offline');
  await app.inspect('library-offline');
});
