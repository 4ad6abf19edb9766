import { test } from '../fixtures';

test('about and licenses', async ({ app, page }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap(app.t('settings.title'), 'tab');
  await app.tap(app.t('about.title'));
  await app.inspect('about');
  await app.scrollTo(app.find(app.t('about.privacy'), 'heading'));
  await app.inspect('about-privacy');
  await app.scrollTo(app.find(app.t('about.credits'), 'heading'));
  await app.inspect('about-credits');
  await app.tap(app.t('about.licenses.title'));
  await app.inspect('licenses');
  await app.scrollTo(app.find(app.t('about.licenses.libraries'), 'heading'));
  await app.inspect('licenses-libraries');
  await page.getByRole('button', { name: '@expo-google-fonts/figtree' }).tap();
  await app.inspect('license-text');
});
