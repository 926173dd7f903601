import {getFrameIndexAt, getFramePhaseMs} from '../../domain/runningTimecode';

/** Returns the protocol's timecode field for `anchor` at `nowMs`. */
export function convertAnchorToField(anchor, nowMs) {
  return {
    frameRate: anchor.frameRate,
    frameIndex: getFrameIndexAt(anchor, nowMs),
    phaseMs: getFramePhaseMs(anchor, nowMs),
  };
}

/** Returns the anchor of a timecode field that was sampled at `sampledAtMs`. */
export function convertFieldToAnchor(field, sampledAtMs) {
  const {frameRate, frameIndex, phaseMs} = field;
  return {frameRate, frameIndex, timestampMs: sampledAtMs - phaseMs};
}
