import fc from 'fast-check';
import { findNearestPoint, getSpreadPosition, splitAtGaps } from './chart-geometry';

describe('chart geometry', () => {
  it('starts a new segment after a day without data', () => {
    expect(splitAtGaps([null, 1, 2, null, null, 3])).toEqual([[1, 2], [3]]);
  });

  it('keeps every value in order when splitting', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.integer())), (items) => {
        expect(splitAtGaps(items).flat()).toEqual(items.filter((item) => item !== null));
      }),
      { seed: 1 }
    );
  });

  it('centres a single item', () => {
    expect(getSpreadPosition(0, 1, 100, 200)).toBe(150);
  });

  it('finds the point nearest to a touch', () => {
    const points = [10, 50, 90].map((x) => ({ x, y: 0 }));
    expect(findNearestPoint(points, 68)).toBe(points[1]);
  });
});
