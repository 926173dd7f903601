import {getOffsetFrames} from '../../domain/runningTimecode';
import {convertFieldToAnchor} from './timecodeField';

export const MAX_DEVICE_COUNT = 256;

const nameCollator = new Intl.Collator('en', {numeric: true});

function createDevice(record, kind, sampledAtMs) {
  const {id, name, timecode, ageMs, battery, jamState} = record;
  const lastSeen = sampledAtMs - ageMs;
  return {
    id,
    kind,
    name: name || id,
    anchor: convertFieldToAnchor(timecode, lastSeen),
    frameRate: timecode.frameRate,
    battery,
    lastSeen,
    jamState,
  };
}

/**
 * Returns `{master, devices}` after a status message. `devices` is sorted by
 * name, and keeps each of `knownDevices` that the message omits.
 */
export function applyStatus(knownDevices, message, sampledAtMs) {
  const master = createDevice(message.master, 'master', sampledAtMs);
  const devicesById = new Map(knownDevices.map(device => [device.id, device]));
  for (const record of message.devices) {
    if (devicesById.has(record.id) || devicesById.size < MAX_DEVICE_COUNT) {
      const device = createDevice(record, 'slave', sampledAtMs);
      devicesById.set(device.id, {
        ...device,
        offsetFrames: getOffsetFrames(device.anchor, master.anchor),
      });
    }
  }
  const devices = [...devicesById.values()].sort((first, second) =>
    nameCollator.compare(first.name, second.name),
  );
  return {master, devices};
}
