import {
  buildAbbreviation,
  buildCastMember,
  buildState,
  buildTake,
  buildTakes,
  buildTracks,
} from '../test/builders';
import {VIEWPORTS} from '../test/viewports';
import {expect, test} from './support/test';

const getRow = (app, label) =>
  app.getControl('button', new RegExp(`^Take ${label}(,|$)`));

function openDay(app, takeCount) {
  return app.openApp({state: buildState({takes: buildTakes(takeCount)})});
}

async function logTakes(app, takeCount) {
  for (let index = 0; index < takeCount; index += 1) {
    await app.pressButton(/^New take/);
  }
}

/** Completes a scene whose first take exists: five takes of slate A and five of slate B. */
async function completeScene(app) {
  await logTakes(app, 4);
  await app.pressButton('Next slate');
  await logTakes(app, 4);
}

async function startSceneWithCast(app, scene, character) {
  await app.pressButton('Next scene');
  await app.pressButton('Start scene');
  await getRow(app, `${scene} / A / 1`).click();
  await app.pressButton(/^Track 2 cast/);
  await app.pressControl('radio', new RegExp(`^${character}`));
  await app.pressButton('Use for next takes');
  await app.closeTakeEditor();
}

for (const viewportName of ['phone', 'tablet']) {
  test.describe(viewportName, () => {
    test.use({viewport: VIEWPORTS[viewportName]});

    test('logs a day of 30 takes with three scenes and two cast changes', async ({
      app,
    }) => {
      const cast = ['Mara', 'Jonas', 'Dispatcher'].map(character =>
        buildCastMember({id: character, character}),
      );
      await app.openApp({
        state: buildState({
          cast,
          trackTemplate: buildTracks('Boom', {
            name: 'Lav 1',
            castMemberId: 'Mara',
          }),
        }),
      });

      await app.pressButton('New take');
      await app.fillField('Scene', '12');
      await app.fillField('Slate', 'A');
      await app.fillField('File name', 'NR01_T001');
      await app.closeTakeEditor();
      await completeScene(app);
      await startSceneWithCast(app, 13, 'Jonas');
      await completeScene(app);
      await startSceneWithCast(app, 14, 'Dispatcher');
      await completeScene(app);

      await expect(
        app.getControl('button', 'Take 14 / B / 5, NR01_T030'),
      ).toBeInViewport({ratio: 0.9});
      await app.pressButton('Search takes');
      await app.fillField('Search', 'jonas');
      await expect(app.getText('10 takes')).toBeVisible();
    });

    test('focuses Scene for the first take of a day', async ({app}) => {
      await app.openApp({state: buildState()});
      await app.pressButton('New take');
      await expect(app.getField('Scene')).toBeFocused();
    });
  });
}

test('puts the cursor after an expansion in the middle of a note', async ({
  app,
  page,
}) => {
  await app.openApp({
    state: buildState({
      takes: [buildTake({note: 'at the end'})],
      abbreviations: [buildAbbreviation()],
    }),
  });
  await getRow(app, '12 / A / 1').click();

  await app.getField('Note').press('Home');
  await page.keyboard.type('pb only ');

  await expect(app.getField('Note')).toHaveValue(
    'plane overhead, bad only at the end',
  );
});

test('keeps the scroll offset of the table while a take is edited', async ({
  app,
}) => {
  await app.openSeedProject();
  await getRow(app, '12 / B / 1').click();
  await app.closeTakeEditor();
  await expect(getRow(app, '12 / B / 1')).toBeInViewport();
});

test('shows the first row of a table that fits after New take', async ({
  app,
}) => {
  await openDay(app, 8);
  await logTakes(app, 1);
  await expect(getRow(app, '12 / A / 1')).toBeInViewport();
});

test('opens a day of 1,200 takes at its newest take', async ({app}) => {
  await openDay(app, 1200);
  await expect(getRow(app, '12 / A / 1200')).toBeInViewport({ratio: 0.9});
});

test('keeps the newest take in view when the phone is rotated', async ({
  app,
  page,
}) => {
  await openDay(app, 30);
  await expect(getRow(app, '12 / A / 30')).toBeInViewport();
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(getRow(app, '12 / A / 30')).toBeInViewport({ratio: 0.9});
});

test('logs one take for a double tap on Start scene', async ({app}) => {
  await openDay(app, 1);
  await app.pressButton('Next scene');
  await app.getControl('button', 'Start scene').dblclick({delay: 30});
  await app.pressButton('Search takes');
  await expect(app.getText('2 takes')).toBeVisible();
});
