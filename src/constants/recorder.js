export const TRANSPORT = {
  stopped: 'stopped',
  recording: 'recording',
  playing: 'playing',
};

export const TIMECODE_MODE = {
  running: 'running',
  // A record-run generator between takes.
  held: 'held',
  playback: 'playback',
};

export const LED_BRIGHTNESS_LEVELS = [1, 2, 3, 4, 5];
export const LCD_BACKLIGHT_LEVELS = ['off', 'low', 'high'];

export const CONNECTION = {
  disconnected: 'disconnected',
  connecting: 'connecting',
  connected: 'connected',
  // The first COMMAND_QUEUE_TIMEOUT_MS after a link loss.
  reconnecting: 'reconnecting',
  // The link keeps retrying, but queues no command.
  lost: 'lost',
};

export const BLUETOOTH = {
  unknown: 'unknown',
  on: 'on',
  off: 'off',
  denied: 'denied',
  unsupported: 'unsupported',
};

export const LINK_FAILURE = {
  connectionFailed: 'connectionFailed',
  unsupportedVersion: 'unsupportedVersion',
  scanFailed: 'scanFailed',
  locationOff: 'locationOff',
};

export const COMMAND_RESULT = {
  sent: 'sent',
  dropped: 'dropped',
  lockedWhileRecording: 'lockedWhileRecording',
};

export const COMMAND_QUEUE_TIMEOUT_MS = 5000;
