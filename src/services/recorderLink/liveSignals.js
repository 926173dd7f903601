import {TIMECODE_MODE} from '../../constants/recorder';
import {updateMeters} from '../../domain/levelMeters';
import {createEmitter} from '../emitter';

// The bridge sends its timecode twice a second.
const TIMECODE_MAX_AGE_MS = 2000;

/** The meters and the timecode, which change too often for the store. */
export function createLiveSignals() {
  const meterEmitter = createEmitter();
  const timecodeEmitter = createEmitter();
  let meters = [];
  let timecode = null;

  return {
    onMeters: meterEmitter.subscribe,
    onTimecode: timecodeEmitter.subscribe,
    /** One meter for each track, or an empty array. */
    getMeters: () => meters,
    /** The anchor of the recorder's display with its TIMECODE_MODE as `mode`, or null. */
    getTimecode: () => timecode,

    /** The anchor of the running generator, or null when it is unknown or stale. */
    getTimecodeAnchor() {
      if (timecode?.mode !== TIMECODE_MODE.running) {
        return null;
      }
      const {mode, ...anchor} = timecode;
      const ageMs = Math.abs(Date.now() - anchor.timestampMs);
      return ageMs <= TIMECODE_MAX_AGE_MS ? anchor : null;
    },

    setLevels(levelsDb) {
      meters = updateMeters(meters, levelsDb, Date.now());
      meterEmitter.emit(meters);
    },

    setTimecode(fields) {
      timecode = fields && {...fields, timestampMs: Date.now()};
      timecodeEmitter.emit(timecode);
    },
  };
}
