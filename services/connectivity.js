import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // NetInfo probes a Google address unless it is given another.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    /** Calls `listener(isOnline)` now and on each change. An unknown state counts as online. */
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
