import {createTrack, FILE_NAME_SOURCE} from './records';
import {getTimecodeAt} from './runningTimecode';
import {getDurationSeconds, formatTimecode} from './timecode';

// A recording is `{sessionId, number, frameRate, startFrameIndex, endFrameIndex,
// armedTracks, fileName}`, as the bridge reports it.

export function getRecordingId({sessionId, number}) {
  return `${sessionId}-${number}`;
}

/** Returns a timecode of `recording` as text that is valid at the project's `frameRate`. */
function convertTimecode(recording, frameIndex, frameRate) {
  const anchor = {frameIndex, frameRate: recording.frameRate, timestampMs: 0};
  return getTimecodeAt(anchor, 0, frameRate);
}

export function getEndTimecode(recording, frameRate) {
  return convertTimecode(recording, recording.endFrameIndex, frameRate);
}

/** Returns the whole seconds from the start of `recording` to `frameIndex`. */
export function getElapsedSeconds({startFrameIndex, frameRate}, frameIndex) {
  const startTc = formatTimecode(startFrameIndex, frameRate);
  const endTc = formatTimecode(frameIndex, frameRate);
  return Math.floor(getDurationSeconds(startTc, endTc, frameRate));
}

/** An armed track that `tracks` lacks is added without a name. */
function applyArmedTracks(tracks, armedTracks) {
  const addedTracks = armedTracks
    .filter(index => tracks.every(track => track.index !== index))
    .map(index => ({index}));
  return [...tracks, ...addedTracks]
    .map(track =>
      createTrack({...track, armed: armedTracks.includes(track.index)}),
    )
    .sort((a, b) => a.index - b.index);
}

/** Returns the fields that the start of `recording` sets on a take with `tracks`. */
export function getRecordingTakeFields(recording, tracks, frameRate) {
  return {
    recordingId: getRecordingId(recording),
    fileName: recording.fileName,
    fileNameSource: FILE_NAME_SOURCE.recorder,
    startTc: convertTimecode(recording, recording.startFrameIndex, frameRate),
    endTc: null,
    tracks: applyArmedTracks(tracks, recording.armedTracks),
  };
}
