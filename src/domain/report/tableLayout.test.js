import fc from 'fast-check';
import {buildTracks} from '../../../test/builders';
import {buildShootModel} from '../../../test/reportStates';
import {getPageGeometry} from './metrics';
import {computeTableLayout, getCellInset, listColumns} from './tableLayout';
import {sumValues} from './widths';

const TABLE_WIDTH = getPageGeometry('Letter').contentWidth;

const computeLayout = options =>
  computeTableLayout(buildShootModel({takeCount: 3, ...options}), TABLE_WIDTH);

const nameArbitrary = fc.oneof(
  fc.string(),
  fc.string({maxLength: 100, size: 'max'}),
);
const layoutArbitrary = fc
  .record({
    fileName: nameArbitrary,
    scene: nameArbitrary,
    slate: nameArbitrary,
    take: fc.integer({min: 1, max: 9999}),
    falseStart: fc.boolean(),
    wild: fc.boolean(),
    tracks: fc
      .array(nameArbitrary, {maxLength: 16, size: 'max'})
      .map(names => buildTracks(...names)),
  })
  .map(fields => computeLayout({getTakeFields: () => fields}));

describe('computeTableLayout', () => {
  it('has a note column beside 6 tracks', () => {
    expect(computeLayout({trackCount: 6}).noteColumn).not.toBeNull();
  });

  it('has no note column beside 16 tracks', () => {
    expect(computeLayout({trackCount: 16}).noteColumn).toBeNull();
  });

  it('keeps the columns within the width of the table', () => {
    fc.assert(
      fc.property(layoutArbitrary, layout => {
        const widths = listColumns(layout).map(
          ({width}) => width + getCellInset(layout.scale),
        );
        expect(sumValues(widths)).toBeLessThanOrEqual(TABLE_WIDTH);
      }),
    );
  });

  it('makes no column narrower than its head', () => {
    fc.assert(
      fc.property(layoutArbitrary, layout => {
        expect(
          listColumns(layout).filter(({width, headWidth}) => width < headWidth),
        ).toEqual([]);
      }),
    );
  });
});
