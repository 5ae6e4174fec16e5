import NetInfo from '@react-native-community/netinfo';
import type { WatchNetwork } from './types';

// The default probe contacts Google. Our own calls say whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

export const watchNetwork: WatchNetwork = (listener) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
