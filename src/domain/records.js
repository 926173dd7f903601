import uuid from 'react-native-uuid';

// Constructors of the stored records. Timestamps are ISO 8601 strings in UTC.

export function createId() {
  return uuid.v4();
}

export function createTimestamp() {
  return new Date().toISOString();
}

/** Returns a new path, relative to the documents directory. */
export function createFilePath(projectId, kind, extension) {
  return `projects/${projectId}/${kind}/${createId()}.${extension}`;
}

/** `fields` must include `name`, `frameRate` and `sampleRate`. */
export function createProjectRecord(fields) {
  return {
    id: createId(),
    production: '',
    createdAt: createTimestamp(),
    boomOperator: '',
    director: '',
    recorder: '',
    bitDepth: null,
    tone: '',
    mailRecipient: '',
    ...fields,
  };
}

/** `fields` must include `projectId`, `date` and `dayNumber`. */
export function createDayRecord(fields) {
  return {
    id: createId(),
    isCurrent: false,
    roll: '',
    location: '',
    note: '',
    ...fields,
  };
}

/** `fields` must include `projectId`. A removed member remains for logged takes. */
export function createCastMemberRecord(fields) {
  return {id: createId(), name: '', character: '', isRemoved: false, ...fields};
}

export function createAbbreviationRecord({projectId, shortcut, expansion}) {
  return {id: createId(), projectId, shortcut, expansion};
}

/** A track of a take. Also copies the track fields out of a template record. */
export function createTrack({
  index,
  name = '',
  castMemberId = null,
  armed = true,
}) {
  return {index, name, castMemberId, armed};
}

export function createTrackTemplateRecord(projectId, track) {
  return {id: track.id ?? createId(), projectId, ...createTrack(track)};
}

export const FILE_NAME_SOURCE = {
  predicted: 'predicted',
  typed: 'typed',
  recorder: 'recorder',
};

/** `fields` must include `dayId`. */
export function createTakeRecord(fields) {
  const createdAt = createTimestamp();
  return {
    id: createId(),
    scene: '',
    slate: '',
    take: 1,
    startTc: '',
    endTc: null,
    fileName: '',
    circled: false,
    falseStart: false,
    wild: false,
    note: '',
    createdAt,
    updatedAt: createdAt,
    // Ordered by index, which can have gaps.
    tracks: [],
    // Each is {id, takeId, filePath, durationMs, kind}.
    memos: [],
    fileNameSource: FILE_NAME_SOURCE.predicted,
    // A typed take number is never renumbered.
    isTakeNumberTyped: false,
    // A typed start timecode is never overwritten by a recording.
    isStartTcTyped: false,
    areTracksEdited: false,
    ...fields,
  };
}
