import { expect, test } from '../fixtures';

test('a streak of three days is celebrated once, across an untick and a restart', async ({ app, page }) => {
  const celebration = app.find('Achievement unlocked', 'dialog');
  const goal = page.getByRole('checkbox');
  await app.open({ scenario: 'no-goals' });
  await app.tap('Add goal');
  await app.fill(app.t('goalEditor.titleLabel'), 'Learn one mishnah');
  await app.tap(app.t('goalEditor.save'));
  await app.tap('Continue');
  for (let day = 0; day < 2; day++) {
    await goal.tap();
    await app.tapDevControls('+1 day');
    await expect(goal).not.toBeChecked();
  }

  await goal.tap();
  await expect(celebration).toContainText('Taking root');
  await app.restart();
  await goal.tap();
  await goal.tap();
  await app.tap('Progress', 'tab');

  await expect(app.find('3 days, Unlocked on 5 Shevat 5787')).toBeVisible();
  await expect(celebration).toBeHidden();
});

test('tapping a bar shows its day', async ({ app, page }) => {
  await app.open();
  await app.tap('Progress', 'tab');
  await page.getByRole('slider').tap({ position: { x: 3, y: 100 } });
  await expect(app.findText('Sunday, 3 Tevet')).toBeVisible();
});

test('dragging along the chart moves the selection', async ({ app, page }) => {
  await app.open();
  await app.tap('Progress', 'tab');
  const chart = page.getByRole('slider');
  await chart.dragTo(chart, { targetPosition: { x: 3, y: 50 }, steps: 5 });
  await expect(app.findText('Sunday, 3 Tevet')).toBeVisible();
});

test('a category leads to the detail of its goals', async ({ app }) => {
  await app.open();
  await app.tap('Progress', 'tab');
  await app.tap(/^Torah study, /);
  await app.tap('Learn one mishnah');
  await expect(app.find('Learn one mishnah', 'heading')).toBeVisible();
});
