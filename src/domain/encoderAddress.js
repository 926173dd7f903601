import {formatNetworkAddress, parseNetworkAddress} from './networkAddress';

export const ENCODER_SERVICE_TYPES = [
  {type: 'http', protocol: 'tcp'},
  {type: 'rtsp', protocol: 'tcp'},
  {type: 'tdstream', protocol: 'tcp'},
];

const HLS = {type: 'm3u8', protocolName: 'HLS'};
const FORMATS_BY_SCHEME = new Map([
  ['http', HLS],
  ['https', HLS],
  ['rtsp', {type: 'rtsp', protocolName: 'RTSP'}],
]);
const SCHEMES_BY_PORT = new Map([
  [80, 'http'],
  [443, 'https'],
  [554, 'rtsp'],
  [8080, 'http'],
  [8554, 'rtsp'],
]);

const isPlaylistPath = path => /\.m3u8($|\?)/i.test(path);

/**
 * Returns `{uri, type, protocolName, label}` for a complete RTSP or HLS address,
 * or null. `label` omits the password and query, so it is safe to display.
 */
export function parseStream(text) {
  const address = parseNetworkAddress(text);
  const format = FORMATS_BY_SCHEME.get(address?.scheme);
  if (!format) {
    return null;
  }
  const {host, port, path} = address;
  return {
    ...format,
    uri: formatNetworkAddress(address),
    label: formatNetworkAddress({host, port, path: path.split('?')[0]}),
  };
}

export function canPlayStream(stream, isRtspSupported) {
  return stream.type !== 'rtsp' || isRtspSupported;
}

export function getEncoderAddressError(text) {
  const address = parseNetworkAddress(text);
  if (!address) {
    return 'Type the encoder’s address, such as 192.168.1.20.';
  }
  return address.scheme && !FORMATS_BY_SCHEME.has(address.scheme)
    ? `${address.scheme.toUpperCase()} can’t be played. Use the encoder’s HLS or RTSP address.`
    : null;
}

function inferScheme({port, path}, isRtspSupported) {
  if (isPlaylistPath(path)) {
    return port === 443 ? 'https' : 'http';
  }
  return SCHEMES_BY_PORT.get(port) ?? (isRtspSupported ? 'rtsp' : 'http');
}

/**
 * Returns the complete address for valid typed `text`. A bare host takes the
 * address of a playable stream that one of `encoders` announces on that host.
 */
export function completeEncoderAddress(text, {encoders, isRtspSupported}) {
  const address = parseNetworkAddress(text);
  const announcedEncoder = encoders.find(
    ({host, stream}) =>
      host === formatNetworkAddress(address) &&
      canPlayStream(stream, isRtspSupported),
  );
  return (
    announcedEncoder?.stream.uri ??
    formatNetworkAddress({
      ...address,
      scheme: address.scheme ?? inferScheme(address, isRtspSupported),
    })
  );
}

function getAnnouncedLocation({type, txt}) {
  if (type === 'tdstream') {
    const mode = (txt.sm || 'rtsp').toLowerCase();
    return {scheme: mode === 'hls' ? 'http' : mode, path: txt.sn ?? ''};
  }
  return {scheme: type, path: txt.path ?? ''};
}

function parseAnnouncedStream(service) {
  const {scheme, path} = getAnnouncedLocation(service);
  // Printers and routers announce `_http._tcp` too.
  const isWebPage = service.type === 'http' && !isPlaylistPath(path);
  if (isWebPage || !FORMATS_BY_SCHEME.has(scheme)) {
    return null;
  }
  return parseStream(
    formatNetworkAddress({
      scheme,
      host: service.host,
      port: service.port,
      path: path && path.replace(/^\/?/, '/').replaceAll(' ', '%20'),
    }),
  );
}

/** Returns `{name, host, stream}` for each distinct stream among discovered `services`. */
export function listEncoders(services) {
  const encodersByUri = new Map();
  for (const service of services) {
    const stream = parseAnnouncedStream(service);
    if (stream) {
      const {name, host} = service;
      encodersByUri.set(stream.uri, {name, host, stream});
    }
  }
  return [...encodersByUri.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}
