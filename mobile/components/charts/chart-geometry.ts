export interface ChartPoint {
  x: number;
  y: number;
}

/** Spreads `count` items evenly from `start` to `end`. A single item sits in the middle. */
export function getSpreadPosition(
  index: number,
  count: number,
  start: number,
  end: number
): number {
  return start + (end - start) * (count > 1 ? index / (count - 1) : 0.5);
}

/** Splits at each null, so that a line is never drawn across a day without data. */
export function splitAtGaps<Item>(items: readonly (Item | null)[]): Item[][] {
  const segments: Item[][] = [[]];
  for (const item of items) {
    if (item === null) segments.push([]);
    else segments[segments.length - 1]?.push(item);
  }
  return segments.filter((segment) => segment.length > 0);
}

/** Every tangent is horizontal, so the curve never overshoots a value. */
export function createCurvePath(points: readonly ChartPoint[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${x} ${y}`;
      const middleX = (previous.x + x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join('');
}

export function createAreaPath(points: readonly ChartPoint[], baselineY: number): string {
  return `${createCurvePath(points)}V${baselineY}H${points[0]?.x ?? 0}Z`;
}

export function findNearestPoint<Point extends ChartPoint>(
  points: readonly Point[],
  x: number
): Point | undefined {
  return [...points].sort((first, second) => Math.abs(first.x - x) - Math.abs(second.x - x))[0];
}
