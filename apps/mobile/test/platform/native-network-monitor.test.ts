import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkMonitor } from '../../src/platform/native/native-network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

let monitor;

beforeEach(() => {
  jest.clearAllMocks();
  monitor = createNativeNetworkMonitor('https://api.example.com');
});

function emitState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

it('checks reachability with HEAD on the health endpoint', () => {
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/v1/health',
    reachabilityMethod: 'HEAD',
  });
});

it('calls configure before it adds a listener', () => {
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

it.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'for isConnected %s and isInternetReachable %s reports isOnline %s',
  (isConnected, isInternetReachable, expected) => {
    emitState({ isConnected, isInternetReachable });

    expect(monitor.isOnline()).toBe(expected);
  },
);

it('notifies a subscriber only when isOnline changes', () => {
  const observedStates = [];
  monitor.subscribe(() => observedStates.push(monitor.isOnline()));

  for (const isConnected of [true, false, false, true])
    emitState({ isConnected, isInternetReachable: null });

  expect(observedStates).toEqual([false, true]);
});
