import {
  buildAbbreviation,
  buildCastMember,
  buildDay,
  buildProject,
  buildTake,
  buildTracks,
} from '../../../test/builders';
import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {buildDocument, buildMemo} from '../../../test/fileRecordBuilders';
import {createFixtureServices} from '../../../test/fixtures/storedData';
import storedData from '../../../test/fixtures/storedDataV1.json';
import {createStorageServices} from '../../../test/openStore';
import {
  createSeededServices,
  getRecordFilePaths,
  getStateAfterRestart,
  listProjectFiles,
} from '../../../test/storageScenario';
import * as limits from '../../constants/limits';
import {createId} from '../../domain/records';

describe('the version 1 fixture', () => {
  const PROJECT_ID = 'project-night-run';
  let services;
  let state;

  /** Returns `[id, row]` for each row of one kind. */
  const getRows = kind =>
    Object.entries(storedData.rows)
      .filter(([key]) => key.startsWith(`v1/${kind}/`))
      .map(([key, row]) => [key.split('/').at(-1), row]);

  beforeEach(async () => {
    services = await createFixtureServices();
    state = await getStateAfterRestart(services);
  });

  it.each(getRows('project'))('opens %s with its lists', (id, row) => {
    expect(state.projects[id]).toMatchObject(row.project);
    expect(state.trackTemplates[id]).toMatchObject(row.trackTemplate);
    expect(state.cast[id]).toMatchObject(storedData.rows[`v1/cast/${id}`]);
    expect(state.abbreviations[id]).toMatchObject(
      storedData.rows[`v1/abbreviations/${id}`],
    );
  });

  it.each(getRows('day'))('opens %s with its takes in order', (id, row) => {
    expect(state.days[id]).toMatchObject(row.day);
    expect(state.takes[id]).toMatchObject(
      row.takeIds.map(takeId => storedData.rows[`v1/take/${id}/${takeId}`]),
    );
  });

  it.each(getRows('document'))('opens %s', (id, row) => {
    expect(state.documents[id]).toMatchObject(row);
  });

  it.each(getRows('report'))('opens the report of %s', (dayId, row) => {
    expect(state.reports[dayId]).toMatchObject(row);
  });

  it('opens the settings with their tokens', () => {
    expect(state.settings).toMatchObject({
      ...storedData.rows['v1/settings'],
      ...storedData.secureItems,
    });
  });

  // A failure here means that a record has a new field and no migration that adds it.
  it.each([
    ['project', buildProject(), () => state.projects[PROJECT_ID]],
    ['day', buildDay(), () => state.days['day-1']],
    ['take', buildTake(), () => state.takes['day-1'][0]],
    ['track', buildTracks('Boom')[0], () => state.takes['day-1'][0].tracks[0]],
    ['document', buildDocument(), () => state.documents['document-script']],
    ['cast member', buildCastMember(), () => state.cast[PROJECT_ID][0]],
    [
      'abbreviation',
      buildAbbreviation(),
      () => state.abbreviations[PROJECT_ID][0],
    ],
  ])('opens with every field of a new %s', (_, newRecord, getOpenedRecord) => {
    expect(Object.keys(getOpenedRecord()).sort()).toEqual(
      Object.keys(newRecord).sort(),
    );
  });

  it('keeps every file', async () => {
    expect(await listProjectFiles(services)).toEqual(storedData.filePaths);
  });

  it('opens every file after the documents directory has moved', async () => {
    const documentDirectory = '/containers/updated/Documents';
    const files = new Map(
      [...services.fileSystem.files].map(([path, bytes]) => [
        path.replace('/documents', documentDirectory),
        bytes,
      ]),
    );
    const movedServices = createStorageServices({
      ...services,
      fileSystem: createFakeFileSystem({documentDirectory, files}),
    });

    const filePaths = getRecordFilePaths(
      await getStateAfterRestart(movedServices),
    );
    const contents = await Promise.all(
      filePaths.map(filePath =>
        movedServices.fileStorage.readFileHeader(filePath, 1024),
      ),
    );

    expect(contents.map(String)).toEqual(storedData.filePaths);
  });
});

it('keeps every row under 1 MB at the limits of the app', async () => {
  // JSON needs 6 bytes for a control character, more than for any other.
  const createText = length => '\u0001'.repeat(length);
  const createList = (length, createElement) =>
    Array.from({length}, createElement);
  const name = createText(limits.MAX_NAME_LENGTH);
  const note = createText(limits.MAX_NOTE_LENGTH);
  const projects = createList(limits.MAX_PROJECT_COUNT, () =>
    buildProject({
      id: createId(),
      name,
      production: name,
      boomOperator: name,
      director: name,
      recorder: name,
      tone: name,
      mailRecipient: name,
    }),
  );
  const projectId = projects[0].id;
  const days = createList(limits.MAX_DAY_NUMBER, () =>
    buildDay({id: createId(), projectId}),
  );
  const dayId = Object.assign(days[0], {roll: name, location: name, note}).id;
  const tracks = buildTracks(
    ...createList(limits.MAX_TRACK_COUNT, () => ({
      name,
      castMemberId: createId(),
    })),
  );
  const takes = createList(limits.MAX_TAKES_PER_DAY, () => buildTake({dayId}));
  Object.assign(takes[0], {
    scene: name,
    slate: name,
    fileName: name,
    note,
    tracks,
    memos: createList(limits.MAX_MEMOS_PER_TAKE, () =>
      buildMemo(takes[0].id, projectId),
    ),
  });

  const {keyValueStorage} = await createSeededServices({
    projects,
    days,
    takes,
    trackTemplate: tracks,
    cast: createList(limits.MAX_CAST_PER_PROJECT, () =>
      buildCastMember({projectId, name, character: name}),
    ),
    abbreviations: createList(limits.MAX_ABBREVIATIONS_PER_PROJECT, () =>
      buildAbbreviation({
        projectId,
        shortcut: createText(limits.MAX_SHORTCUT_LENGTH),
        expansion: createText(limits.MAX_EXPANSION_LENGTH),
      }),
    ),
    documents: createList(limits.MAX_DOCUMENTS_PER_PROJECT, () =>
      buildDocument({projectId}),
    ),
  });

  const byteCounts = [...keyValueStorage.rows.values()].map(json =>
    Buffer.byteLength(json),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});
