import {getFileNameKey, getLabelKey, groupByKeys} from './keys';

// A group holds the first value that any of its recordings has for each of these.
const GROUP_FIELDS = ['date', 'familyUid', 'isExportedTake', 'startTc'];

function listGroupKeys(recording) {
  const {familyUid, startTc, date, fileName} = recording;
  const labelKey = getLabelKey(recording);
  return [
    familyUid && `family ${familyUid}`,
    // A key holds only its latest group, which can be of another date.
    startTc && `start ${startTc} ${date}`,
    startTc && `start ${startTc}`,
    fileName && `file ${getFileNameKey(fileName)}`,
  ]
    .filter(Boolean)
    .map(key => `${labelKey}\n${key}`);
}

/** Returns the start timecodes that several labels share, as when a recorder's timecode is stopped. */
function findSharedStarts(recordings) {
  const recordingsByStart = groupByKeys(recordings, ({startTc}) => [startTc]);
  const hasSeveralLabels = ([first, ...others]) =>
    others.some(other => getLabelKey(other) !== getLabelKey(first));
  return new Set(
    [...recordingsByStart.keys()].filter(startTc =>
      hasSeveralLabels(recordingsByStart.get(startTc)),
    ),
  );
}

function canJoinGroup(group, recording, sharedStarts) {
  const isDifferent = field =>
    Boolean(group[field] && recording[field]) &&
    group[field] !== recording[field];
  const isSameFamily =
    recording.familyUid !== '' && recording.familyUid === group.familyUid;
  return (
    !isDifferent('date') &&
    (isSameFamily || !isDifferent('startTc')) &&
    !(isDifferent('familyUid') && sharedStarts.has(recording.startTc)) &&
    !(group.isExportedTake && recording.isExportedTake)
  );
}

/** A WAV file precedes a report's row, a polyphonic file its mono files, and an original its renamed copy. */
function compareByPriority(a, b) {
  return (
    a.isExportedTake - b.isExportedTake ||
    a.isEndApproximate - b.isEndApproximate ||
    b.tracks.length - a.tracks.length ||
    a.fileName.length - b.fileName.length ||
    (a.fileName < b.fileName ? -1 : 1)
  );
}

function mergeTracks(recordings) {
  const tracksByIndex = new Map();
  for (const track of recordings.flatMap(recording => recording.tracks)) {
    const mergedTrack = tracksByIndex.get(track.index);
    tracksByIndex.set(track.index, {
      ...track,
      ...mergedTrack,
      name: mergedTrack?.name || track.name,
    });
  }
  return [...tracksByIndex.values()].sort((a, b) => a.index - b.index);
}

/** A recorder continues a long take in a new file, which starts where the previous one ends. */
function findLastEndTc(recordings) {
  const endTcByStartTc = new Map(
    recordings
      .filter(recording => !recording.isEndApproximate)
      .map(({startTc, endTc}) => [startTc, endTc]),
  );
  let {endTc} = recordings[0];
  while (endTcByStartTc.has(endTc)) {
    const startTc = endTc;
    endTc = endTcByStartTc.get(startTc);
    endTcByStartTc.delete(startTc);
  }
  return endTc;
}

function mergeGroup(group) {
  const recordings = [...group.recordings].sort(compareByPriority);
  const isAnySet = field => recordings.some(recording => recording[field]);
  return {
    ...recordings[0],
    fileNames: recordings.map(({fileName}) => fileName).filter(Boolean),
    endTc: findLastEndTc(recordings),
    circled: isAnySet('circled'),
    falseStart: isAnySet('falseStart'),
    wild: isAnySet('wild'),
    note: recordings.find(({note}) => note !== '')?.note ?? '',
    tracks: mergeTracks(recordings),
  };
}

/**
 * Returns one recorded take, a recording plus `fileNames`, for each group of recordings
 * that share their label and their family, start timecode or file name.
 */
export function mergeRecordings(recordings) {
  const sharedStarts = findSharedStarts(recordings);
  const groups = new Set();
  const groupByKey = new Map();
  for (const recording of recordings) {
    const keys = listGroupKeys(recording);
    const existingGroup = keys
      .map(key => groupByKey.get(key))
      .find(
        candidate =>
          candidate && canJoinGroup(candidate, recording, sharedStarts),
      );
    const group = existingGroup ?? {recordings: []};
    group.recordings.push(recording);
    for (const field of GROUP_FIELDS) {
      group[field] ||= recording[field];
    }
    groups.add(group);
    keys.forEach(key => groupByKey.set(key, group));
  }
  return [...groups].map(mergeGroup);
}
