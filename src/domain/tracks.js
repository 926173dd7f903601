import {MAX_TRACK_COUNT} from '../constants/limits';
import {createTrack} from './records';

export const DEFAULT_TRACKS = ['Mix', 'Boom', 'Lav 1', 'Lav 2'].map(
  (name, position) => createTrack({index: position + 1, name}),
);

const TRACK_INDEXES = Array.from(
  {length: MAX_TRACK_COUNT},
  (_, position) => position + 1,
);
const TRACK_FIELDS = ['index', 'name', 'castMemberId', 'armed'];
const MAX_SUGGESTION_COUNT = 12;

const findTrack = (tracks, index) =>
  tracks.find(track => track.index === index);

/** Returns `{index, track, otherTrack}` for each index at which the lists differ. A missing track is undefined. */
export function listTrackDifferences(tracks, otherTracks) {
  return TRACK_INDEXES.map(index => ({
    index,
    track: findTrack(tracks, index),
    otherTrack: findTrack(otherTracks, index),
  })).filter(({track, otherTrack}) =>
    TRACK_FIELDS.some(field => track?.[field] !== otherTrack?.[field]),
  );
}

/** Adds an armed track at the lowest unused index. */
export function addTrack(tracks) {
  const index = TRACK_INDEXES.find(candidate => !findTrack(tracks, candidate));
  if (index === undefined) {
    throw new RangeError(
      `tracks.length must be below ${MAX_TRACK_COUNT}, received ${tracks.length}`,
    );
  }
  return [...tracks, createTrack({index})].sort((a, b) => a.index - b.index);
}

export function updateTrack(tracks, index, changes) {
  return tracks.map(track =>
    track.index === index ? {...track, ...changes} : track,
  );
}

/** The other tracks keep their indexes, which are the recorder's track numbers. */
export function removeTrack(tracks, index) {
  return tracks.filter(track => track.index !== index);
}

/** Returns the `knownNames` that contain `query` and that no track in `tracks` has. */
export function suggestTrackNames(knownNames, tracks, query) {
  const lowerCaseQuery = query.trim().toLowerCase();
  return knownNames
    .filter(
      name =>
        name.toLowerCase().includes(lowerCaseQuery) &&
        tracks.every(track => track.name !== name),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
