export const MAX_ADDRESS_LENGTH = 500;

const MAX_PORT = 65535;
// scheme://userInfo@host:port/path, in which only the host is required.
const ADDRESS_PATTERN =
  /^(?:([a-z][a-z\d+.-]*):\/\/)?(?:([^\s/\\?#@]+)@)?(\[[\da-f:.]+\]|[\w.-]+)(?::(\d{1,5}))?([/?#]\S*)?$/i;
const HOST_NAME_PATTERN = /^\w[\w-]*(\.\w[\w-]*)*$/;
// A leading zero is rejected, because some resolvers read it as octal.
const OCTET_PATTERN = /^(0|[1-9]\d{0,2})$/;

function isValidHost(host) {
  if (host.startsWith('[')) {
    return host.includes(':');
  }
  if (/^[\d.]+$/.test(host)) {
    const octets = host.split('.');
    return (
      octets.length === 4 &&
      octets.every(octet => OCTET_PATTERN.test(octet) && Number(octet) <= 255)
    );
  }
  return HOST_NAME_PATTERN.test(host);
}

/**
 * Parses a typed address into `{scheme, userInfo, host, port, path}`, or returns
 * null. `scheme` and `host` are lower case, and an IPv6 host keeps its brackets.
 * `path` includes the query and is '' when absent; other absent parts are null.
 */
export function parseNetworkAddress(text) {
  if (text.length > MAX_ADDRESS_LENGTH) {
    return null;
  }
  // Phone keyboards insert spaces around punctuation.
  const match = ADDRESS_PATTERN.exec(
    text.trim().replace(/\s*([.:/])\s*/g, '$1'),
  );
  if (!match) {
    return null;
  }
  const [, scheme, userInfo = null, hostText, portText, path = ''] = match;
  const host = hostText.toLowerCase().replace(/\.$/, '');
  const port = portText ? Number(portText) : null;
  if (!isValidHost(host) || port === 0 || port > MAX_PORT) {
    return null;
  }
  return {scheme: scheme?.toLowerCase() ?? null, userInfo, host, port, path};
}

/** The inverse of `parseNetworkAddress`. Only `host` is required. */
export function formatNetworkAddress({scheme, userInfo, host, port, path}) {
  return [
    scheme && `${scheme}://`,
    userInfo && `${userInfo}@`,
    host,
    port && `:${port}`,
    path,
  ]
    .filter(Boolean)
    .join('');
}
