import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAKE_NUMBER,
  MAX_TRACK_COUNT,
} from '../../constants/limits';
import {formatNumber} from '../formats';
import {formatFrameRate, FRAME_RATES} from '../frameRates';
import {isValidTimecode} from '../timecode';

/** What one WAV file or one CSV row says about a take. */
export function createRecording(fields) {
  return {
    fileName: '',
    scene: '',
    slate: '',
    take: null,
    startTc: '',
    endTc: null,
    // True when `endTc` is computed from a length in whole seconds.
    isEndApproximate: false,
    frameRate: null,
    circled: false,
    falseStart: false,
    wild: false,
    note: '',
    // Each is {index, name}, and from a CSV optionally {cast: {character, name}}.
    tracks: [],
    // Equal for the files of one take.
    familyUid: '',
    // The recorder's calendar and clock, which are independent of timecode.
    date: null,
    clockSeconds: null,
    dayNumber: null,
    // True for a row of this app's CSV: a whole take, whose file name can be a prediction.
    isExportedTake: false,
    ...fields,
  };
}

function getLabelError({scene, take}) {
  if (scene === '' && take === null) {
    return 'It has no scene or take.';
  }
  return take >= 1 && take <= MAX_TAKE_NUMBER
    ? null
    : `Its take isn’t a number from 1 to ${formatNumber(MAX_TAKE_NUMBER)}.`;
}

function getTimingError({frameRate, startTc, endTc}, projectFrameRate) {
  const projectLabel = formatFrameRate(projectFrameRate);
  if (frameRate !== null && frameRate !== projectFrameRate) {
    const label = FRAME_RATES.includes(frameRate)
      ? formatFrameRate(frameRate)
      : `${frameRate} fps`;
    return `Recorded at ${label}. This project is ${projectLabel}.`;
  }
  const invalidTimecode = [startTc, endTc].find(
    text => text && !isValidTimecode(text, projectFrameRate),
  );
  return invalidTimecode
    ? `“${invalidTimecode}” isn’t a timecode at ${projectLabel}.`
    : null;
}

function getTrackError({tracks}) {
  const track = tracks.findLast(
    ({index}) => index < 1 || index > MAX_TRACK_COUNT,
  );
  return track
    ? `It has track ${track.index}. A take holds tracks 1 to ${MAX_TRACK_COUNT}.`
    : null;
}

function getLengthError({fileName, scene, slate, note, tracks}) {
  const trackTexts = tracks.flatMap(({name, cast = {}}) => [
    name,
    ...Object.values(cast),
  ]);
  const names = [fileName, scene, slate, ...trackTexts];
  if (names.some(name => name.length > MAX_NAME_LENGTH)) {
    return `A file, scene, track or cast name is over ${MAX_NAME_LENGTH} characters.`;
  }
  return note.length > MAX_NOTE_LENGTH
    ? `Its note is over ${formatNumber(MAX_NOTE_LENGTH)} characters.`
    : null;
}

/** Returns the user-facing reason why `recording` cannot become a take, or null if it can. */
export function getRecordingError(recording, projectFrameRate) {
  return (
    getLabelError(recording) ??
    getTimingError(recording, projectFrameRate) ??
    getTrackError(recording) ??
    getLengthError(recording)
  );
}
