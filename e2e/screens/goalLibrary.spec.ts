import { BUILT_IN_CATEGORIES } from '../../src/content/builtInCategories';
import { test } from '../fixtures';

test('goal library', async ({ app }) => {
  await app.open();
  await app.tap(app.t('today.browseLibrary'));
  await app.inspect('goal-library');
  await app.tap(app.t('goalLibrary.moreTopics'));
  await app.inspect('goal-library-topics');
  await app.tap(BUILT_IN_CATEGORIES.shabbat.name[app.language], 'radio');
  await app.find(app.t('goalLibrary.addAll')).first().tap();
  await app.inspect('goal-library-added');
});

test('starter packages', async ({ app }) => {
  await app.open({ scenario: 'first-run' });
  await app.tap(app.t('onboarding.begin'));
  await app.tap(app.t('onboarding.acknowledge'));
  await app.find(app.t('goalLibrary.add')).first().tap();
  await app.inspect('starter-packages');
});
