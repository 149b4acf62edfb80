import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { connectivity } from '../connectivity-service';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as hasNetwork=%s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('polls no third-party address', () => {
  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
