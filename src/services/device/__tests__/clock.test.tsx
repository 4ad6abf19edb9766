import { getCalendars } from 'expo-localization';

import { deviceClock } from '../clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function recordTickTimes(): string[] {
  const tickTimes: string[] = [];
  deviceClock.subscribe(() => tickTimes.push(deviceClock.now().toISOString().slice(11, 23)));
  return tickTimes;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T10:00:42.500Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('deviceClock', () => {
  it('ticks at the start of each minute', () => {
    const tickTimes = recordTickTimes();

    jest.advanceTimersByTime(180_000);

    expect(tickTimes).toEqual(['10:01:00.000', '10:02:00.000', '10:03:00.000']);
  });

  it('realigns after a late tick', () => {
    const tickTimes = recordTickTimes();

    jest.setSystemTime(Date.now() + 7_000);
    jest.advanceTimersByTime(120_000);

    expect(tickTimes).toEqual(['10:01:07.000', '10:02:00.000']);
  });

  it('stops when the listener unsubscribes during a tick', () => {
    const listener = jest.fn(() => unsubscribe());
    const unsubscribe: () => void = deviceClock.subscribe(listener);

    jest.advanceTimersByTime(180_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reads the time zone on each call', () => {
    (getCalendars as jest.Mock)
      .mockReturnValueOnce([{ timeZone: 'Europe/Paris' }])
      .mockReturnValueOnce([{ timeZone: 'Asia/Jerusalem' }]);

    expect([deviceClock.getTimeZone(), deviceClock.getTimeZone()]).toEqual(['Europe/Paris', 'Asia/Jerusalem']);
  });
});
