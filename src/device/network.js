import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  NetInfo.configure({
    // The default reachability check calls a Google address.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  /** Calls `listener` when connectivity changes, but not for signal strength and other details. */
  function subscribe(listener) {
    let previousKey;
    return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
      const key = [type, isConnected, isInternetReachable].join();
      if (key !== previousKey) listener();
      previousKey = key;
    });
  }

  return { subscribe };
}
