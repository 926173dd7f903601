import {combineReducers} from '@reduxjs/toolkit';
import fc from 'fast-check';
import {
  buildAbbreviation,
  buildCastMember,
  buildDay,
  buildTake,
  buildTracks,
  DAY_ID as dayId,
  PROJECT_ID as projectId,
} from '../../../../test/builders';
import {buildReport} from '../../../../test/fileRecordBuilders';
import {buildShootState} from '../../../../test/reportStates';
import {buildReportHtml} from '../../../domain/report/html';
import {addDay} from '../../actions';
import {persistedReducers} from '../../reducers';
import {addAbbreviation} from '../abbreviations';
import {addCastMember, removeCastMember, updateCastMember} from '../cast';
import {setCurrentDay, updateDay} from '../days';
import {updateProject} from '../projects';
import {updateSettings} from '../settings';
import {
  addMemo,
  addTake,
  changeTakes,
  removeTake,
  restoreTake,
  updateTake,
} from '../takes';
import {setTrackTemplate} from '../trackTemplates';
import {withOutdatedFlag} from './outdatedFlag';
import {selectReportByDayId, selectReportModel} from './selectors';
import {saveReport, updateReportUpload} from '.';

const reducer = withOutdatedFlag(combineReducers(persistedReducers));
const takeId = 'take-0';

// The takes' tracks use cast-0 to cast-2, and not cast-3.
const INITIAL_STATE = [
  addDay(buildDay({id: 'day-2'})),
  saveReport(buildReport({id: 'report-1'})),
].reduce(
  reducer,
  buildShootState({
    takeCount: 3,
    getTakeFields: (_take, index) => ({id: `take-${index}`}),
  }),
);

const changeTake = changes => updateTake({dayId, takeId, changes});
const changeDay = changes => updateDay({dayId, changes});
const changeProject = changes => updateProject({projectId, changes});
const changeCastMember = (changes, castMemberId = 'cast-0') =>
  updateCastMember({projectId, castMemberId, changes});

/** Returns one `[title, action]` for each field of `changes`. */
const createCases = (recordName, createAction, changes) =>
  Object.entries(changes).map(([field, value]) => [
    `${recordName}.${field}`,
    createAction({[field]: value}),
  ]);

const PRINTED_CHANGES = [
  ...createCases('take', changeTake, {
    scene: '40',
    slate: 'Z',
    take: 9,
    startTc: '20:00:00:00',
    endTc: null,
    fileName: 'T9',
    circled: true,
    falseStart: true,
    wild: true,
    note: 'Plane',
    tracks: buildTracks('Plant'),
  }),
  ...createCases('day', changeDay, {
    dayNumber: 3,
    date: '2027-02-01',
    roll: 'R2',
    location: 'Pier',
    note: 'Rain',
  }),
  ...createCases('project', changeProject, {
    name: 'Day Run',
    production: 'Other',
    frameRate: '24',
    sampleRate: 96000,
    boomOperator: 'Kim',
    director: 'Lee',
    recorder: '888',
    bitDepth: 32,
    tone: '-18',
  }),
  ...createCases('castMember', changeCastMember, {
    name: 'Ana',
    character: 'Pilot',
  }),
  ...createCases('settings', updateSettings, {
    mixerName: 'Jo',
    mixerPhone: '555',
    mixerEmail: 'jo@example.com',
    paperSize: 'Letter',
  }),
  ['a new take', addTake(buildTake())],
  ['a deleted take', removeTake({dayId, takeId})],
  ['a restored take', restoreTake({dayId, take: buildTake(), index: 0})],
  ['imported takes', changeTakes({dayId, addedTakes: [buildTake()]})],
];

const UNPRINTED_CHANGES = [
  ['a memo', addMemo({dayId, memo: {id: 'memo-1', takeId}})],
  ['a take saved unchanged', changeTake({scene: '9'})],
  ['a take of another day', addTake(buildTake({dayId: 'day-2'}))],
  [
    'the mail recipient, saved with the unchanged name',
    changeProject({name: 'Night Run', mailRecipient: 'post@example.com'}),
  ],
  ['the current day', setCurrentDay({dayId})],
  ['another setting', updateSettings({cloudFolder: 'Reports'})],
  ['a new cast member', addCastMember(buildCastMember())],
  ['a cast member on no track', changeCastMember({name: 'Ana'}, 'cast-3')],
  [
    'a removed cast member',
    removeCastMember({projectId, castMemberId: 'cast-0'}),
  ],
  ['the track template', setTrackTemplate({projectId, tracks: []})],
  ['an abbreviation', addAbbreviation(buildAbbreviation())],
  [
    'an upload',
    updateReportUpload({
      dayId,
      reportId: 'report-1',
      changes: {uploadState: 'uploaded'},
    }),
  ],
];

const isOutdated = state => selectReportByDayId(state, dayId).isOutdated;
const buildHtml = state => buildReportHtml(selectReportModel(state, dayId), 0);

describe('withOutdatedFlag', () => {
  it.each(PRINTED_CHANGES)('flags the report for %s', (_title, action) => {
    expect(isOutdated(reducer(INITIAL_STATE, action))).toBe(true);
  });

  it.each(UNPRINTED_CHANGES)(
    'does not flag the report for %s',
    (_title, action) => {
      expect(isOutdated(reducer(INITIAL_STATE, action))).toBe(false);
    },
  );

  it('keeps the flag when the edit is reverted', () => {
    const actions = [changeTake({scene: '40'}), changeTake({scene: '9'})];
    expect(isOutdated(actions.reduce(reducer, INITIAL_STATE))).toBe(true);
  });

  it('flags the report whenever an action changes its HTML', () => {
    const actions = [...PRINTED_CHANGES, ...UNPRINTED_CHANGES].map(
      ([, action]) => action,
    );
    const actionArbitrary = fc.constantFrom(...actions);
    fc.assert(
      fc.property(
        fc.array(actionArbitrary),
        actionArbitrary,
        (earlierActions, action) => {
          const state = [...earlierActions, saveReport(buildReport())].reduce(
            reducer,
            INITIAL_STATE,
          );
          const nextState = reducer(state, action);
          fc.pre(buildHtml(nextState) !== buildHtml(state));
          expect(isOutdated(nextState)).toBe(true);
        },
      ),
      {numRuns: 300},
    );
  });
});
