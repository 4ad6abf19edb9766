import { test } from '../fixtures';

/** Each title has 80 characters and each category name 40, the most that the editor accepts. */
const LONG_GOALS = [
  {
    title: 'Learn two halachot of Shemirat HaLashon with the family after every evening meal',
    categoryName: 'Responsibilities toward family & friends',
  },
  {
    title: 'ללמוד שתי הלכות בשמירת הלשון עם כל המשפחה אחרי ארוחת הערב (10 דקות), בנחת ובשמחה',
    categoryName: 'מצוות שבין אדם לחברו ועבודת המידות בבית!',
  },
];

async function addGoal(app, { title, categoryName }) {
  await app.tap(app.t('today.addGoal'));
  await app.fill(app.t('goalEditor.titleLabel'), title);
  await app.tap(app.t('categories.new'), 'radio');
  await app.fill(app.t('categories.name'), categoryName);
  await app.tap(app.t('goalEditor.save'));
}

test('long titles in both scripts', async ({ app, page }) => {
  const [latinGoal, hebrewGoal] = LONG_GOALS;
  await app.open({ scenario: 'no-goals' });
  await addGoal(app, latinGoal);
  await app.tap(app.t('common.continue'));
  await addGoal(app, hebrewGoal);
  await app.tap(latinGoal.title, 'checkbox');
  await app.tap(hebrewGoal.title, 'checkbox');

  await app.tap(app.t('focus.invitation', { month: app.t('calendar.month.shevat') }));
  await app.tap(latinGoal.categoryName, 'radio');
  await app.inspect('long-titles-focus-form');
  await app.tap(app.t('focus.form.save'));
  await app.inspect('long-titles-focus');
  await app.tap(app.t('common.back'));
  await app.scrollTo(page.getByRole('button', { name: latinGoal.categoryName }));
  await app.inspect('long-titles-today');

  await app.tap(app.t('today.shareDay'));
  await app.tap(app.t('share.showTitles'), 'switch');
  await app.inspect('long-titles-share');
  await app.tap(app.t('common.back'));

  await app.tap(app.t('categories.title'));
  await app.inspect('long-titles-goals');
  await app.tap(hebrewGoal.title);
  await app.inspect('long-titles-editor');
  await app.tap(app.t('goalEditor.statistics'));
  await app.inspect('long-titles-goal-detail');

  await app.restart();
  await app.tap(app.t('progress.title'), 'tab');
  await page.getByRole('button', { expanded: false }).first().tap();
  await app.scrollTo(app.find(app.t('progress.byCategory'), 'heading'));
  await app.inspect('long-titles-progress');
});
