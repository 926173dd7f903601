import {waitFor} from '@testing-library/react-native';
import {
  DAY_ID as dayId,
  PROJECT_ID as projectId,
} from '../../../../test/builders';
import {openReportStore} from '../../../../test/openReportStore';
import {buildShootState} from '../../../../test/reportStates';
import {removeDay} from '../../actions';
import {updateDay} from '../days';
import {selectGenerationStatus} from '../reportGenerations';
import {selectReportByDayId} from './selectors';
import {ensureCurrentReport, generateReport} from './thunks';
import {updateReportUpload} from '.';

let store;
let htmlToPdf;
let fileStorage;
let fileSystem;

async function openDay(options) {
  ({store, htmlToPdf, fileStorage, fileSystem} = await openReportStore(
    buildShootState({takeCount: 2, ...options}),
  ));
}

const dispatchGenerate = () => store.dispatch(generateReport(dayId));
const dispatchEnsure = () => store.dispatch(ensureCurrentReport(dayId));
const setDayNote = note => store.dispatch(updateDay({dayId, changes: {note}}));
const getReport = () => selectReportByDayId(store.getState(), dayId);
const getStatus = () => selectGenerationStatus(store.getState(), dayId);
const listFiles = () => fileStorage.listFiles('projects');
const readFile = ({filePath}) =>
  fileSystem.getBytes(fileStorage.getAbsolutePath(filePath)).toString();

beforeEach(() => openDay());

describe('generateReport', () => {
  it('saves the record of a current report', async () => {
    await dispatchGenerate();
    expect(getReport()).toEqual({
      id: expect.any(String),
      projectId,
      dayId,
      filePath: expect.stringMatching(
        /^projects\/project-1\/reports\/[\w-]+\.pdf$/,
      ),
      generatedAt: expect.any(String),
      isOutdated: false,
      uploadState: 'none',
      uploadedPath: null,
      shareUrl: null,
      hasEarlierUpload: false,
      error: null,
    });
  });

  it('stores the printed file', async () => {
    expect(readFile(await dispatchGenerate())).toContain('NR12_T0002');
  });

  it.each([
    ['A4', {width: 842, height: 595}],
    ['Letter', {width: 792, height: 612}],
  ])('prints on landscape %s paper', async (paperSize, expectedSize) => {
    await openDay({settings: {paperSize}});
    await dispatchGenerate();
    expect(htmlToPdf.lastOptions).toMatchObject(expectedSize);
  });

  it('has the status generating until it resolves', async () => {
    const generation = dispatchGenerate();
    expect(getStatus()).toBe('generating');
    await generation;
    expect(getStatus()).toBeUndefined();
  });

  it('flags the report when the day is edited during generation', async () => {
    const generation = dispatchGenerate();
    setDayNote('Rain');
    await generation;
    expect(getReport().isOutdated).toBe(true);
  });

  it('leaves only the new file after regenerating', async () => {
    await dispatchGenerate();
    const {filePath} = await dispatchGenerate();
    await waitFor(async () => expect(await listFiles()).toEqual([filePath]));
  });

  it('resets the upload state when regenerating', async () => {
    const {id: reportId} = await dispatchGenerate();
    store.dispatch(
      updateReportUpload({dayId, reportId, changes: {uploadState: 'uploaded'}}),
    );
    await dispatchGenerate();
    expect(getReport()).toMatchObject({
      uploadState: 'none',
      hasEarlierUpload: true,
    });
  });

  it('keeps the previous report and its file after a failure', async () => {
    const previousReport = await dispatchGenerate();
    htmlToPdf.failNextConversion();
    await expect(dispatchGenerate()).rejects.toThrow('WEBVIEW_ERROR');
    expect(getReport()).toEqual(previousReport);
    expect(await listFiles()).toEqual([previousReport.filePath]);
  });

  it('has the status failed when the disk is full', async () => {
    fileSystem.isDiskFull = true;
    await expect(dispatchGenerate()).rejects.toThrow('wrote no data');
    expect(getStatus()).toBe('failed');
  });

  it('leaves no record or file when the day is deleted during generation', async () => {
    const generation = dispatchGenerate();
    store.dispatch(removeDay({projectId, dayId}));
    await expect(generation).rejects.toThrow('was deleted');
    expect(getReport()).toBeUndefined();
    expect(await listFiles()).toEqual([]);
  });

  it('rejects for a day without takes', async () => {
    await openDay({takeCount: 0});
    await expect(dispatchGenerate()).rejects.toThrow('has no takes');
  });
});

describe('ensureCurrentReport', () => {
  it('reuses a current report', async () => {
    const report = await dispatchGenerate();
    expect(await dispatchEnsure()).toEqual(report);
  });

  it('regenerates an outdated report', async () => {
    await dispatchGenerate();
    setDayNote('Rain');
    expect(readFile(await dispatchEnsure())).toContain('Rain');
  });

  it('regenerates a report whose file is missing', async () => {
    await fileStorage.deletePath((await dispatchGenerate()).filePath);
    expect(readFile(await dispatchEnsure())).toContain('NR12_T0002');
  });

  it('generates again after an edit during generation', async () => {
    const result = dispatchEnsure();
    setDayNote('Rain');
    expect(readFile(await result)).toContain('Rain');
    expect(htmlToPdf.conversionCount).toBe(2);
  });

  it('shares a generation in progress', async () => {
    await Promise.all([dispatchGenerate(), dispatchEnsure(), dispatchEnsure()]);
    expect(htmlToPdf.conversionCount).toBe(1);
  });

  it('rejects instead of resolving an outdated report', async () => {
    await dispatchGenerate();
    setDayNote('Rain');
    htmlToPdf.failNextConversion();
    await expect(dispatchEnsure()).rejects.toThrow('WEBVIEW_ERROR');
  });
});
