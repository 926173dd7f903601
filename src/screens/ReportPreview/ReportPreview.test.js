import {act, screen} from '@testing-library/react-native';
import {buildState, buildTake} from '../../../test/builders';
import {getDisplayedReportHtml} from '../../../test/displayedReport';
import {buildReport} from '../../../test/fileRecordBuilders';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {getTakeRows} from '../../../test/reportHtml';
import {addTake} from '../../stores/slices/takes';

const SHEET_DISMISSAL_MS = 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

const renderDay = () => renderApp({state: buildState({takes: [buildTake()]})});
const getDisplayedRows = fakes => getTakeRows(getDisplayedReportHtml(fakes));

async function openPreview() {
  const app = await renderDay();
  await pressButton('Generate PDF');
  return app;
}

/** A take arrives while the preview is open, as from a connected recorder. */
async function openOutdatedPreview() {
  const app = await openPreview();
  await act(async () => app.store.dispatch(addTake(buildTake({take: 2}))));
  return app;
}

describe('Generate PDF', () => {
  it('shows a current report, its time and its page count', async () => {
    await openPreview();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText('Generated 14:32')).toBeOnTheScreen();
    expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  });

  it('shows progress until the file is written', async () => {
    const {fakes} = await renderDay();
    const resumeConversions = fakes.htmlToPdf.pauseConversions();

    await pressButton('Generate PDF');
    expect(screen.getByText('Generating the PDF')).toBeOnTheScreen();

    resumeConversions();
    await advanceTime(0);
    expect(screen.queryByText('Generating the PDF')).not.toBeOnTheScreen();
  });

  it('reuses a current report of an earlier date, and shows that date', async () => {
    const {restartApp} = await openPreview();
    jest.setSystemTime(Date.now() + DAY_MS);
    await restartApp();

    await pressButton('Generate PDF');

    expect(screen.getByText('Generated 9 Jan, 14:32')).toBeOnTheScreen();
  });

  it('regenerates after an edit', async () => {
    const {fakes} = await openPreview();
    await pressButton('Back');
    await pressControl('checkbox', /^Circle take/);

    await pressButton('Generate PDF');

    expect(getDisplayedRows(fakes)).toMatchObject([{isCircled: true}]);
  });

  it('says when the day has no takes', async () => {
    await renderApp({state: buildState()});

    await pressButton('Generate PDF');

    expect(screen.getByText('No takes on Day 1')).toBeOnTheScreen();
  });

  it('offers Retry after a failure', async () => {
    const {fakes} = await renderDay();
    fakes.htmlToPdf.failNextConversion();
    await pressButton('Generate PDF');

    await pressButton('Retry');

    expect(getDisplayedRows(fakes)).toHaveLength(1);
  });
});

describe('an outdated preview', () => {
  it('is marked', async () => {
    await openOutdatedPreview();

    expect(screen.getByText('Outdated')).toBeOnTheScreen();
  });

  it('shows the new take after Update', async () => {
    const {fakes} = await openOutdatedPreview();

    await pressButton('Update');

    expect(getDisplayedRows(fakes)).toHaveLength(2);
  });

  it('keeps the previous PDF when Update fails', async () => {
    const {fakes} = await openOutdatedPreview();
    fakes.htmlToPdf.failNextConversion();

    await pressButton('Update');

    expect(screen.getByText(/This is the previous one/)).toBeOnTheScreen();
    expect(getDisplayedRows(fakes)).toHaveLength(1);
  });
});

describe('Share PDF', () => {
  async function sharePdf({shareLibrary}) {
    await pressButton('Share');
    await pressButton(/^Share PDF/);
    await advanceTime(SHEET_DISMISSAL_MS);
    return shareLibrary.presentations.map(({attachment}) => attachment);
  }

  it('gives the file a readable name', async () => {
    const {fakes} = await openPreview();

    const [{fileName}] = await sharePdf(fakes);

    expect(fileName).toBe('Night Run - Day 1 - 2027-01-09 - Sound Report.pdf');
  });

  it('regenerates an outdated report first', async () => {
    const {fakes} = await openOutdatedPreview();

    const [{bytes}] = await sharePdf(fakes);

    expect(getTakeRows(bytes.toString())).toHaveLength(2);
  });

  it('shares nothing when an outdated report cannot be regenerated', async () => {
    const {fakes} = await openOutdatedPreview();
    fakes.htmlToPdf.failNextConversion();

    expect(await sharePdf(fakes)).toEqual([]);
    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('the report status on the Report tab', () => {
  it('is absent before the first report', async () => {
    await renderDay();

    expect(screen.queryByText(/^Report \w/)).not.toBeOnTheScreen();
  });

  it.each([
    ['Report up to date', {}],
    ['Upload outdated', {hasEarlierUpload: true}],
    ['Report delivered', {uploadState: 'uploaded'}],
    ['Upload failed', {uploadState: 'failed'}],
    ['Report outdated', {uploadState: 'uploaded', isOutdated: true}],
  ])('is "%s" for %j', async (expectedText, fields) => {
    await renderApp({state: buildState({reports: [buildReport(fields)]})});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('becomes outdated after an edit, as does that of the day list', async () => {
    await openPreview();
    await pressButton('Back');

    await pressControl('checkbox', /^Circle take/);
    await pressButton(/Day 1 · 9 Jan/);

    expect(
      screen.getAllByText('Report outdated', {includeHiddenElements: true}),
    ).toHaveLength(2);
  });
});
