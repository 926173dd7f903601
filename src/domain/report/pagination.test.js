import fc from 'fast-check';
import {paginateBlocks} from './pagination';
import {sumValues} from './widths';

const HEIGHTS = {firstPageHeight: 60, pageHeight: 100};

const paginateLineCounts = lineCounts =>
  paginateBlocks(
    lineCounts.map((lineCount, id) => ({
      id,
      lineCount,
      lineHeight: 10,
      padding: 5,
    })),
    HEIGHTS,
  );

/** Describes each page as `id:start-end` fragments. */
const describePages = lineCounts =>
  paginateLineCounts(lineCounts).map(page =>
    page.map(({block, range}) => `${block.id}:${range.start}-${range.end}`),
  );

const lineCountsArbitrary = fc.array(fc.nat(25));
const countLines = ({range}) => range.end - range.start;

describe('paginateBlocks', () => {
  it('moves a block that does not fit to the next page, whole', () => {
    expect(describePages([2, 4])).toEqual([['0:0-2'], ['1:0-4']]);
  });

  it('splits a block that is taller than a page', () => {
    expect(describePages([2, 14])).toEqual([
      ['0:0-2', '1:0-3'],
      ['1:3-12'],
      ['1:12-14'],
    ]);
  });

  it('splits a block instead of leaving the first page empty', () => {
    expect(describePages([7])).toEqual([['0:0-5'], ['0:5-7']]);
  });

  it('throws when a page cannot hold one line', () => {
    expect(() =>
      paginateBlocks([{lineCount: 1, lineHeight: 99, padding: 5}], HEIGHTS),
    ).toThrow('pageHeight must be at least 104, received 100');
  });

  it('keeps the line count of each block', () => {
    fc.assert(
      fc.property(lineCountsArbitrary, lineCounts => {
        const actualCounts = lineCounts.map(() => 0);
        for (const fragment of paginateLineCounts(lineCounts).flat()) {
          actualCounts[fragment.block.id] += countLines(fragment);
        }
        expect(actualCounts).toEqual(lineCounts);
      }),
    );
  });

  it('fills no page beyond its height', () => {
    fc.assert(
      fc.property(lineCountsArbitrary, lineCounts => {
        paginateLineCounts(lineCounts).forEach((page, index) => {
          const height = sumValues(
            page.map(fragment => countLines(fragment) * 10 + 5),
          );
          expect(height).toBeLessThanOrEqual(
            index === 0 ? HEIGHTS.firstPageHeight : HEIGHTS.pageHeight,
          );
        });
      }),
    );
  });
});
