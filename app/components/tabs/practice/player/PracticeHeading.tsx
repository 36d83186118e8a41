import type { Track } from '@stillpond/contract/records/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/spacing';
import { useDownloadProgress } from '../../../../hooks/practice/useDownloadProgress';
import { useCurrentCourse } from '../../../../hooks/useCurrentCourse';
import { useContentStore } from '../../../../stores/contentStore';
import type { Playable } from '../../../../types/playback';
import { getPlayableTitle } from '../../../../utils/practice/playable';
import { getCurrentWeek, listCourseTracks } from '../../../../utils/practice/trackSections';
import { Badge } from '../../../common/badge/Badge';
import { Text } from '../../../common/text/Text';
import { DownloadLabel } from '../DownloadLabel';

function CourseBadge({ track }: { track: Track }): ReactElement | null {
  const { t } = useTranslation('practice');
  const current = useCurrentCourse();
  const courses = useContentStore((state) => state.courses);
  const trackCourses = courses.filter(({ id }) => track.courseIds.includes(id));
  const course = trackCourses.find(({ id }) => id === current?.course.id) ?? trackCourses[0];
  if (!course) {
    return null;
  }

  const week = listCourseTracks(course, [track], getCurrentWeek(course, current))[0]?.week;
  const label = week ? t('player.weekAndCourse', { week, course: course.name }) : course.name;
  return <Badge label={label} />;
}

function TrackBadges({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation('practice');
  const { status } = useDownloadProgress([track]);

  return (
    <View style={styles.badges}>
      <CourseBadge track={track} />
      {track.syntheticVoice && <Badge tone="neutral" label={t('player.syntheticVoice')} />}
      {status !== 'none' && <DownloadLabel track={track} />}
    </View>
  );
}

export function PracticeHeading({ playable }: { playable: Playable }): ReactElement {
  return (
    <View style={styles.heading}>
      {playable.kind === 'track' && <TrackBadges track={playable.track} />}
      <Text variant="title" headingLevel={1} numberOfLines={3}>
        {getPlayableTitle(playable)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
