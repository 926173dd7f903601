import {screen} from '@testing-library/react-native';
import {
  buildAbbreviation,
  buildProject,
  buildState,
  buildTake,
  buildTracks,
} from '../../../test/builders';
import {fillField, pressButton, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {selectAbbreviations} from '../../stores/slices/abbreviations/selectors';
import {selectActiveProject} from '../../stores/slices/projects/selectors';
import {selectTrackTemplate} from '../../stores/slices/trackTemplates/selectors';

const renderProjects = records =>
  renderApp({
    state: buildState({...records, settings: {activeProjectId: null}}),
  });

/** Creates a project with the given radio buttons selected. Resolves the project and the state. */
async function createProject(store, ...choices) {
  await pressButton('New project');
  await fillField('Project name', ' Late Edition ');
  for (const choice of choices) {
    await pressControl('radio', choice);
  }
  await pressButton('Create project');
  return {
    project: selectActiveProject(store.getState()),
    state: store.getState(),
  };
}

it('shows the empty state on a fresh install', async () => {
  await renderApp();
  expect(screen.getByText('Create your first project.')).toBeOnTheScreen();
});

it('lists the newest project first', async () => {
  await renderProjects({
    projects: [
      buildProject({createdAt: '2026-01-01T00:00:00Z'}),
      buildProject({
        id: 'newer',
        name: 'Salt Road',
        createdAt: '2026-06-01T00:00:00Z',
      }),
    ],
  });
  expect(
    screen.getAllByRole('button', {name: /^Open /})[0],
  ).toHaveAccessibleName('Open Salt Road');
});

it('stores the fields of a new project', async () => {
  const {store} = await renderApp();
  const {project} = await createProject(store, '29.97 DF', '96 kHz');
  expect(project).toMatchObject({
    name: 'Late Edition',
    frameRate: '29.97DF',
    sampleRate: 96000,
  });
});

it('starts a new project with four tracks', async () => {
  const {store} = await renderApp();
  const {project, state} = await createProject(store);
  expect(
    selectTrackTemplate(state, project.id).map(track => track.name),
  ).toEqual(['Mix', 'Boom', 'Lav 1', 'Lav 2']);
});

it("copies an earlier project's tracks without their cast", async () => {
  const {store} = await renderProjects({
    trackTemplate: buildTracks({
      name: 'Plant',
      castMemberId: 'mara',
      armed: false,
    }),
  });
  const {project, state} = await createProject(store, 'Night Run');
  expect(selectTrackTemplate(state, project.id)).toMatchObject([
    {name: 'Plant', castMemberId: null, armed: false},
  ]);
});

it("copies an earlier project's abbreviations", async () => {
  const {store} = await renderProjects({abbreviations: [buildAbbreviation()]});
  const {project, state} = await createProject(store, 'Night Run');
  expect(selectAbbreviations(state, project.id)).toMatchObject([
    {projectId: project.id, shortcut: 'pb'},
  ]);
});

it('rejects a project without a name', async () => {
  await renderApp();
  await pressButton('New project');
  await pressButton('Create project');
  expect(screen.getByText('Give the project a name.')).toBeOnTheScreen();
});

it('keeps typed text when the user declines to discard it', async () => {
  await renderApp();
  await pressButton('New project');
  await fillField('Project name', 'Late');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Late')).toBeOnTheScreen();
});

it('renames a project', async () => {
  await renderProjects();
  await pressButton('Options for Night Run');
  await pressButton('Rename');
  await fillField('Project name', 'Day Run');
  await pressButton('Save');
  expect(screen.getByRole('button', {name: 'Open Day Run'})).toBeOnTheScreen();
});

it('states what a deletion removes', async () => {
  await renderProjects({takes: [buildTake(), buildTake({take: 2})]});
  await pressButton('Options for Night Run');
  await pressButton('Delete project');
  expect(screen.getByText(/its 1 day and 2 takes/)).toBeOnTheScreen();
});

it("deletes a project's records after confirmation", async () => {
  const {store} = await renderProjects({takes: [buildTake()]});
  await pressButton('Options for Night Run');
  await pressButton('Delete project');
  await pressButton('Delete');
  expect(store.getState()).toEqual(
    expect.objectContaining(buildState({projects: []})),
  );
});

it('starts in the project that was opened last', async () => {
  const {restartApp} = await renderProjects();
  await pressButton('Open Night Run');
  await restartApp();
  expect(screen.getByRole('button', {name: 'New take'})).toBeOnTheScreen();
});
