import {
  buildCastMember,
  buildDay,
  buildProject,
  buildTake,
  buildTracks,
} from '../../../test/builders';
import {buildReportModel} from './model';

const castById = {
  mara: buildCastMember(),
  jonas: buildCastMember({name: 'Tom Lindqvist', character: 'Jonas'}),
};

function buildModel(...takes) {
  return buildReportModel({
    project: buildProject(),
    day: buildDay(),
    takes: takes.map(buildTake),
    castById,
    settings: {},
  });
}

describe('buildReportModel', () => {
  it('orders rows by start timecode', () => {
    const {rows} = buildModel(
      {take: 1, startTc: '11:00:00:00'},
      {take: 2, startTc: '10:00:00:00'},
    );
    expect(rows.map(row => row.take)).toEqual([2, 1]);
  });

  it('computes the duration from both timecodes', () => {
    const {rows} = buildModel({startTc: '23:59:30:00', endTc: '00:00:40:00'});
    expect(rows[0].durationSeconds).toBe(70);
  });

  it('keeps a timecode that is invalid at the frame rate, without a duration', () => {
    const {rows} = buildModel({startTc: '10:00:00:29', endTc: '10:01:00:00'});
    expect(rows[0]).toMatchObject({
      startTc: '10:00:00:29',
      durationSeconds: null,
    });
  });

  it('lists the tracks that are armed in any take, in numeric order', () => {
    const {trackIndexes} = buildModel(
      {tracks: buildTracks({index: 3, armed: false}, {index: 10})},
      {tracks: buildTracks({index: 2})},
    );
    expect(trackIndexes).toEqual([2, 10]);
  });

  it('resolves the cast member of a track', () => {
    const {rows} = buildModel({tracks: buildTracks({castMemberId: 'mara'})});
    expect(rows[0].tracks[0]).toMatchObject({
      castName: 'Ines Okafor',
      character: 'Mara',
    });
  });

  it('marks no track of the first row as changed', () => {
    expect(buildModel({}).rows[0].tracks[0].isChanged).toBe(false);
  });

  it.each([
    [false, {}],
    [true, {name: 'Plant'}],
    [true, {castMemberId: 'jonas'}],
    [true, {armed: false}],
  ])('sets isChanged to %s after a track with %j', (expected, difference) => {
    const track = {name: 'Lav 1', castMemberId: 'mara'};
    const {rows} = buildModel(
      {tracks: buildTracks({...track, ...difference})},
      {tracks: buildTracks(track)},
    );
    expect(rows[1].tracks[0].isChanged).toBe(expected);
  });
});
