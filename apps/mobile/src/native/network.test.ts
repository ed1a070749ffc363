import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const config = { serverUrl: 'https://unsaid.example' };

test('checks reachability against serverUrl', () => {
  createNetwork(config);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://unsaid.example/health' }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to %s', (state, expected) => {
  (NetInfo.addEventListener as jest.Mock).mockImplementation((emitState) => emitState(state));
  const listener = jest.fn();

  createNetwork(config).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
