import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOODS } from '../../../../constants/moods';
import { spacing } from '../../../../constants/spacing';
import { useWeeklyMoods } from '../../../../hooks/journal/useWeeklyMoods';
import { getMoodLabel } from '../../../../utils/journal/notes';
import type { RunProgress } from '../../../../utils/journal/progress';
import { Companion } from '../../../art/Companion';
import { SectionHeading } from '../../../common/text/SectionHeading';
import { Text } from '../../../common/text/Text';
import { MoodPlaceholder } from '../MoodPlaceholder';
import { WeekLabel } from './WeekLabel';

const FACE_SIZE = 32;
/** The vertical distance between two adjacent moods. */
const MOOD_STEP_HEIGHT = 12;

/** `mood` is a mean, so it can lie between two moods. */
function MoodColumn({ week, mood }: { week: number; mood: number | undefined }): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const moodLabel = mood === undefined ? t('progress.noMood') : getMoodLabel(Math.round(mood));

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('common:week', { week })}: ${moodLabel}`}
      style={styles.column}
    >
      <View style={[styles.track, { paddingBottom: ((mood ?? 1) - 1) * MOOD_STEP_HEIGHT }]}>
        {mood === undefined ? (
          <MoodPlaceholder size={FACE_SIZE / 2} />
        ) : (
          <Companion size={FACE_SIZE} mood={Math.round(mood)} />
        )}
      </View>
      <WeekLabel week={week} />
    </View>
  );
}

export function MoodChart({ progress }: { progress: RunProgress }): ReactElement {
  const { t } = useTranslation('journal');
  const moodsByWeek = useWeeklyMoods(progress.runKey);

  return (
    <View style={styles.section}>
      <SectionHeading title={t('progress.mood')} />
      {moodsByWeek.size === 0 ? (
        <Text variant="small" color="textMuted">
          {t('progress.moodEmpty')}
        </Text>
      ) : (
        <View style={styles.columns}>
          {progress.weeks.map(({ runWeek: { week } }) => (
            <MoodColumn key={week} week={week} mood={moodsByWeek.get(week)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { justifyContent: 'flex-end', height: FACE_SIZE + (MOODS.length - 1) * MOOD_STEP_HEIGHT },
});
