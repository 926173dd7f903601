import {buildCastMember, buildTake, buildTracks} from '../../test/builders';
import {createTakeSearch} from './takeSearch';

const CAST = [
  buildCastMember({id: 'mara', character: 'Mara', name: 'Inés Okafor'}),
];
const TARGET = buildTake({
  scene: '47',
  slate: 'C',
  fileName: 'NR_T900',
  note: 'Door slam',
  circled: true,
  wild: true,
  tracks: buildTracks({name: 'Plant', castMemberId: 'mara'}),
});
const TAKES = [
  buildTake({
    note: 'Door squeak',
    tracks: buildTracks({name: 'Plant', castMemberId: 'mara', armed: false}),
  }),
  TARGET,
];

it.each([
  ['scene', '47'],
  ['scene and slate', '47c'],
  ['label', '47/C/1'],
  ['file name', 't900'],
  ['every word of a note', 'slam door'],
  ['armed track', 'plant'],
  ['character', 'mara'],
  ['actor without the accent', 'ines'],
])('finds a take by %s', (_field, query) => {
  expect(createTakeSearch(CAST, {query})(TAKES)).toEqual([TARGET]);
});

it.each(['isCircledOnly', 'isWildOnly'])('filters by %s', filter => {
  expect(createTakeSearch(CAST, {query: '', [filter]: true})(TAKES)).toEqual([
    TARGET,
  ]);
});

it('does not match a short scene inside a file name', () => {
  const takes = [buildTake({scene: '9', fileName: 'NR12_T001'})];
  expect(createTakeSearch([], {query: '12'})(takes)).toEqual([]);
});
