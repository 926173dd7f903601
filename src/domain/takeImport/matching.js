import {FILE_NAME_SOURCE} from '../records';
import {convertToSeconds, SECONDS_PER_DAY, splitTimecode} from '../timecode';
import {getFileNameKey, getLabelKey, groupByKeys} from './keys';

// A file counter can restart on a new card, so a name can recur later in the day.
const MAX_RELABELLED_DISTANCE_SECONDS = 5 * 60;
const TIE_BREAK_FIELDS = [
  'take',
  'fileName',
  'endTc',
  'note',
  'circled',
  'falseStart',
];

function getSeconds(timecode) {
  const fields = splitTimecode(timecode ?? '');
  return fields && convertToSeconds(fields);
}

/** The shorter way around the clock, or null unless both times exist. */
function getDistance(seconds, otherSeconds) {
  if (seconds === null || otherSeconds === null) {
    return null;
  }
  const difference = Math.abs(seconds - otherSeconds);
  return Math.min(difference, SECONDS_PER_DAY - difference);
}

/** `fileNames` holds only names that a recorder reported. */
function createCandidate(take, fileNames) {
  const startSeconds = getSeconds(take.startTc);
  return {
    take,
    labelKey: getLabelKey(take),
    nameKeys: [...new Set(fileNames.map(getFileNameKey))].filter(Boolean),
    startSeconds,
    lengthSeconds: getDistance(startSeconds, getSeconds(take.endTc)) ?? 0,
    match: null,
  };
}

/** Below one second, so that it only orders takes whose times are equally near. */
function getTieBreakCost(logged, recorded) {
  const differentFields = TIE_BREAK_FIELDS.filter(
    field => logged.take[field] !== recorded.take[field],
  );
  return differentFields.length / (TIE_BREAK_FIELDS.length + 1);
}

/** Lower is better: the nearest timecode; without one, the same false-start flag, then the longest recording. */
function getMatchCost(logged, recorded) {
  const flagCost = logged.take.falseStart === recorded.take.falseStart ? 1 : 2;
  // A logged false start prefers the shortest recording instead.
  const lengthSign = logged.take.falseStart ? 1 : -1;
  const timeCost =
    getDistance(logged.startSeconds, recorded.startSeconds) ??
    flagCost * SECONDS_PER_DAY + lengthSign * recorded.lengthSeconds;
  return timeCost + getTieBreakCost(logged, recorded);
}

const appendStartTc = (keys, {take}) =>
  take.startTc ? keys.map(key => `${key}\n${take.startTc}`) : [];

// A take that an earlier import of the same file added.
const IDENTICAL = {
  listKeys: ({labelKey, nameKeys: [nameKey = ''], take}) => [
    `${labelKey}\n${nameKey}\n${take.startTc}`,
  ],
};

const SAME_NAME_AND_START = {
  listKeys: candidate => appendStartTc(candidate.nameKeys, candidate),
};

const SAME_NAME_AND_LABEL = {
  listKeys: ({nameKeys, labelKey}) =>
    nameKeys.map(key => `${key}\n${labelKey}`),
};

const SAME_NAME_LABEL_AND_START = {
  listKeys: candidate =>
    appendStartTc(SAME_NAME_AND_LABEL.listKeys(candidate), candidate),
};

const SAME_NAME = {
  listKeys: candidate => candidate.nameKeys,
  canMatch: (logged, recorded) =>
    (getDistance(logged.startSeconds, recorded.startSeconds) ?? 0) <=
    MAX_RELABELLED_DISTANCE_SECONDS,
};

const SAME_LABEL_AND_START = {
  listKeys: candidate => appendStartTc([candidate.labelKey], candidate),
};

/** A take whose file is known, and that starts outside `recorded`, is another recording with the same label. */
function isOtherRecording(logged, recorded) {
  const areComparable = [logged, recorded].every(
    ({nameKeys, startSeconds}) => nameKeys.length > 0 && startSeconds !== null,
  );
  const offsetSeconds =
    (logged.startSeconds - recorded.startSeconds + SECONDS_PER_DAY) %
    SECONDS_PER_DAY;
  return areComparable && offsetSeconds >= Math.max(1, recorded.lengthSeconds);
}

const SAME_LABEL = {
  listKeys: candidate => [candidate.labelKey],
  canMatch: (logged, recorded) => !isOtherRecording(logged, recorded),
};

const EXACT_RULES = [IDENTICAL, SAME_NAME_LABEL_AND_START, SAME_NAME_AND_START];
const LOOSE_RULES = [
  SAME_NAME_AND_LABEL,
  SAME_NAME,
  SAME_LABEL_AND_START,
  SAME_LABEL,
];

function findBestPair(pairs, canMatch) {
  let bestPair = null;
  for (const pair of pairs) {
    if (
      pair.every(candidate => !candidate.match) &&
      canMatch(...pair) &&
      (!bestPair || getMatchCost(...pair) < getMatchCost(...bestPair))
    ) {
      bestPair = pair;
    }
  }
  return bestPair;
}

/** Each candidate of the shorter list takes its best match in the longer one. */
function matchGroups(loggedGroup, recordedGroup, canMatch) {
  const isLoggedShorter = loggedGroup.length <= recordedGroup.length;
  for (const candidate of isLoggedShorter ? loggedGroup : recordedGroup) {
    const pairs = isLoggedShorter
      ? recordedGroup.map(recorded => [candidate, recorded])
      : loggedGroup.map(logged => [logged, candidate]);
    const [logged, recorded] = findBestPair(pairs, canMatch) ?? [];
    if (logged) {
      logged.match = recorded;
      recorded.match = logged;
    }
  }
}

/** Matches the unmatched candidates that share a key of `listKeys` and that `canMatch` allows. */
function applyRule({listKeys, canMatch = () => true}, logged, recorded) {
  const [loggedGroups, recordedGroups] = [logged, recorded].map(candidates =>
    groupByKeys(
      candidates.filter(candidate => !candidate.match),
      listKeys,
    ),
  );
  for (const [key, loggedGroup] of loggedGroups) {
    matchGroups(loggedGroup, recordedGroups.get(key) ?? [], canMatch);
  }
}

/** Returns the logged take, or undefined, for each of `recordedTakes`. No logged take occurs twice. */
export function matchTakes(loggedTakes, recordedTakes) {
  const logged = loggedTakes.map(take =>
    createCandidate(
      take,
      take.fileNameSource === FILE_NAME_SOURCE.recorder ? [take.fileName] : [],
    ),
  );
  const recorded = recordedTakes.map(take =>
    createCandidate(take, take.isExportedTake ? [] : take.fileNames),
  );
  const sameDayCandidates = recorded.filter(({take}) => !take.isOtherDay);
  const otherDayCandidates = recorded.filter(({take}) => take.isOtherDay);

  // Names, labels and stopped timecodes recur on other days, whose files get only the takes that remain.
  for (const rules of [EXACT_RULES, LOOSE_RULES]) {
    for (const candidates of [sameDayCandidates, otherDayCandidates]) {
      rules.forEach(rule => applyRule(rule, logged, candidates));
    }
  }
  return recorded.map(({match}) => match?.take);
}
