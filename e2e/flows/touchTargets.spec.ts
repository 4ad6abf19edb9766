import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';
import { expect, test } from '../fixtures';

for (const width of [320, 360]) {
  test.describe(`in a window ${width} wide`, () => {
    test.use({ viewport: { width, height: 640 } });

    test('a weekday toggle is wide enough to touch', async ({ app }) => {
      await app.open({ scenario: 'no-goals' });
      await app.tap('Add goal');

      const toggleBox = await app.find('Tuesday', 'checkbox').boundingBox();

      expect(toggleBox.width).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
    });

    test('a calendar day is wide enough to touch', async ({ app }) => {
      await app.open({ scenario: 'no-goals' });
      await app.tap('Progress', 'tab');
      await app.tap('History');

      const dayBox = await app.find(/^Today, Monday/).boundingBox();

      expect(dayBox.width).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
    });
  });
}
