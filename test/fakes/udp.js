import {Buffer} from 'buffer';

function createFakeSocket(udp) {
  const listeners = new Map();
  let isBindStarted = false;
  let isClosed = false;

  function emitEvent(eventName, ...args) {
    if (eventName === 'error' && !listeners.has('error')) {
      throw args[0];
    }
    listeners.get(eventName)?.(...args);
  }

  const socket = {
    /** A failed socket drops every datagram and reports nothing, as on iOS after a failed send. */
    hasFailed: false,
    on: (eventName, listener) => listeners.set(eventName, listener),
    once: (eventName, listener) => listeners.set(eventName, listener),
    bind() {
      isBindStarted = true;
      Promise.resolve().then(() => {
        if (udp.isBindFailing) {
          isBindStarted = false;
          emitEvent('error', new Error('bind failed: EADDRINUSE'));
        } else {
          emitEvent('listening');
        }
      });
    },
    send(data, start, end, port, host) {
      if (!isBindStarted) {
        throw new Error('ERR_SOCKET_BAD_PORT');
      }
      const handleDatagram = udp.endpoints.get(`${host}:${port}`);
      if (handleDatagram && !socket.hasFailed && !udp.isBlocked) {
        const replies = handleDatagram(Buffer.from(data).slice(start, end));
        Promise.resolve().then(() => replies.forEach(socket.receiveDatagram));
      }
    },
    receiveDatagram(bytes) {
      if (!isClosed) {
        emitEvent('message', Buffer.from(bytes));
      }
    },
    close() {
      isClosed = true;
      udp.openSockets.delete(socket);
    },
  };
  return socket;
}

/**
 * A fake of react-native-udp, which opens no real socket. `endpoints` maps
 * `host:port` to a function that takes a datagram and returns a list of replies.
 */
export function createFakeUdp() {
  const udp = {
    endpoints: new Map(),
    openSockets: new Set(),
    isBindFailing: false,
    isBlocked: false,
    createSocket() {
      const socket = createFakeSocket(udp);
      udp.openSockets.add(socket);
      return socket;
    },
  };
  return udp;
}
