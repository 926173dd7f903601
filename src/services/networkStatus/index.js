/** The device's connection, over @react-native-community/netinfo. */
export function createNetworkStatus(library) {
  // By default, iOS polls a Google host to test for internet access.
  library.configure({reachabilityShouldRun: () => false});

  return {
    /** An unknown state, or a LAN without internet access, can still reach a server. */
    isOffline: async () => (await library.fetch()).isConnected === false,
  };
}
