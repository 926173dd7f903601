import {screen} from '@testing-library/react-native';
import {buildDay, buildProject, buildState, buildTake} from '../builders';
import {buildFakePdf} from '../fakes/PdfView';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
} from '../interactions';
import {renderApp} from '../renderApp';
import {listAllFiles} from '../storedFiles';

it('acceptance 5: a day chosen in the Documents tab applies to the Report tab', async () => {
  const secondDay = buildDay({id: 'day-2', dayNumber: 2, isCurrent: false});
  await renderApp({
    state: buildState({
      days: [buildDay(), secondDay],
      takes: [
        buildTake({scene: '1'}),
        buildTake({dayId: secondDay.id, scene: '2'}),
      ],
    }),
  });

  await pressTab('Documents');
  await pressButton(/^Shooting day:/);
  await pressControl('radio', /^Day 2/);
  await pressTab('Report');

  expect(screen.getByRole('button', {name: /^Take \d/})).toHaveAccessibleName(
    'Take 2 / A / 1',
  );
});

it('acceptance 7: a denied microphone disables recording and links to the settings', async () => {
  const {fakes} = await renderApp({state: buildState({takes: [buildTake()]})});
  fakes.permissionLibrary.statuses.microphone = 'denied';

  await pressButton('Take 12 / A / 1');
  await pressButton('Open settings');

  expect(screen.getByRole('button', {name: 'Record memo'})).toBeDisabled();
  expect(fakes.permissionLibrary.openSettingsCount).toBe(1);
});

it('acceptance 11: the order of the menu bar is kept in another project', async () => {
  const projects = [
    buildProject(),
    buildProject({id: 'project-2', name: 'The Salt Road'}),
  ];
  await renderApp({state: buildState({projects})});
  await pressButton('Project settings');
  await pressButton(/^Menu bar,/);
  await pressButton('Move Documents up');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Projects');
  await pressButton('Open The Salt Road');

  const [firstTab, secondTab] = screen.getAllByRole('tab');
  expect(firstTab).toHaveAccessibleName('Documents');
  expect(secondTab).toHaveAccessibleName('Report');
});

it('acceptance 12: deleting a project deletes the files of its documents and memos', async () => {
  const {fakes} = await renderApp({state: buildState({takes: [buildTake()]})});
  await pressButton('Take 12 / A / 1');
  await pressButton('Record memo');
  await advanceTime(2000);
  await pressButton('Back');
  await pressTab('Documents');
  fakes.pickerLibrary.selectedFiles = [
    {name: 'Sides.pdf', bytes: buildFakePdf()},
  ];
  await pressButton('Import PDF');
  await pressButton('Add document');
  await advanceTime(1000);
  expect(listAllFiles(fakes)).toHaveLength(2);

  await pressButton('Projects');
  await pressButton('Options for Night Run');
  await pressButton('Delete project');
  await pressButton('Delete');
  await advanceTime(1000);

  expect(listAllFiles(fakes)).toEqual([]);
});
