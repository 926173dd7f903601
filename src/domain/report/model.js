import {sortTakesByTimecode} from '../takeOrder';
import {getDurationSeconds} from '../timecode';

/** Returns the user's settings that a report prints. */
export function buildReportSettings({settings}) {
  return {
    mixer: {
      name: settings.mixerName,
      phone: settings.mixerPhone,
      email: settings.mixerEmail,
    },
    paperSize: settings.paperSize,
  };
}

/** Returns everything that a report prints except its takes. */
export function buildReportHeader({project, day, settings}) {
  return {
    project: {
      name: project.name,
      production: project.production,
      frameRate: project.frameRate,
      sampleRate: project.sampleRate,
      bitDepth: project.bitDepth,
      tone: project.tone,
      recorder: project.recorder,
      boomOperator: project.boomOperator,
      director: project.director,
    },
    day: {
      dayNumber: day.dayNumber,
      date: day.date,
      roll: day.roll,
      location: day.location,
      note: day.note,
    },
    ...buildReportSettings({settings}),
  };
}

function buildRowTrack({index, name, castMemberId}, castById, previousRow) {
  const castName = castById[castMemberId]?.name ?? '';
  const character = castById[castMemberId]?.character ?? '';
  const isChanged =
    previousRow !== undefined &&
    !previousRow.tracks.some(
      track =>
        track.index === index &&
        track.name === name &&
        track.castName === castName &&
        track.character === character,
    );
  return {index, name, castName, character, isChanged};
}

/**
 * Returns one row a take, in print order. A row's `tracks` are its armed
 * tracks; `isChanged` compares each with the same track of the previous row.
 */
export function buildReportRows({project, takes, castById}) {
  const rows = [];
  for (const take of sortTakesByTimecode(takes)) {
    const previousRow = rows.at(-1);
    rows.push({
      fileName: take.fileName,
      scene: take.scene,
      slate: take.slate,
      take: take.take,
      startTc: take.startTc,
      endTc: take.endTc,
      durationSeconds: getDurationSeconds(
        take.startTc,
        take.endTc,
        project.frameRate,
      ),
      circled: take.circled,
      falseStart: take.falseStart,
      wild: take.wild,
      note: take.note,
      tracks: take.tracks
        .filter(track => track.armed)
        .map(track => buildRowTrack(track, castById, previousRow)),
    });
  }
  return rows;
}

/**
 * Returns a day's report as plain data, the source of the PDF and of each export.
 * `sources` is `{project, day, takes, castById, settings}`.
 * `trackIndexes` lists the tracks armed in any take, in ascending order.
 */
export function buildReportModel(sources) {
  const rows = buildReportRows(sources);
  const trackIndexes = new Set();
  rows.forEach(row => row.tracks.forEach(({index}) => trackIndexes.add(index)));
  return {
    ...buildReportHeader(sources),
    trackIndexes: [...trackIndexes].sort((a, b) => a - b),
    rows,
  };
}
