import {subDays} from 'date-fns/subDays';
import {toCalendarDate} from '../../src/domain/calendarDate';
import {padNumber} from '../../src/domain/formats';
import {createTrackTemplateRecord} from '../../src/domain/records';
import {DEFAULT_TRACKS} from '../../src/domain/tracks';
import {
  buildAbbreviation,
  buildCastMember,
  buildDay,
  buildProject,
  buildState,
} from '../../test/builders';
import {buildSampleTakes, CURRENT_TRACKS} from './sampleTakes';

export const SAMPLE_PROJECT_ID = '5b0f6c1e-8d2a-4c57-9e31-a46d027c41f8';

const CAST = [
  {id: 'mara', character: 'Mara', name: 'Ines Okafor'},
  {id: 'jonas', character: 'Jonas', name: 'Tom Lindqvist'},
  {id: 'dispatcher', character: 'Dispatcher', name: 'Priya Raman'},
  {id: 'mechanic', character: 'Mechanic', name: 'Luis Ortega'},
];

const ABBREVIATIONS = [
  {shortcut: 'pb', expansion: 'plane overhead, bad'},
  {shortcut: 'cr', expansion: 'clothing rustle'},
  {shortcut: 'om', expansion: 'off mic'},
  {shortcut: 'ts', expansion: 'tail slate'},
];

const getPastDate = dayCount => subDays(Date.now(), dayCount);

function buildDays(project, dayCount, daysSinceLastDay) {
  return Array.from({length: dayCount}, (_, index) =>
    buildDay({
      id: `${project.id}-day-${index + 1}`,
      projectId: project.id,
      dayNumber: index + 1,
      date: toCalendarDate(
        getPastDate(daysSinceLastDay + dayCount - 1 - index),
      ),
      roll: `SR${padNumber(index + 1, 3)}`,
      isCurrent: index === dayCount - 1,
    }),
  );
}

/** An invented feature on its twelfth day, which is today, and two older projects. */
export function buildSampleState() {
  const feature = buildProject({
    id: SAMPLE_PROJECT_ID,
    createdAt: getPastDate(14).toISOString(),
    boomOperator: 'Noor Haddad',
    director: 'Elena Brandt',
    bitDepth: 24,
    tone: '−20 dBFS',
  });
  const olderProjects = [
    buildProject({
      id: 'salt-road',
      name: 'The Salt Road',
      production: 'Meridian Docs',
      frameRate: '23.976',
      createdAt: getPastDate(60).toISOString(),
    }),
    buildProject({
      id: 'late-edition',
      name: 'Late Edition',
      production: 'Studio Nine',
      frameRate: '29.97DF',
      sampleRate: 96000,
      createdAt: getPastDate(110).toISOString(),
    }),
  ];

  const days = buildDays(feature, 12, 0);
  Object.assign(days.at(-1), {
    location: 'Garage',
    note: 'Garage interior under a flight path. Room tone in NR12_T020.',
  });
  const takes = days.flatMap(day => buildSampleTakes(day, feature, 'NR'));

  olderProjects.forEach((project, index) => {
    for (const day of buildDays(project, 4 - index, 50 * (index + 1))) {
      days.push(day);
      takes.push(
        ...buildSampleTakes(day, project, 'R').map(take => ({
          ...take,
          note: '',
          tracks: DEFAULT_TRACKS,
        })),
      );
    }
  });

  const state = buildState({
    projects: [feature, ...olderProjects],
    days,
    takes,
    cast: CAST.map(fields =>
      buildCastMember({projectId: feature.id, ...fields}),
    ),
    trackTemplate: DEFAULT_TRACKS,
    abbreviations: ABBREVIATIONS.map(fields =>
      buildAbbreviation({projectId: feature.id, ...fields}),
    ),
    settings: {
      activeProjectId: null,
      mixerName: 'Sam Whitlock',
      mixerEmail: 'sam@example.com',
      serverAddress: 'http://127.0.0.1:8000',
    },
  });
  state.trackTemplates[feature.id] = CURRENT_TRACKS.map(track =>
    createTrackTemplateRecord(feature.id, track),
  );
  return state;
}
