import { MIN_TARGET_SIZE } from '../constants/spacing';
import { layOutStones, MAP_SIZE, type StonePlacement } from './stoneLayout';

function doTargetsOverlap(first: StonePlacement, second: StonePlacement) {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < MIN_TARGET_SIZE;
}

describe.each([6, 7, 8])('in every week of a course of %d', (weekCount) => {
  const layouts = Array.from({ length: weekCount }, (_, index) =>
    layOutStones(weekCount, index + 1),
  );

  test('every stone lies within the width of the map', () => {
    const clippedStones = layouts
      .flat()
      .filter(({ x, radius }) => x < radius || x + radius > MAP_SIZE.width);

    expect(clippedStones).toEqual([]);
  });

  test('no two touch targets overlap', () => {
    const overlappingStones = layouts.flatMap((stones) =>
      stones.filter((stone) =>
        stones.some((other) => other !== stone && doTargetsOverlap(stone, other)),
      ),
    );

    expect(overlappingStones).toEqual([]);
  });
});
