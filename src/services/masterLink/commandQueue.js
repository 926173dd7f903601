const ACK_TIMEOUT_MS = 2000;
const RETRANSMIT_INTERVAL_MS = 400;

/**
 * Sends one command at a time, so that the network cannot reorder two of them,
 * and retransmits it until it is acknowledged or times out.
 */
export function createCommandQueue() {
  let commands = [];
  let timer;

  function transmitFirstCommand() {
    clearTimeout(timer);
    // Compares timestamps, because Android pauses timers in the background.
    while (commands.length > 0 && commands[0].expiryMs <= Date.now()) {
      commands.shift().resolve('unacknowledged');
    }
    if (commands.length > 0) {
      timer = setTimeout(transmitFirstCommand, RETRANSMIT_INTERVAL_MS);
      commands[0].transmit();
    }
  }

  return {
    /** Resolves the acknowledgement's result, or 'unacknowledged'. */
    enqueueCommand: (sequence, transmit) =>
      new Promise(resolve => {
        const expiryMs = Date.now() + ACK_TIMEOUT_MS;
        commands.push({sequence, transmit, expiryMs, resolve});
        if (commands.length === 1) {
          transmitFirstCommand();
        }
      }),
    /** Returns false for a repeated or late acknowledgement. */
    handleAck({sequence, result}) {
      if (commands[0]?.sequence !== sequence) {
        return false;
      }
      commands.shift().resolve(result);
      transmitFirstCommand();
      return true;
    },
    cancelCommands() {
      clearTimeout(timer);
      commands.forEach(command => command.resolve('unacknowledged'));
      commands = [];
    },
  };
}
