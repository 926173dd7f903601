import {formatNetworkAddress, parseNetworkAddress} from './networkAddress';

const DEFAULT_PORT = 47800;

export const MASTER_SERVICE_TYPES = [{type: 'tailslate-tc', protocol: 'udp'}];

/** Returns `{host, port}` for an IPv4 address or host name with an optional port, or null. */
export function parseMasterAddress(text) {
  const address = parseNetworkAddress(text);
  if (!address) {
    return null;
  }
  const {scheme, userInfo, host, port, path} = address;
  const isValid =
    [null, 'udp'].includes(scheme) &&
    !userInfo &&
    !path &&
    !host.startsWith('[');
  return isValid ? {host, port: port ?? DEFAULT_PORT} : null;
}

export function getMasterAddressError(text) {
  return parseMasterAddress(text)
    ? null
    : 'Type the address that the unit shows, such as 192.168.1.40.';
}

/** Returns `{name, address}` for each discovered service with a usable address. */
export function listMasterUnits(services) {
  return services
    .map(({name, host, port}) => ({
      name,
      address: formatNetworkAddress({host, port}),
    }))
    .filter(({address}) => parseMasterAddress(address));
}
