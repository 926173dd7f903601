import dgram from 'node:dgram';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * The native module of react-native-udp, over real Node sockets that bind and
 * send to loopback only. `emitEvent` is DeviceEventEmitter's `emit`.
 */
export function createLoopbackUdpModule(emitEvent) {
  const sockets = new Map();
  return {
    createSocket(socketId, {type}) {
      const socket = dgram.createSocket(type, (data, {address, port}) =>
        emitEvent(`udp-${socketId}-data`, {
          data: data.toString('base64'),
          address,
          port,
        }),
      );
      sockets.set(socketId, socket);
    },
    bind(socketId, port, _address, _options, callback) {
      const socket = sockets.get(socketId);
      socket.bind(port, LOOPBACK_HOST, () => callback(null, socket.address()));
    },
    send(socketId, base64Data, port, host, callback) {
      if (host !== LOOPBACK_HOST) {
        throw new RangeError(`host must be ${LOOPBACK_HOST}, received ${host}`);
      }
      const data = Buffer.from(base64Data, 'base64');
      sockets.get(socketId).send(data, port, host, callback);
    },
    close(socketId, callback) {
      sockets.get(socketId).close();
      callback();
    },
  };
}
