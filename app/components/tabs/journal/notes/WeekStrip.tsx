import type { Day } from '@stillpond/contract/fields';
import type { Note } from '@stillpond/contract/records/personal';
import { getCalendars } from 'expo-localization';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../utils/dateFormat';
import { listCalendarWeek } from '../../../../utils/journal/moods';
import { getMoodLabel } from '../../../../utils/journal/notes';
import { Companion } from '../../../art/Companion';
import { Text } from '../../../common/text/Text';
import { MoodPlaceholder } from '../MoodPlaceholder';

const FACE_SIZE = 38;
/** expo-localization counts weekdays from 1 for Sunday. */
const MONDAY = 2;

interface DayCellProps {
  day: Day;
  isToday: boolean;
  /** The day's notes, newest first. */
  notes: readonly Note[];
}

function DayCell({ day, isToday, notes }: DayCellProps): ReactElement {
  const { t } = useTranslation('journal');
  const mood = notes.find((note) => note.mood !== null)?.mood;
  const hasNote = notes.length > 0;
  const fallbackLabel = t(hasNote ? 'notes.dayWithoutMood' : 'notes.dayWithoutNote');

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(day, 'long')}: ${mood ? getMoodLabel(mood) : fallbackLabel}`}
      style={styles.day}
    >
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'accentText' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(day, 'weekday')}
      </Text>
      {hasNote ? <Companion size={FACE_SIZE} mood={mood} /> : <MoodPlaceholder size={FACE_SIZE} />}
    </View>
  );
}

/** Each day of this calendar week with its latest mood. `notes` must be newest first. */
export const WeekStrip = memo(function WeekStrip({
  notes,
}: {
  notes: readonly Note[];
}): ReactElement {
  const { t } = useTranslation('journal');
  const today = useToday();
  const days = listCalendarWeek(today, (getCalendars()[0].firstWeekday ?? MONDAY) - 1);

  return (
    <View role="group" aria-label={t('notes.weekStrip')} style={styles.strip}>
      {days.map((day) => (
        <DayCell
          key={day}
          day={day}
          isToday={day === today}
          notes={notes.filter(({ date }) => date === day)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});
