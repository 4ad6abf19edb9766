import { expect, test } from '../fixtures';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Settings', 'tab');
  await app.tap('Help');
});

async function askQuestion(app, question) {
  await app.fill('Type a question', question);
  await app.find('Type a question', 'textbox').press('Enter');
}

test('an answer opens the screen concerned, and Back returns to the chat', async ({ app }) => {
  await askQuestion(app, 'how do I make a bakup?');
  await app.tap('Open Backup');
  await expect(app.find('Export backup')).toBeVisible();
  await app.tap('Back');
  await expect(app.findText('how do I make a bakup?')).toBeVisible();
});

test('a library answer opens the Library tab', async ({ app }) => {
  await askQuestion(app, 'where can I read Tehillim');
  await app.tap('Open Library');
  await expect(app.find('Library', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('words of distress get the emergency note and lead to SOS', async ({ app }) => {
  await askQuestion(app, 'I lost my streak and I feel hopeless');
  await expect(app.findText('contact your local emergency services now')).toBeVisible();
  await app.tap('Open SOS');
  await expect(app.find('A hard moment', 'heading')).toBeVisible();
});

test('a long chat scrolls to the newest answer', async ({ app }) => {
  for (const question of ['backup', 'reminders', 'streak', 'who won the world cup']) await askQuestion(app, question);
  await expect(app.findText("I didn't find that — try: backup, lock, points…")).toBeInViewport();
});
