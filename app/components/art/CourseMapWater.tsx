import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { artColors, type ScenePalette } from '../../constants/artColors';
import { layOutStones, MAP_SIZE } from '../../utils/stoneLayout';
import { Drawing } from './Drawing';
import { CompanionShape } from './shapes/CompanionShape';
import { Lily } from './shapes/Lily';
import { Ripples } from './shapes/Ripples';
import { Stone } from './shapes/Stone';
import { Stroke } from './shapes/Stroke';

const PASSED_STONE_PALETTE = {
  stone: artColors.passedStone,
  stoneShade: artColors.passedStoneShade,
};

/** The stone radius on which the companion is drawn at full size. */
const COMPANION_FULL_SIZE_RADIUS = 50;

/** The drawing extends above the water, where the companion on a far stone reaches. */
const HEADROOM = 40;
const DRAWING_HEIGHT = MAP_SIZE.height + HEADROOM;

interface CourseMapWaterProps {
  weekCount: number;
  currentWeek: number;
  palette: ScenePalette;
}

export const CourseMapWater = memo(function CourseMapWater({
  weekCount,
  currentWeek,
  palette,
}: CourseMapWaterProps): ReactElement {
  const stones = layOutStones(weekCount, currentWeek);
  const currentStone = stones[currentWeek - 1];

  return (
    <Drawing viewBox={`0 ${-HEADROOM} ${MAP_SIZE.width} ${DRAWING_HEIGHT}`} style={styles.drawing}>
      <Stroke d="M30 20h44M52 34h26M236 146h46M222 158h26" color={palette.ripple} />
      <Lily padColor={palette.tree} transform="translate(330 138)" />
      {stones.map(({ week, x, y, radius }) => (
        <Fragment key={week}>
          <Ripples x={x} y={y + radius / 4} radii={[radius * 1.32]} color={palette.ripple} />
          <Stone
            x={x}
            y={y}
            radius={radius}
            palette={week < currentWeek ? PASSED_STONE_PALETTE : palette}
          />
        </Fragment>
      ))}
      {currentStone && (
        <CompanionShape
          transform={`translate(${currentStone.x} ${currentStone.y + 4}) scale(${currentStone.radius / COMPANION_FULL_SIZE_RADIUS})`}
        />
      )}
    </Drawing>
  );
});

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    aspectRatio: MAP_SIZE.width / DRAWING_HEIGHT,
  },
});
