import {formatNetworkAddress, parseNetworkAddress} from '../networkAddress';

const LOCAL_HOST_PATTERNS = [
  /^(localhost|\[::1\]|.+\.local)$/,
  /^(127|10)\.\d+\.\d+\.\d+$/,
  /^(192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
];

/**
 * Returns the message for the user, or null when `text` is valid. HTTP is valid
 * only with `isDebugBuild`, and only to a loopback or private address.
 */
export function getServerAddressError(text, {isDebugBuild}) {
  const address = parseNetworkAddress(text);
  if (!address || address.userInfo || /[?#\\]/.test(address.path)) {
    return 'Type an address like reports.example.com.';
  }
  const {scheme, host} = address;
  const isLocalHttp =
    scheme === 'http' &&
    LOCAL_HOST_PATTERNS.some(pattern => pattern.test(host));
  return scheme === null || scheme === 'https' || (isDebugBuild && isLocalHttp)
    ? null
    : 'Use an https:// address, so that your password stays private.';
}

/** Returns the base URL of a valid address. The default scheme is HTTPS. */
export function toServerUrl(text) {
  const address = parseNetworkAddress(text);
  return formatNetworkAddress({
    ...address,
    scheme: address.scheme ?? 'https',
    path: address.path.replace(/\/+$/, ''),
  });
}
