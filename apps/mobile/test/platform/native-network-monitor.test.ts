import nativeModule from '@react-native-community/netinfo/lib/commonjs/internal/nativeModule';
import { DeviceEventEmitter } from 'react-native';
import { createNativeNetworkMonitor } from '../../src/platform/native/native-network-monitor';

// Only the native module is replaced, so that the tests run NetInfo's own reachability polling.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: jest.fn(),
}));

jest.useFakeTimers();

beforeEach(() => {
  nativeModule.getCurrentState.mockResolvedValue({ isConnected: true });
  globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 });
});

async function startMonitor() {
  const monitor = createNativeNetworkMonitor('https://api.example.com');
  await jest.advanceTimersByTimeAsync(0);
  return monitor;
}

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

it('requests nothing but HEAD on the health endpoint', async () => {
  await startMonitor();

  const requests = fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`);
  expect(new Set(requests)).toEqual(new Set(['HEAD https://api.example.com/v1/health']));
});

it('is online while the first health request is pending', async () => {
  fetch.mockReturnValue(new Promise(() => undefined));

  expect((await startMonitor()).isOnline()).toBe(true);
});

it('is offline when a captive portal answers the health request', async () => {
  fetch.mockResolvedValue({ status: 200 });

  expect((await startMonitor()).isOnline()).toBe(false);
});

it('is online again 5 s after the server recovers', async () => {
  fetch.mockRejectedValue(new Error('connection refused'));
  const monitor = await startMonitor();
  expect(monitor.isOnline()).toBe(false);

  fetch.mockResolvedValue({ status: 204 });
  await jest.advanceTimersByTimeAsync(5000);

  expect(monitor.isOnline()).toBe(true);
});

it('is offline when Android reports a network without internet access', async () => {
  const monitor = await startMonitor();

  emitNativeState({ isConnected: true, isInternetReachable: false });

  expect(monitor.isOnline()).toBe(false);
});

it('finds a disconnection that sent no event on refresh', async () => {
  const monitor = await startMonitor();
  nativeModule.getCurrentState.mockResolvedValue({ isConnected: false });

  await monitor.refresh();

  expect(monitor.isOnline()).toBe(false);
});

it('notifies a subscriber only when isOnline changes', async () => {
  const monitor = await startMonitor();
  const observedStates = [];
  monitor.subscribe(() => observedStates.push(monitor.isOnline()));

  for (const isConnected of [true, false, false, true]) emitNativeState({ isConnected });

  expect(observedStates).toEqual([false, true]);
});
