import {decodeMessage, encodeMessage} from './codec';
import {createCommandQueue} from './commandQueue';
import {openUdpChannel} from './udpChannel';

const POLL_INTERVAL_MS = 1000;
const MAX_UNANSWERED_POLLS_PER_SOCKET = 3;

/**
 * Polls the master unit at `host` and `port` until `close`. `onStatus` receives
 * each reply to the newest poll, and the local time at which the master sampled
 * it. `onPollInterval` is called once an interval, with or without replies.
 */
export function openSession({dgram, host, port, onStatus, onPollInterval}) {
  const sessionId = Math.floor(Math.random() * 2 ** 32);
  const commandQueue = createCommandQueue();
  let lastSequence = 0;
  let newestPoll = null;
  let unansweredPollCount = 0;
  let channel = null;

  function sendMessage(message) {
    channel.send(encodeMessage({...message, sessionId}));
  }

  function sendPoll() {
    lastSequence += 1;
    newestPoll = {sequence: lastSequence, sentAtMs: Date.now()};
    sendMessage({type: 'poll', sequence: lastSequence});
  }

  function handleStatus(message) {
    if (message.sequence !== newestPoll?.sequence) {
      return;
    }
    const roundTripMs = Date.now() - newestPoll.sentAtMs;
    // A reply can wait in the socket while the app is suspended.
    if (roundTripMs > POLL_INTERVAL_MS) {
      return;
    }
    // The first reply has the least delay, so later ones reuse its estimate.
    newestPoll.sampledAtMs ??= newestPoll.sentAtMs + roundTripMs / 2;
    unansweredPollCount = 0;
    onStatus(message, newestPoll.sampledAtMs);
  }

  function handleDatagram(bytes) {
    const message = decodeMessage(bytes);
    if (message?.sessionId !== sessionId) {
      return;
    }
    if (message.type === 'status') {
      handleStatus(message);
    } else if (message.type === 'ack' && commandQueue.handleAck(message)) {
      // Shows the command's effect without waiting for the next interval.
      sendPoll();
    }
  }

  function reopenSocket() {
    channel?.close();
    unansweredPollCount = 0;
    channel = openUdpChannel({
      dgram,
      host,
      port,
      onOpen: sendPoll,
      onDatagram: handleDatagram,
    });
  }

  reopenSocket();
  const pollTimer = setInterval(() => {
    unansweredPollCount += 1;
    if (unansweredPollCount > MAX_UNANSWERED_POLLS_PER_SOCKET) {
      reopenSocket();
    } else {
      sendPoll();
    }
    onPollInterval();
  }, POLL_INTERVAL_MS);

  return {
    reopenSocket,
    /** `createCommand` is called for each transmission, so that a timecode in it is current. */
    sendCommand(createCommand) {
      lastSequence += 1;
      const sequence = lastSequence;
      return commandQueue.enqueueCommand(sequence, () =>
        sendMessage({...createCommand(), sequence}),
      );
    },
    close() {
      clearInterval(pollTimer);
      commandQueue.cancelCommands();
      channel.close();
    },
  };
}
