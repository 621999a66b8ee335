import { AdjustableClock } from './AdjustableClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a jump fires the timers that become due, in order', () => {
  const clock = new AdjustableClock();
  const firedDelays: number[] = [];
  for (const delayMs of [60_000, 10_000, 300_000]) {
    clock.setTimer(() => firedDelays.push(delayMs), delayMs);
  }

  clock.advanceTime(60_000);
  jest.advanceTimersByTime(0);

  expect(firedDelays).toEqual([10_000, 60_000]);
});

test('a timer can be cancelled after a jump', () => {
  const clock = new AdjustableClock();
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(callback, 60_000);

  clock.advanceTime(10_000);
  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
