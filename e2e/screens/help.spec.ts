import { test } from '../fixtures';

test('help', async ({ app }) => {
  async function askQuestion(question) {
    await app.fill(app.t('help.placeholder'), question);
    await app.tap(app.t('help.send'));
  }

  await app.open();
  await app.tap(app.t('settings.title'), 'tab');
  await app.tap(app.t('help.title'));
  await app.inspect('help');
  await app.tap(app.t('help.examples.restDayStreak'));
  await app.inspect('help-answer');
  await askQuestion('**qwerty** zxcvb');
  await app.tap(app.t('help.topics.backup'));
  await app.inspect('help-fallback-and-steps');
  await askQuestion('I want to hurt myself');
  await app.inspect('help-crisis');
});
