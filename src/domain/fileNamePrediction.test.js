import fc from 'fast-check';
import {predictFileName} from './fileNamePrediction';

function parseLabel(text) {
  const [scene, slate, take] = text.split('/');
  return {scene, slate, take: Number(take)};
}

it.each([
  ['NR12_T009', '12/A/3', '12/A/4', 'NR12_T010'],
  ['NR12_T009', '12//9', '13//1', 'NR12_T010'],
  ['260109_099.WAV', '12/A/3', '12/B/1', '260109_100.WAV'],
  ['12AT03.WAV', '12/A/3', '12/B/1', '12BT01.WAV'],
  ['12AT03.WAV', '12/A/3', '12/A/4', '12AT04.WAV'],
  ['12T03.wav', '12//3', '12/A/1', '12AT01.wav'],
  ['A101_1.WAV', 'A101//1', 'A101//2', 'A101_2.WAV'],
  ['NR_Sc12-A-003', '12/A/3', '13/A/1', 'NR_Sc13-A-001'],
])(
  'follows %s of %s with the name of %s, %s',
  (fileName, previousLabel, nextLabel, expected) => {
    expect(
      predictFileName(
        {...parseLabel(previousLabel), fileName},
        parseLabel(nextLabel),
      ),
    ).toBe(expected);
  },
);

it.each([
  '',
  'Room tone.WAV',
  'ZOOM_Tr1.WAV',
  '20270109_143210.WAV',
  '12AT07.WAV',
])('predicts nothing after %j', fileName => {
  expect(
    predictFileName({...parseLabel('12/A/3'), fileName}, parseLabel('12/B/1')),
  ).toBe('');
});

it('treats any scene and slate as literal text', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (scene, slate) => {
      expect(() =>
        predictFileName(
          {scene, slate, take: 1, fileName: `${scene}${slate}T01`},
          {scene, slate, take: 2},
        ),
      ).not.toThrow();
    }),
  );
});
