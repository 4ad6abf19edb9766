import { getDailyQuote } from '../../src/domain/dailyQuote';
import { test } from '../fixtures';

test('daily inspiration', async ({ app }) => {
  await app.open();
  const original = app.findText(getDailyQuote('2027-01-11').original);
  await app.scrollTo(app.find(app.t('inspiration.title'), 'heading'));
  await app.inspect('inspiration-card');
  await original.tap();
  await app.inspect('inspiration');
});
