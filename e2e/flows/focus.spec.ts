import { expect, test } from '../fixtures';

test('a chosen focus and its note survive a restart', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap('Choose a focus for Shevat');
  await app.tap('Torah study', 'radio');
  await app.fill('Note (optional)', 'Fixed times');
  await app.tap('Save focus');
  await app.restart();
  await app.tap('Shevat focus: Torah study');
  await expect(app.findText('“Fixed times”')).toBeVisible();
});

test('ticking a goal of the focus counts the day', async ({ app }) => {
  await app.open({ now: '2027-01-09T19:30:00-05:00' });
  await expect(app.findText('0 of 1 day so far')).toBeVisible();
  await app.tap(/lashon hara/, 'checkbox');
  await expect(app.findText('1 of 1 day so far')).toBeVisible();
});

test('a new month invites a focus and shows how the last one went', async ({ app }) => {
  await app.open({ now: '2027-02-07T19:30:00-05:00' });
  await app.tapDevControls('+1 day');
  await app.tap('Choose a focus for Adar I');
  await expect(app.findText('Shevat focus: Speech')).toBeVisible();
  await expect(app.findText(/^Shevat 5787 · \d+ of 30 days$/)).toBeVisible();
});

test('the month review names the steadiest goal and one that needs care', async ({ app }) => {
  await app.open({ now: '2027-02-03T19:30:00-05:00' });
  await app.tap('Shevat focus: Speech');
  await expect(app.findText(/^Steadiest · /)).toBeVisible();
  await expect(app.findText(/^Could use some care · /)).toBeVisible();
});
