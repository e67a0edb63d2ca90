import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './network.service';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function createService() {
  jest.clearAllMocks();
  const onForeground = jest.fn();
  const network = createNetworkService({ onForeground });
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  const [enterForeground] = onForeground.mock.lastCall;
  return { network, emitState, enterForeground };
}

test.each([
  [false, null],
  [false, true],
  [true, false],
])('isOffline is %s when isConnected is %s', (expectedIsOffline, isConnected) => {
  const { network, emitState } = createService();

  emitState({ isConnected, isInternetReachable: false });

  expect(network.isOffline()).toBe(expectedIsOffline);
});

test('notifies only when the result of isOffline changes', () => {
  const { network, emitState } = createService();
  const listener = jest.fn();
  network.onChange(listener);

  emitState({ isConnected: true, type: 'wifi' });
  emitState({ isConnected: true, type: 'cellular' });
  emitState({ isConnected: false, type: 'none' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('disables the reachability poll', () => {
  createService();

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('reads the connection state again on foreground', () => {
  const { enterForeground } = createService();

  enterForeground();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
