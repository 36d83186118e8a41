/** The course map's water, in drawing units. One unit is one point on a 375-point phone. */
export const MAP_SIZE = { width: 375, height: 188 } as const;

const SIDE_MARGIN = 36;
const FARTHEST_Y = 20;
const NEAREST_Y = 142;
const FARTHEST_RADIUS = 17;
const NEAREST_RADIUS = 25;
const CURRENT_RADIUS_BONUS = 12;

// Steps alternate between steep and shallow, so that neighbouring touch targets are separated
// either vertically or horizontally.
const STEEP_STEP = { width: 20, height: 52 };
const SHALLOW_STEP_WIDTH = 54;
const CURRENT_STEP_WIDTH = 66;

export interface StonePlacement {
  week: number;
  x: number;
  y: number;
  radius: number;
}

/** Whether the step from `week` to the next is steep. The last step always is. */
function isSteepStep(week: number, weekCount: number): boolean {
  return (weekCount - week) % 2 === 1;
}

function getStoneY(week: number, weekCount: number): number {
  const pairIndex = Math.floor((weekCount - week) / 2);
  const pairHeight = (NEAREST_Y - FARTHEST_Y - STEEP_STEP.height) / (Math.floor(weekCount / 2) - 1);
  const stepHeight = isSteepStep(week, weekCount) ? STEEP_STEP.height : 0;
  return FARTHEST_Y + pairIndex * pairHeight + stepHeight;
}

/** The unscaled horizontal distance from the first stone to the stone of `week`. */
function getStoneOffset(week: number, weekCount: number, currentWeek: number): number {
  let offset = 0;
  for (let fromWeek = 1; fromWeek < week; fromWeek += 1) {
    const stepWidth = isSteepStep(fromWeek, weekCount) ? STEEP_STEP.width : SHALLOW_STEP_WIDTH;
    const touchesCurrentWeek = fromWeek === currentWeek || fromWeek + 1 === currentWeek;
    offset += touchesCurrentWeek ? CURRENT_STEP_WIDTH : stepWidth;
  }
  return offset;
}

/** Lays the stones from the near left to the far right, with room around the current one. */
export function layOutStones(weekCount: number, currentWeek: number): StonePlacement[] {
  const getMargin = (week: number): number =>
    SIDE_MARGIN + (week === currentWeek ? CURRENT_RADIUS_BONUS : 0);
  const pathWidth = MAP_SIZE.width - getMargin(1) - getMargin(weekCount);
  const scale = pathWidth / getStoneOffset(weekCount, weekCount, currentWeek);

  return Array.from({ length: weekCount }, (_, index) => {
    const week = index + 1;
    const y = getStoneY(week, weekCount);
    const nearness = (y - FARTHEST_Y) / (NEAREST_Y - FARTHEST_Y);
    const radius = FARTHEST_RADIUS + nearness * (NEAREST_RADIUS - FARTHEST_RADIUS);
    return {
      week,
      x: getMargin(1) + scale * getStoneOffset(week, weekCount, currentWeek),
      y,
      radius: week === currentWeek ? radius + CURRENT_RADIUS_BONUS : radius,
    };
  });
}
