import { expect, test } from '../fixtures';
import { enterPin, TEST_PIN, turnLockOn } from '../lockActions';

const REFLECTION_CARD = "Tonight's reflection";
const EVE_OF_PESACH = '2027-04-21T12:00:00-04:00';
const DAYS_UNTIL_SUNDAY = ['+1 day', '+1 day', '+1 day', '+1 day'];

async function openHistory(app) {
  await app.tap('Progress', 'tab');
  await app.tap('History');
}

test('a reflection survives a restart and is found without its accents', async ({ app }) => {
  await app.open();
  await app.tap(REFLECTION_CARD);
  await app.find('Reflection', 'textbox').pressSequentially('Met Léa at the café.');
  await app.restart();

  await openHistory(app);
  await app.tap('Search reflections');
  await app.fill('Search reflections', 'CAFE');
  await expect(app.findText('1 reflection')).toBeVisible();
  await expect(app.findText('café')).toBeVisible();
  await app.tap('Monday, 3 Shevat 5787');

  await expect(app.findText('Met Léa at the café.')).toBeVisible();
});

test('typing in the middle of a reflection keeps the cursor', async ({ app, page }) => {
  await app.open();
  await app.tap(REFLECTION_CARD);
  await app.fill('Reflection', 'day');
  await page.keyboard.press('Home');

  await page.keyboard.type(' A calm ');

  await expect(app.find('Reflection', 'textbox')).toHaveValue(' A calm day');
});

test('text that is too long to save survives the lock', async ({ app }) => {
  const longText = 'word '.repeat(500);
  await app.open();
  await turnLockOn(app);
  await app.tap('Back');
  await app.tap('Today', 'tab');
  await app.tap(REFLECTION_CARD);
  await app.fill('Reflection', longText);

  await app.tapDevControls('Background for 61 s');
  await enterPin(app, TEST_PIN);
  await app.tap('Continue editing');

  await expect(app.find('Reflection', 'textbox')).toHaveValue(longText);
});

test('a day years back opens read-only', async ({ app, page }) => {
  await app.open({ scenario: 'ten-years' });
  await openHistory(app);
  await app.tap('Shevat 5787');
  await app.tap('5779', 'radio');
  await app.tap('Adar II', 'radio');
  await app.tap(/^Thursday, 14 Adar II, Purim/);

  await expect(app.findText('March 21, 2019')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toBeDisabled();
  await expect(app.find('Correct this day')).toBeHidden();
});

test('a day in the edit window is corrected from History', async ({ app }) => {
  await app.open();
  await openHistory(app);
  await app.tap(/^Sunday, 2 Shevat, 7 of 7 done/);
  await app.tap('Correct this day');
  await app.tap('Learn one mishnah', 'checkbox');
  await app.tap('Back');
  await app.tap('Back');

  await expect(app.find(/^Sunday, 2 Shevat, 6 of 7 done/)).toBeVisible();
});

test('a removed goal stays on its days in History', async ({ app }) => {
  await app.open();
  await app.longPress(app.find('Learn one mishnah', 'checkbox'));
  await app.tap('Delete goal');
  await app.tap('Delete');
  await openHistory(app);
  await app.tap(/^Sunday, 2 Shevat/);

  await expect(app.find('Learn one mishnah (removed)', 'checkbox')).toBeChecked();
});

test('the goal detail shows the streak of one goal', async ({ app }) => {
  await app.open();
  await app.longPress(app.find('Say Modeh Ani on waking', 'checkbox'));
  await app.tap('Goal statistics');

  await expect(app.find('Current streak: 24', 'group')).toBeVisible();
});

test('the card after Yom Tov leads through three days and then leaves', async ({ app }) => {
  await app.open({ now: EVE_OF_PESACH });
  await app.tapDevControls(...DAYS_UNTIL_SUNDAY);
  await app.tap('Fill in 3 days');
  for (const nextButton of ['Next: Friday', 'Next: Shabbat', 'Back to today']) {
    await app.tap('Learn one mishnah', 'checkbox');
    await app.tap(nextButton);
  }

  await expect(app.find('27 day streak', 'group')).toBeVisible();
  await expect(app.findText('How was Yom Tov?')).toBeHidden();
});

test('the streak setting on the card keeps the streak over Yom Tov', async ({ app }) => {
  await app.open({ now: EVE_OF_PESACH });
  await app.tapDevControls(...DAYS_UNTIL_SUNDAY);
  await app.tap('Keep my streak');
  await app.tap("Shabbat and festivals don't break my streak", 'switch');
  await app.tap('Done');

  await expect(app.find('24 day streak', 'group')).toBeVisible();
});

test('the header follows the festival calendar of the region', async ({ app }) => {
  await app.open({ now: '2027-04-23T12:00:00-04:00' });
  await expect(app.find('Pesach', 'group')).toBeVisible();

  await app.tap('Settings', 'tab');
  await app.tap('Festival calendar');
  await app.tap('Israel', 'radio');

  await expect(app.find('Chol HaMoed', 'group')).toBeVisible();
});
