import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { scenePalettes } from '../../constants/artColors';
import { spacing } from '../../constants/spacing';
import { useScenePhase } from '../../hooks/useScenePhase';
import { layOutStones, MAP_SIZE } from '../../utils/stoneLayout';
import { CourseMapWater } from './CourseMapWater';
import { Shore } from './Shore';
import { Sky } from './Sky';
import { StoneButton } from './StoneButton';

interface CourseMapProps {
  weekCount: number;
  currentWeek: number;
  /** Whether later stones are announced as coming up. They are not at a person's own pace. */
  marksUpcoming?: boolean;
  onPressWeek: (week: number) => void;
  /** Shown in the sky, beside the sun. */
  children?: ReactNode;
}

/** The course as stepping stones across the pond, with the companion on the current week. */
export function CourseMap({
  weekCount,
  currentWeek,
  marksUpcoming = true,
  onPressWeek,
  children,
}: CourseMapProps): ReactElement {
  const phase = useScenePhase();
  const palette = scenePalettes[phase];

  function getStatus(week: number): 'available' | 'current' | 'upcoming' {
    if (week === currentWeek) {
      return 'current';
    }
    return marksUpcoming && week > currentWeek ? 'upcoming' : 'available';
  }

  return (
    <Sky phase={phase}>
      <View style={styles.header}>{children}</View>
      <Shore palette={palette} />
      <View style={[styles.water, { backgroundColor: palette.water }]}>
        <CourseMapWater weekCount={weekCount} currentWeek={currentWeek} palette={palette} />
        {layOutStones(weekCount, currentWeek).map((stone) => (
          <StoneButton
            key={stone.week}
            stone={stone}
            weekCount={weekCount}
            status={getStatus(stone.week)}
            onPress={() => onPressWeek(stone.week)}
          />
        ))}
      </View>
    </Sky>
  );
}

const styles = StyleSheet.create({
  // Overlaps the empty part of the shore, and ends before the moon, on which light text is lost.
  header: {
    zIndex: 1,
    width: '73%',
    minHeight: 76,
    marginBottom: -52,
    paddingLeft: spacing.page,
  },
  water: { width: '100%', aspectRatio: MAP_SIZE.width / MAP_SIZE.height },
});
