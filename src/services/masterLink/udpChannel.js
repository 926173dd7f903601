/**
 * Opens a socket that exchanges datagrams with `host` and `port`. `dgram` is
 * react-native-udp. Its sockets can fail without an event, so errors count as
 * lost datagrams here, and the caller opens a new channel after silence.
 */
export function openUdpChannel({dgram, host, port, onOpen, onDatagram}) {
  const socket = dgram.createSocket({type: 'udp4'});
  let isBound = false;
  let isClosed = false;

  // An 'error' event without a listener throws.
  socket.on('error', () => {});
  socket.on('message', onDatagram);
  socket.once('listening', () => {
    isBound = true;
    if (!isClosed) {
      onOpen();
    }
  });
  socket.bind(0);

  return {
    send(bytes) {
      if (isBound) {
        socket.send(bytes, undefined, undefined, port, host);
      }
    },
    close() {
      isClosed = true;
      socket.close();
    },
  };
}
