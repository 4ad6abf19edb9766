import { expect, test } from '../fixtures';
import { enterPin, TEST_PIN, turnLockOn, WRONG_PIN } from '../lockActions';

test('acceptance 7: locks after 61 s in the background, and waits 30 s after 5 wrong PINs', async ({ app, page }) => {
  await app.open();
  await turnLockOn(app);

  await app.tapDevControls('Background for 61 s');
  await expect(app.find('Enter your PIN', 'heading')).toBeVisible();
  // A fixed time keeps the countdown at its first value.
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(app, WRONG_PIN);

  await expect(app.findText('Try again in 30 s')).toBeVisible();
});

test('a launch shows nothing of the journal until the PIN opens Today', async ({ app, page }) => {
  await app.open();
  await turnLockOn(app);

  await app.restart();
  await expect(page.getByRole('checkbox', { includeHidden: true })).toHaveCount(0);
  await enterPin(app, TEST_PIN);

  await expect(page.getByRole('checkbox').first()).toBeVisible();
});

test('a forgotten PIN leads to a first run', async ({ app }) => {
  await app.open();
  await turnLockOn(app);
  await app.restart();

  await app.tap('Forgot your PIN?');
  await app.fill('Type “DELETE” to confirm', 'DELETE');
  await app.tap('Delete everything');

  await expect(app.find('Begin')).toBeVisible();
});

test.describe('in Hebrew on a small phone', () => {
  test.use({ language: 'he', viewport: { width: 320, height: 640 } });

  test.beforeEach(async ({ app }) => {
    await app.open();
    await turnLockOn(app);
    await app.restart();
  });

  test('the pad does not mirror', async ({ app }) => {
    const [firstKey, thirdKey] = [await app.find('1').boundingBox(), await app.find('3').boundingBox()];

    expect(firstKey.x).toBeLessThan(thirdKey.x);
  });

  test('the lock screen fits without scrolling', async ({ app }) => {
    await expect(app.find(app.t('lock.forgot.title'))).toBeInViewport({ ratio: 1 });
  });
});
