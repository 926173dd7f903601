import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {formatTakeLabel, joinDetails} from '../formats';
import {FILE_NAME_SOURCE} from '../records';
import {getFileNameKey, getLabelKey} from './keys';

// A difference is `{label, loggedText, recordedText}` with the `changes` to the take's
// fields and the `trackChanges` that accepting it makes. Without `loggedText` it fills
// in a blank. With it, it is a conflict, and `prefersLogged` keeps the logged value by default.

const FLAG_LABELS = {
  circled: 'Circled',
  falseStart: 'False start',
  wild: 'Wild track',
};

export const isConflict = difference => Boolean(difference.loggedText);

export const formatTimecodeRange = ({startTc, endTc}) =>
  [startTc, endTc].filter(Boolean).join(' – ');

const formatCast = ({character, name}) =>
  joinDetails(character.trim(), name.trim());

/** `1 Boom, 2 Lav 1 · Mara`. */
export function formatTracks(tracks) {
  const formatTrack = ({index, name, cast}) =>
    `${index}\u00a0${joinDetails(name, cast && formatCast(cast))}`.trim();
  return tracks.map(formatTrack).join(', ');
}

/** A file name in this app's CSV can be a prediction, so it is never matched on. */
export const getFileNameSource = recorded =>
  recorded.isExportedTake ? FILE_NAME_SOURCE.typed : FILE_NAME_SOURCE.recorder;

function compareLabels(logged, recorded) {
  const {scene, slate, take} = recorded;
  return (
    getLabelKey(logged) !== getLabelKey(recorded) && {
      label: 'Take',
      loggedText: formatTakeLabel(logged),
      recordedText: formatTakeLabel(recorded),
      prefersLogged: true,
      changes: {scene, slate, take, isTakeNumberTyped: true},
    }
  );
}

function compareTimecodes(logged, recorded) {
  const startTc = recorded.startTc || logged.startTc;
  const keepsLoggedEnd =
    recorded.isEndApproximate && startTc === logged.startTc;
  const endTc = keepsLoggedEnd
    ? logged.endTc || recorded.endTc
    : recorded.endTc || logged.endTc;
  const changes = {startTc, endTc};
  const changedFields = Object.keys(changes).filter(
    field => changes[field] && changes[field] !== logged[field],
  );
  const replacesValue = changedFields.some(field => logged[field]);
  return (
    changedFields.length > 0 && {
      label: 'Timecode',
      isMonospaced: true,
      loggedText: replacesValue ? formatTimecodeRange(logged) : '',
      recordedText: formatTimecodeRange(changes),
      changes,
    }
  );
}

export function hasRecordedFileName(logged, recorded) {
  return recorded.fileNames
    .map(getFileNameKey)
    .includes(getFileNameKey(logged.fileName));
}

function compareFileNames(logged, recorded) {
  // Another mono file of the same take, or a report's name for the whole set.
  const isSiblingFile =
    logged.fileNameSource === FILE_NAME_SOURCE.recorder &&
    logged.fileName !== '' &&
    logged.startTc !== '' &&
    logged.startTc === recorded.startTc;
  return (
    recorded.fileName !== '' &&
    !isSiblingFile &&
    !hasRecordedFileName(logged, recorded) && {
      label: 'File',
      isMonospaced: true,
      loggedText: logged.fileName.trim(),
      recordedText: recorded.fileName,
      changes: {
        fileName: recorded.fileName,
        fileNameSource: getFileNameSource(recorded),
      },
    }
  );
}

function compareFlags(logged, recorded) {
  const fields = Object.keys(FLAG_LABELS).filter(
    field => recorded[field] && !logged[field],
  );
  return (
    fields.length > 0 && {
      label: 'Marked',
      recordedText: fields.map(field => FLAG_LABELS[field]).join(', '),
      changes: Object.fromEntries(fields.map(field => [field, true])),
    }
  );
}

function containsWords(text, words) {
  const normalizeWords = value =>
    ` ${value} `.toLowerCase().replace(/[\s.,;]+/g, ' ');
  return normalizeWords(text).includes(normalizeWords(words));
}

function compareNotes(logged, recorded) {
  if (containsWords(logged.note, recorded.note)) {
    return false;
  }
  const loggedNote = logged.note.trim();
  const difference = {label: 'Note', recordedText: recorded.note};
  const note = [loggedNote, recorded.note].filter(Boolean).join(' / ');
  return note.length <= MAX_NOTE_LENGTH
    ? {...difference, changes: {note}}
    : {
        ...difference,
        loggedText: loggedNote,
        prefersLogged: true,
        changes: {note: recorded.note},
      };
}

// A recorder's `MixL` is the mixer's `Mix L`.
function isSameName(name, otherName) {
  const normalizeName = value => value.toLowerCase().replace(/[\s\-_.]/g, '');
  return normalizeName(name) === normalizeName(otherName);
}

function compareTracks(logged, recorded, castById) {
  const conflicts = [];
  const filledTracks = [];
  for (const {index, name, cast} of recorded.tracks) {
    const track = logged.tracks.find(candidate => candidate.index === index);
    const castMember = castById[track?.castMemberId];
    const parts = [
      {
        label: `Track ${index}`,
        loggedText: track?.name.trim(),
        recordedText: name,
        values: {name},
      },
      {
        label: `Cast ${index}`,
        loggedText: castMember && formatCast(castMember),
        recordedText: cast && formatCast(cast),
        values: {cast},
      },
    ].filter(part => part.recordedText);

    const blanks = parts.filter(part => !part.loggedText);
    if (blanks.length > 0 || !track?.armed) {
      filledTracks.push(
        Object.assign(
          {index, name: track?.name, armed: true},
          ...blanks.map(part => part.values),
        ),
      );
    }
    for (const {values, ...part} of parts) {
      if (part.loggedText && !isSameName(part.loggedText, part.recordedText)) {
        const trackChanges = [{index, ...values}];
        conflicts.push({...part, prefersLogged: true, trackChanges});
      }
    }
  }
  const fill = filledTracks.length > 0 && {
    label: 'Tracks',
    recordedText: formatTracks(filledTracks),
    trackChanges: filledTracks,
  };
  return [fill, ...conflicts];
}

/** Returns what `recorded` would add to or change in `logged`. Nothing is cleared, unset or disarmed. */
export function listDifferences(logged, recorded, castById) {
  return [
    compareLabels(logged, recorded),
    compareTimecodes(logged, recorded),
    compareFileNames(logged, recorded),
    compareFlags(logged, recorded),
    compareNotes(logged, recorded),
    ...compareTracks(logged, recorded, castById),
  ].filter(Boolean);
}
