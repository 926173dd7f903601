export const MAX_SERVICES_PER_TYPE = 200;

function scanServiceType(zeroconf, {type, protocol}, onChange) {
  const servicesByName = new Map();
  const reportServices = () => onChange([...servicesByName.values()]);

  zeroconf.subscribe('resolved', ({name, host, ipv4, port, txt}) => {
    if (
      servicesByName.has(name) ||
      servicesByName.size < MAX_SERVICES_PER_TYPE
    ) {
      // Android before 12 cannot resolve a `.local` host name.
      const service = {type, name, host: ipv4[0] ?? host, port, txt: txt ?? {}};
      servicesByName.set(name, service);
      reportServices();
    }
  });
  zeroconf.subscribe('remove', name => {
    servicesByName.delete(name);
    reportServices();
  });
  zeroconf.scan({type, protocol});

  return function stopScan() {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

/** Bonjour discovery. `createZeroconf` returns a new instance of react-native-zeroconf. */
export function createNetworkDiscovery(createZeroconf) {
  return {
    /** Resolves 'granted', 'denied' or 'unknown'. It can raise the system's permission prompt. */
    async checkAccess() {
      const zeroconf = createZeroconf();
      try {
        return await zeroconf.checkLocalNetworkAccess();
      } catch {
        return 'unknown';
      } finally {
        zeroconf.removeDeviceListeners();
      }
    },

    /**
     * Scans for `serviceTypes`, each `{type, protocol}`, until the returned function
     * is called. `onChange` receives every current `{type, name, host, port, txt}`.
     */
    startScan(serviceTypes, onChange) {
      const serviceLists = serviceTypes.map(() => []);
      // An instance scans one service type at a time.
      const stopFunctions = serviceTypes.map((serviceType, index) =>
        scanServiceType(createZeroconf(), serviceType, services => {
          serviceLists[index] = services;
          onChange(serviceLists.flat());
        }),
      );
      return () => stopFunctions.forEach(stopScan => stopScan());
    },
  };
}
