import { createNetworkMonitor } from './networkMonitor';

function createMonitor() {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const monitor = createNetworkMonitor(netInfo);
  return { monitor, netInfo, emitState: netInfo.addEventListener.mock.calls[0][0] };
}

test('disables the reachability probe', () => {
  const [configuration] = createMonitor().netInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', true, { isOnline: true, isWifi: true }],
  ['ethernet', true, { isOnline: true, isWifi: true }],
  ['cellular', true, { isOnline: true, isWifi: false }],
  ['none', false, { isOnline: false, isWifi: false }],
  ['unknown', null, { isOnline: true, isWifi: false }],
])('type %s with isConnected %s', (type, isConnected, expectedStatus) => {
  const { monitor, emitState } = createMonitor();
  emitState({ type, isConnected, isInternetReachable: false });
  expect(monitor.getStatus()).toEqual(expectedStatus);
});

test('notifies only when the status changes', () => {
  const { monitor, emitState } = createMonitor();
  const listener = jest.fn();
  monitor.subscribe(listener);
  emitState({ type: 'wifi', isConnected: true });
  emitState({ type: 'wifi', isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});
