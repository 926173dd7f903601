import fc from 'fast-check';
import {buildTake} from '../../test/builders';
import {
  findDuplicateTakeIds,
  getFirstSlateOfNextScene,
  getNextLabel,
  getNextScene,
  getNextSlate,
  getNextUnusedScene,
  getNextUnusedSlate,
} from './takeNumbering';

function buildTakes(...labels) {
  return labels.map(label => {
    const [scene, slate, take] = label.split('/');
    return buildTake({scene, slate, take: Number(take)});
  });
}

const setupArbitrary = fc.record({
  scene: fc.constantFrom('1', '2', '12'),
  slate: fc.constantFrom('', 'A', 'a', 'B', 'Z', '9', '10'),
});

function logSetups(setups) {
  return setups.reduce(
    (takes, setup) => [...takes, buildTake(getNextLabel(takes, setup))],
    [],
  );
}

describe('getNextSlate', () => {
  it.each([
    ['', 'A'],
    ['A', 'B'],
    ['H', 'J'],
    ['N', 'P'],
    ['I', 'J'],
    ['Z', 'AA'],
    ['AH', 'AJ'],
    ['HZ', 'JA'],
    ['147', '148'],
    ['009', '010'],
    ['X99', 'X100'],
    ['12A', '12B'],
    ['b ', 'C'],
  ])('follows %j with %j', (slate, expected) => {
    expect(getNextSlate(slate)).toBe(expected);
  });

  it('never produces I or O', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-HJ-NP-Z]{0,3}$/), slate => {
        expect(getNextSlate(slate)).not.toMatch(/[IO]/);
      }),
    );
  });
});

it.each([
  ['12', '13'],
  ['12A', '13'],
  ['A101', 'A102'],
  ['3.09', '3.10'],
  ['Interview', ''],
])('getNextScene follows %j with %j', (scene, expected) => {
  expect(getNextScene(scene)).toBe(expected);
});

it('getNextUnusedScene skips a scene that the day already has', () => {
  expect(getNextUnusedScene(buildTakes('13/A/1', '12/A/1'))).toBe('14');
});

describe('getNextLabel', () => {
  it('continues the count of an earlier slate', () => {
    expect(
      getNextLabel(buildTakes('12/A/3', '12/B/1'), {scene: '12', slate: 'A'})
        .take,
    ).toBe(4);
  });

  it('counts from the highest number, not the last logged', () => {
    expect(
      getNextLabel(buildTakes('12/A/7', '12/A/2'), {scene: '12', slate: 'A'})
        .take,
    ).toBe(8);
  });

  it('starts a new slate at 1', () => {
    expect(
      getNextLabel(buildTakes('12/A/3'), {scene: '12', slate: 'B'}).take,
    ).toBe(1);
  });

  it('never creates a duplicate', () => {
    fc.assert(
      fc.property(fc.array(setupArbitrary), setups => {
        expect(findDuplicateTakeIds(logSetups(setups)).size).toBe(0);
      }),
    );
  });
});

describe('getNextUnusedSlate', () => {
  it('skips a slate that the scene already has', () => {
    expect(getNextUnusedSlate(buildTakes('12/A/1', '12/B/1', '12/A/2'))).toBe(
      'C',
    );
  });

  it('ignores the slate of a wild track', () => {
    expect(
      getNextUnusedSlate([
        ...buildTakes('12/149/1'),
        buildTake({slate: 'WT', wild: true}),
      ]),
    ).toBe('150');
  });

  it('reuses a letter of another scene', () => {
    expect(getNextUnusedSlate(buildTakes('11/B/1', '12/A/1'))).toBe('B');
  });

  it('always starts at take 1', () => {
    fc.assert(
      fc.property(fc.array(setupArbitrary, {minLength: 1}), setups => {
        const takes = logSetups(setups);
        const setup = {
          scene: takes.at(-1).scene,
          slate: getNextUnusedSlate(takes),
        };
        expect(getNextLabel(takes, setup).take).toBe(1);
      }),
    );
  });
});

describe('getFirstSlateOfNextScene', () => {
  it('restarts a lettered slate at A', () => {
    expect(getFirstSlateOfNextScene(buildTakes('12/A/1', '12/B/1'))).toBe('A');
  });

  it('restarts without a letter when the scene began without one', () => {
    expect(getFirstSlateOfNextScene(buildTakes('12//1', '12/A/1'))).toBe('');
  });

  it('keeps counting a numeric slate', () => {
    expect(getFirstSlateOfNextScene(buildTakes('12/147/2'))).toBe('148');
  });
});

it('findDuplicateTakeIds reports both takes of a label, ignoring case', () => {
  const takes = buildTakes('12/A/1', '12/A/2', '12/a/1');
  expect([...findDuplicateTakeIds(takes)]).toEqual([takes[0].id, takes[2].id]);
});
