import { createNotificationTaps } from './notificationTaps';

const NOTIFICATION = { id: 'first', data: { url: 'sheaf://queue' } };

test('a tap before the first subscription reaches only that subscriber', () => {
  const taps = createNotificationTaps();
  const listener = jest.fn();
  taps.reportTap(NOTIFICATION);
  const unsubscribe = taps.subscribe(listener);
  unsubscribe();
  taps.subscribe(listener);
  expect(listener.mock.calls).toEqual([['sheaf://queue']]);
});

test.each([
  ['one notification twice', [NOTIFICATION, NOTIFICATION], 1],
  ['two notifications with one URL', [NOTIFICATION, { ...NOTIFICATION, id: 'second' }], 2],
  ['no notification, or one without a URL', [undefined, { id: 'second' }], 0],
])('reporting %s', (_, notifications, expectedCallCount) => {
  const taps = createNotificationTaps();
  const listener = jest.fn();
  taps.subscribe(listener);
  notifications.forEach(taps.reportTap);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
