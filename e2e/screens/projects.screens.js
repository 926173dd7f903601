import {test} from '../support/test';

test('first project', async ({app}) => {
  await app.openApp({seed: 'none'});
  await app.captureScreen('projects-empty');
  await app.pressButton('New project');
  await app.pressButton('Create project');
  await app.captureScreen('projects-create-error');
  await app.fillField('Project name', 'Night Run');
  await app.pressButton('Create project');
  await app.captureScreen('report-no-day');
  await app.pressButton('Add Day 1');
  await app.captureScreen('days-add');
  await app.pressButton('Add day');
  await app.captureScreen('report-no-takes');
  await app.pressButton('New take');
  await app.captureScreen('editor-first-take');
  await app.pressButton('Track 3 cast: nobody');
  await app.captureScreen('editor-cast-empty');
});

for (const seed of ['sample', 'long']) {
  test(`projects list, ${seed}`, async ({app}) => {
    await app.openApp({seed});
    await app.captureScreen(`projects-list-${seed}`);
    await app.pressButton('New project');
    await app.captureScreen(`projects-create-${seed}`);
    await app.pressButton('Close');
    await app.pressButton(/^Options for Night Run/);
    await app.captureScreen(`projects-menu-${seed}`);
    await app.pressButton('Rename');
    await app.getField('Project name').waitFor();
    await app.captureScreen(`projects-rename-${seed}`);
    await app.pressButton('Close');
    await app.pressButton(/^Options for Night Run/);
    await app.pressButton('Delete project');
    await app.getControl('button', 'Delete').waitFor();
    await app.captureScreen(`projects-delete-${seed}`);
  });

  test(`days, ${seed}`, async ({app}) => {
    await app.openSeedProject({seed});
    await app.pressButton(/^Shooting day:/);
    await app.captureScreen(`days-picker-${seed}`);
    await app.pressButton('Edit days');
    await app.captureScreen(`days-list-${seed}`);
    await app.pressButton(/^Options for Day 12/);
    await app.pressButton('Edit day');
    await app.getField('Day number').waitFor();
    await app.captureScreen(`days-edit-${seed}`);
    await app.pressButton('Close');
    await app.pressButton(/^Options for Day 12/);
    await app.pressButton('Delete day');
    await app.getControl('button', 'Delete').waitFor();
    await app.captureScreen(`days-delete-${seed}`);
    await app.pressButton('Delete');
    await app.captureScreen(`days-after-delete-${seed}`);
  });
}
