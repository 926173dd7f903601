import {MAX_NAME_LENGTH, MAX_TRACK_COUNT} from '../../src/constants/limits';
import {toCalendarDate} from '../../src/domain/calendarDate';
import {createId} from '../../src/domain/records';
import {
  buildAbbreviation,
  buildCastMember,
  buildDay,
  buildProject,
  buildState,
  buildTracks,
} from '../../test/builders';
import {buildSampleTakes} from './sampleTakes';

/** One project with long names everywhere and 16 tracks, for checking layouts. */
export function buildLongNamesState() {
  const project = buildProject({
    id: createId(),
    name: 'Night Run II: The Extraordinarily Long Way Home Through the Northern Territories',
    production: 'Vereinigtehafenlichtfilmproduktionsgesellschaft'
      .repeat(3)
      .slice(0, MAX_NAME_LENGTH - 1),
    frameRate: '23.976',
  });
  const day = buildDay({
    projectId: project.id,
    dayNumber: 128,
    date: toCalendarDate(Date.now()),
    location: 'Disused harbour authority maintenance garage, lower level',
  });
  const cast = Array.from({length: MAX_TRACK_COUNT}, (_, index) =>
    buildCastMember({
      projectId: project.id,
      character: `Detective Superintendent ${index + 1}`,
      name: 'Maximiliana Featherstonehaugh-Okonkwo',
    }),
  );
  const tracks = buildTracks(
    ...cast.map(({id}, index) => ({
      name: `Lavalier under the collar ${index + 1}`,
      castMemberId: id,
    })),
  );
  const takes = buildSampleTakes(day, project, 'NIGHT_RUN_SECOND_UNIT_').map(
    take => ({
      ...take,
      scene: `204.${take.scene}pt2`,
      slate: `X104${take.slate}`,
      take: take.take + 100,
      note: `${take.note} Wind picked up halfway through and the generator is audible under all of the dialogue.`.trim(),
      tracks,
    }),
  );

  return buildState({
    projects: [project],
    days: [day],
    takes,
    cast,
    trackTemplate: tracks,
    abbreviations: [
      buildAbbreviation({
        projectId: project.id,
        shortcut: 'genhum22',
        expansion:
          'generator hum from the lighting truck, reported to the first assistant director',
      }),
    ],
    settings: {activeProjectId: null},
  });
}
