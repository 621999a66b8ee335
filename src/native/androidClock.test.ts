import { createAndroidClock } from './androidClock';

function startTimer() {
  const delay = Promise.resolve();
  const callback = jest.fn();
  const cancelTimer = createAndroidClock({ waitForDelay: () => delay }).setTimer(callback, 500);
  return { delay, callback, cancelTimer };
}

test('a timer calls back when the native delay ends', async () => {
  const { delay, callback } = startTimer();
  await delay;
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer does not call back', async () => {
  const { delay, callback, cancelTimer } = startTimer();
  cancelTimer();
  await delay;
  expect(callback).not.toHaveBeenCalled();
});
