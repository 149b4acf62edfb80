import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../device-services';

// By default NetInfo polls a Google address on iOS. The app checks the studio's server instead.
configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is null while the state is unknown.
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
