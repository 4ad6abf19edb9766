import { test } from '../fixtures';

/** Taps the focus card on Today, whether it shows a focus or invites one. */
function openFocus(app, monthKey = 'shevat') {
  const month = app.t(`calendar.month.${monthKey}`);
  const names = [app.t('focus.invitation', { month }), app.t('focus.cardTitle', { month, category: '.+' })];
  return app.tap(new RegExp(`^(${names.join('|').replace(/\s/g, '\\s')})`));
}

test('a focus in progress', async ({ app, page }) => {
  await app.open();
  await app.inspect('focus-card');
  await app.scrollTo(app.findText(app.t('focus.badge')));
  await app.inspect('focus-badge');
  await openFocus(app);
  await app.inspect('focus');
  await app.scrollTo(app.find(app.t('focus.goals.title'), 'heading'));
  await app.inspect('focus-scrolled');
  await page.getByRole('button').last().tap();
  await app.inspect('focus-past-month');
  await app.tap(app.t('common.close'));
  await app.tap(app.t('focus.change'));
  await app.inspect('focus-form');
});

test('a completed focus', async ({ app }) => {
  await app.open({ scenario: 'ten-years', now: '2027-02-03T19:30:00-05:00' });
  await openFocus(app);
  await app.inspect('focus-complete');
});

test('a new month', async ({ app, page }) => {
  await app.open({ now: '2027-02-06T19:30:00-05:00' });
  await page.clock.setSystemTime('2027-02-08T19:30:00-05:00');
  await app.restart();
  await app.inspect('focus-card-new-month');
  await openFocus(app, 'adar1');
  await app.inspect('focus-new-month');
});

test('the first focus', async ({ app, page }) => {
  await app.open({ scenario: 'no-goals' });
  await openFocus(app);
  await app.tap(app.t('focus.form.save'));
  await app.inspect('focus-invitation-error');
  await page.getByRole('radio').first().tap();
  await app.tap(app.t('focus.form.save'));
  await app.inspect('focus-without-goals');
});
