import {
  createAbbreviationRecord,
  createCastMemberRecord,
  createDayRecord,
  createProjectRecord,
  createTakeRecord,
  createTrack,
  createTrackTemplateRecord,
} from '../src/domain/records';
import {DEFAULT_SETTINGS} from '../src/stores/slices/settings';

export const PROJECT_ID = 'project-1';
export const DAY_ID = 'day-1';

export function buildProject(fields) {
  return createProjectRecord({
    id: PROJECT_ID,
    name: 'Night Run',
    production: 'Harbour Light Films',
    frameRate: '25',
    sampleRate: 48000,
    ...fields,
  });
}

export function buildDay(fields) {
  return createDayRecord({
    id: DAY_ID,
    projectId: PROJECT_ID,
    date: '2027-01-09',
    dayNumber: 1,
    isCurrent: true,
    ...fields,
  });
}

export function buildCastMember(fields) {
  return createCastMemberRecord({
    projectId: PROJECT_ID,
    name: 'Ines Okafor',
    character: 'Mara',
    ...fields,
  });
}

export function buildAbbreviation(fields) {
  return createAbbreviationRecord({
    projectId: PROJECT_ID,
    shortcut: 'pb',
    expansion: 'plane overhead, bad',
    ...fields,
  });
}

/** Each argument is a track name or an object of track fields. Indexes count from 1. */
export function buildTracks(...tracks) {
  return tracks.map((track, position) =>
    createTrack({
      index: position + 1,
      ...(typeof track === 'string' ? {name: track} : track),
    }),
  );
}

export function buildTake(fields) {
  return createTakeRecord({
    dayId: DAY_ID,
    scene: '12',
    slate: 'A',
    tracks: buildTracks('Boom', 'Lav 1'),
    ...fields,
  });
}

const indexBy = (records, key) =>
  Object.fromEntries(records.map(record => [record[key], record]));

function groupByParent(parents, records, parentKey) {
  const groups = Object.fromEntries(parents.map(parent => [parent.id, []]));
  records.forEach(record => groups[record[parentKey]].push(record));
  return groups;
}

/** Builds the persisted slices from lists of records. By default: one open project with one day. */
export function buildState({
  projects = [buildProject()],
  days = projects.length > 0 ? [buildDay()] : [],
  takes = [],
  cast = [],
  trackTemplate = buildTracks('Boom', 'Lav 1'),
  abbreviations = [],
  documents = [],
  reports = [],
  settings = {},
} = {}) {
  return {
    projects: indexBy(projects, 'id'),
    days: indexBy(days, 'id'),
    takes: groupByParent(days, takes, 'dayId'),
    cast: groupByParent(projects, cast, 'projectId'),
    trackTemplates: Object.fromEntries(
      projects.map(({id}) => [
        id,
        trackTemplate.map(track => createTrackTemplateRecord(id, track)),
      ]),
    ),
    abbreviations: groupByParent(projects, abbreviations, 'projectId'),
    documents: indexBy(documents, 'id'),
    reports: indexBy(reports, 'dayId'),
    settings: {
      ...DEFAULT_SETTINGS,
      activeProjectId: projects[0]?.id ?? null,
      ...settings,
    },
  };
}

/** Takes 1 to `takeCount` of one slate. */
export function buildTakes(takeCount) {
  return Array.from({length: takeCount}, (_, index) =>
    buildTake({take: index + 1}),
  );
}
