import { expect, test } from '../fixtures';

test('the license of the Hebrew calendar can be read in the app', async ({ app, page }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap('Settings', 'tab');
  await app.tap('About Pinkas');
  await app.tap('Licenses');

  await app.scrollTo(app.find('Libraries', 'heading'));
  await app.tap('@hebcal/core');

  await expect(page.getByRole('dialog')).toContainText('GNU GENERAL PUBLIC LICENSE Version 2');
});
