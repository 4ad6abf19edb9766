import { createFormatters } from '../../src/locales/formatters';
import { test } from '../fixtures';

const SEARCH_QUERIES = { en: 'grateful call', he: 'סבתא', es: 'despues', ru: 'бабушк', fr: 'priere' };

async function openHistory(app) {
  await app.tap(app.t('progress.title'), 'tab');
  await app.tap(app.t('diary.history'));
}

async function openGoalDetail(app, goalRow) {
  await app.longPress(goalRow);
  await app.tap(app.t('goalEditor.statistics'));
}

test('reflection', async ({ app }) => {
  await app.open();
  const card = app.find(app.t('diary.reflection.tonight'));
  await card.tap();
  await app.inspect('reflection-empty');
  await app.fill(app.t('diary.reflection.title'), app.t('diary.month.emptyMessage'));
  await app.inspect('reflection');
  await app.tap(app.t('common.done'));
  await app.scrollTo(card);
  await app.inspect('reflection-card');
  await card.tap();
  await app.fill(app.t('diary.reflection.title'), `${app.t('diary.month.emptyMessage')} `.repeat(40));
  await app.inspect('reflection-too-long');
  await app.tapDevControls('+1 week');
  await app.inspect('reflection-closed');
});

test('history', async ({ app, page }) => {
  const { formatMonthAndYear, formatWeekdayAndDate } = createFormatters(app.language);
  await app.open({ now: '2026-10-29T19:30:00-04:00' });
  await openHistory(app);
  await app.inspect('history');
  await app.tap(app.t('diary.month.previous'));
  await app.inspect('history-festivals');
  await app.scrollTo(app.find(app.t('settings.restDays'), 'heading'));
  await app.inspect('history-scrolled');
  await page.getByRole('button', { name: formatWeekdayAndDate('2026-10-03') }).tap();
  await app.inspect('history-day');
  await app.tap(app.t('common.back'));
  await app.tap(formatMonthAndYear({ hebrewYear: 5787, hebrewMonth: 7 }));
  await app.inspect('history-month-picker');
});

test('history of an empty diary', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await openHistory(app);
  await app.inspect('history-empty');
  await app.tap(app.t('diary.search.open'));
  await app.inspect('note-search-empty');
});

test('note search', async ({ app }) => {
  await app.open();
  await openHistory(app);
  await app.tap(app.t('diary.search.open'));
  await app.fill(app.t('diary.search.open'), SEARCH_QUERIES[app.language]);
  await app.inspect('note-search');
  await app.fill(app.t('diary.search.open'), 'zzz');
  await app.inspect('note-search-no-match');
});

test('goal detail', async ({ app }) => {
  await app.open();
  await openGoalDetail(app, app.page.getByRole('checkbox').nth(2));
  await app.inspect('goal-detail');
  await app.scrollTo(app.find(app.t('diary.goal.recentWeeks'), 'heading'));
  await app.inspect('goal-detail-scrolled');
});

test('goal detail of a new goal', async ({ app }) => {
  await app.open();
  await app.tap(app.t('today.addGoal'));
  await app.fill(app.t('goalEditor.titleLabel'), app.t('goalEditor.titlePlaceholder'));
  await app.tap(app.t('goalEditor.save'));
  await openGoalDetail(
    app,
    app.page.getByRole('checkbox', { checked: false, name: app.t('goalEditor.titlePlaceholder') }).first(),
  );
  await app.inspect('goal-detail-empty');
});

test('card after Yom Tov', async ({ app }) => {
  await app.open({ now: '2027-04-21T12:00:00-04:00' });
  await app.inspect('header-festival-eve');
  await app.tapDevControls('+1 day', '+1 day', '+1 day', '+1 day');
  await app.inspect('rest-days');
  await app.tapDevControls('+1 day');
  await app.inspect('rest-days-one-closed');
  await app.tap(app.t('diary.restDays.keepStreak'));
  await app.inspect('rest-days-streak');
});

test('header with a doubled parashah', async ({ app }) => {
  await app.open({ now: '2026-09-02T19:30:00-04:00' });
  await app.inspect('header-doubled-parashah');
});
