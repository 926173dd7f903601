import {createTimeOfDayAnchor} from '../../src/domain/runningTimecode';
import {
  decodeMessage,
  encodeMessage,
} from '../../src/services/masterLink/codec';
import {
  convertAnchorToField,
  convertFieldToAnchor,
} from '../../src/services/masterLink/timecodeField';

export const JAM_DURATION_MS = 2000;

const DEVICES_PER_DATAGRAM = 16;
const DEFAULT_DEVICES = [
  {id: 'TC-0412', name: 'A camera', battery: 82},
  {id: 'TC-0418', name: 'B camera', battery: 64},
  {id: 'TC-0533', name: 'Slate', battery: 47},
];

function getJamState({jamStartedAtMs}, nowMs) {
  if (jamStartedAtMs === null) {
    return 'off';
  }
  return nowMs - jamStartedAtMs < JAM_DURATION_MS ? 'jamming' : 'locked';
}

/** A master unit that implements docs/master-protocol.md. It starts on time of day. */
export function createSimulatedMasterUnit({
  frameRate = '25',
  devices: initialDevices = DEFAULT_DEVICES,
} = {}) {
  const devices = new Map();
  let lastAck = null;
  let anchor = null;

  // Created on first use, because a test installs its fake clock after its services.
  function getAnchor() {
    anchor ??= createTimeOfDayAnchor(frameRate, Date.now());
    return anchor;
  }

  function createDeviceAnchor(device, nowMs) {
    const reference =
      device.frameRate === frameRate
        ? getAnchor()
        : createTimeOfDayAnchor(device.frameRate, nowMs);
    const frameIndex = reference.frameIndex + device.offsetFrames;
    return {...reference, frameIndex};
  }

  /** Updates what the master knows of `device`, unless it is silent. */
  function receiveDeviceReport(device, nowMs) {
    if (device.isSilent && device.report) {
      return;
    }
    const jamState = getJamState(device, nowMs);
    device.anchor ??= createDeviceAnchor(device, nowMs);
    if (jamState === 'locked') {
      device.anchor = getAnchor();
    }
    device.report = {
      id: device.id,
      name: device.name,
      timecode: convertAnchorToField(device.anchor, nowMs),
      battery: device.battery,
      jamState,
    };
    device.reportedAtMs = nowMs;
  }

  function createStatusMessages(nowMs) {
    const master = {
      id: 'TC-0001',
      name: 'Cart master',
      timecode: convertAnchorToField(getAnchor(), nowMs),
      ageMs: 0,
      battery: unit.battery,
      jamState: 'off',
    };
    devices.forEach(device => receiveDeviceReport(device, nowMs));
    const records = [...devices.values()].map(({report, reportedAtMs}) => ({
      ...report,
      ageMs: nowMs - reportedAtMs,
    }));
    const messages = [];
    do {
      const batch = records.splice(0, DEVICES_PER_DATAGRAM);
      messages.push({type: 'status', master, devices: batch});
    } while (records.length > 0);
    return messages;
  }

  function setTimecode({timecode}, nowMs) {
    if (timecode.frameRate !== frameRate) {
      return 'refused';
    }
    anchor = convertFieldToAnchor(timecode, nowMs);
    for (const device of devices.values()) {
      if (device.jamStartedAtMs !== null) {
        device.jamStartedAtMs = nowMs;
      }
    }
    return 'accepted';
  }

  function setJam({deviceId, isEnabled}, nowMs) {
    if (deviceId !== null && !devices.has(deviceId)) {
      return 'refused';
    }
    for (const device of devices.values()) {
      if (deviceId === null || deviceId === device.id) {
        device.jamStartedAtMs = isEnabled
          ? (device.jamStartedAtMs ?? nowMs)
          : null;
      }
    }
    return 'accepted';
  }

  function handleCommand({sessionId, sequence, ...command}, nowMs) {
    const lastSequence =
      lastAck?.sessionId === sessionId ? lastAck.sequence : 0;
    if (unit.isIgnoringCommands || sequence < lastSequence) {
      return [];
    }
    if (sequence > lastSequence) {
      const executeCommand = command.type === 'jam' ? setJam : setTimecode;
      const result = executeCommand(command, nowMs);
      unit.executedCommands.push(command);
      lastAck = {type: 'ack', sessionId, sequence, result};
    }
    return [lastAck];
  }

  function createReplies(request, nowMs) {
    switch (request?.type) {
      case 'poll':
        return createStatusMessages(nowMs);
      case 'setTimecode':
      case 'jam':
        return handleCommand(request, nowMs);
      default:
        return [];
    }
  }

  const unit = {
    battery: null,
    isSilent: false,
    isIgnoringCommands: false,
    executedCommands: [],
    getAnchor,
    /** `id` and `name` are required. A `jamStartedAtMs` of 0 makes a locked device. */
    addDevice(fields) {
      devices.set(fields.id, {
        frameRate,
        battery: 100,
        offsetFrames: 0,
        jamStartedAtMs: null,
        isSilent: false,
        ...fields,
      });
    },
    setDeviceSilent(deviceId, isSilent) {
      devices.get(deviceId).isSilent = isSilent;
    },
    /** Returns the datagrams that the unit sends in reply. */
    handleDatagram(bytes) {
      const request = unit.isSilent ? null : decodeMessage(bytes);
      return createReplies(request, Date.now()).map(reply =>
        encodeMessage({
          ...reply,
          sessionId: request.sessionId,
          sequence: request.sequence,
        }),
      );
    },
  };
  initialDevices.forEach(unit.addDevice);
  return unit;
}
