import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildState} from '../../../test/builders';
import {buildFakePdf} from '../../../test/fakes/PdfView';
import {buildDocument} from '../../../test/fileRecordBuilders';
import {
  advanceTime,
  fillField,
  pressButton,
  pressTab,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {createEnvironmentWithFiles} from '../../../test/storedFiles';
import {VIEWPORTS} from '../../../test/viewports';

const getPdfView = () => screen.getByTestId('pdf-view');

async function openScript() {
  await pressTab('Documents');
  await pressButton(/^Shooting script,/);
}

/** With null `bytes`, the document has no file. */
async function renderViewer({
  bytes = buildFakePdf({pageCount: 12}),
  currentPage = 1,
} = {}) {
  const document = buildDocument({pages: null, currentPage});
  const app = await renderApp({
    state: buildState({documents: [document]}),
    environment: createEnvironmentWithFiles(
      bytes ? {[document.filePath]: bytes} : {},
    ),
  });
  await openScript();
  return app;
}

async function goToPage(text) {
  await pressButton(/go to page$/);
  await fillField('Page', text);
  await pressButton('Go');
}

it('shows the number of the page that the user swipes to', async () => {
  await renderViewer();
  fireEvent(getPdfView(), 'swipe', 3);
  expect(screen.getByText('Page 3 of 12')).toBeOnTheScreen();
});

it.each([
  ['Next page', 6],
  ['Previous page', 4],
])('%s on page 5 shows page %i', async (name, expectedPage) => {
  await renderViewer({currentPage: 5});
  await pressButton(name);
  expect(getPdfView()).toHaveProp('page', expectedPage);
});

it.each([
  ['Previous page', 1],
  ['Next page', 12],
])('disables %s on page %i', async (name, currentPage) => {
  await renderViewer({currentPage});
  expect(screen.getByRole('button', {name})).toBeDisabled();
});

it('jumps to a typed page', async () => {
  await renderViewer();
  await goToPage('9');
  expect(getPdfView()).toHaveProp('page', 9);
});

it.each(['0', '13', '2.5', ''])('refuses the page number "%s"', async text => {
  await renderViewer();
  await goToPage(text);
  expect(screen.getByText('Use a number from 1 to 12.')).toBeOnTheScreen();
});

it('reopens at the last page after a restart', async () => {
  const {restartApp} = await renderViewer();
  fireEvent(getPdfView(), 'swipe', 7);
  await advanceTime(1000);
  await restartApp();
  await openScript();
  expect(getPdfView()).toHaveProp('page', 7);
});

it('scrolls continuously from the same page after a rotation to landscape', async () => {
  await renderViewer();
  fireEvent(getPdfView(), 'swipe', 7);
  const size = {...Dimensions.get('window'), ...VIEWPORTS.landscape};
  await act(async () => Dimensions.set({window: size, screen: size}));
  expect(getPdfView().props).toMatchObject({isPaged: false, page: 7});
});

describe('a locked file', () => {
  async function unlockScript(password) {
    const app = await renderViewer({
      bytes: buildFakePdf({pageCount: 12, password: 'ferry'}),
      currentPage: 4,
    });
    await fillField('Password', password);
    await pressButton('Unlock');
    return app;
  }

  it('opens at the last page with the correct password', async () => {
    await unlockScript('ferry');
    expect(screen.getByText('Page 4 of 12')).toBeOnTheScreen();
  });

  it('asks again after a wrong password', async () => {
    await unlockScript('harbour');
    expect(screen.getByText(/password is wrong/)).toBeOnTheScreen();
  });

  it('keeps the password out of the store', async () => {
    const {store} = await unlockScript('ferry');
    expect(JSON.stringify(store.getState())).not.toContain('ferry');
  });
});

it('says when the file is damaged', async () => {
  await renderViewer({bytes: buildFakePdf({isDamaged: true})});
  expect(screen.getByText('This PDF is damaged')).toBeOnTheScreen();
});

it('says when the file is missing', async () => {
  await renderViewer({bytes: null});
  expect(screen.getByText('This PDF is missing')).toBeOnTheScreen();
});

it('returns to the list when the document is deleted', async () => {
  await renderViewer();
  await pressButton('Document options');
  await pressButton('Delete document');
  await pressButton('Delete');
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});
