/** @react-native-community/netinfo. Set `isConnected` to true, false or null (unknown). */
export function createFakeNetInfo() {
  const netInfo = {
    configure() {},
    // With the reachability test off, iOS always reports no internet access.
    fetch: async () => ({
      isConnected: netInfo.isConnected,
      isInternetReachable: false,
    }),
    isConnected: true,
  };
  return netInfo;
}
