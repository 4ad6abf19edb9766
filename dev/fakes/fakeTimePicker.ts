import type { TimePicker } from '../../src/services/timePicker';

/** A dialog that is dismissed at once. A test replaces `open` to choose a time. */
export function createFakeTimePicker(): TimePicker {
  return { presentation: 'dialog', open: async () => undefined, uses24HourClock: () => true };
}
