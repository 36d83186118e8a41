import { useNavigation } from '@react-navigation/native';
import type { Course } from '@stillpond/contract/records/course';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentStore } from '../../../stores/contentStore';
import { listWeekTracks } from '../../../utils/practice/trackSections';
import { ListRow } from '../../common/rows/ListRow';
import { RowGroup } from '../../common/rows/RowGroup';
import { EmptyState } from '../../common/states/EmptyState';
import { SectionHeading } from '../../common/text/SectionHeading';
import { DownloadWeekButton } from '../practice/DownloadWeekButton';
import { TrackRow } from '../practice/TrackRow';
import { WeekPlan } from './WeekPlan';

export function WeekContents({ course, week }: { course: Course; week: number }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const content = useContentStore();
  const tracks = listWeekTracks(course, content.tracks, week);
  const posts = content.blog.filter((post) => post.courseId === course.id && post.week === week);
  const readings = content.readings.filter(
    (reading) => reading.courseIds.includes(course.id) && reading.week === week,
  );
  const hasTexts = posts.length > 0 || readings.length > 0;

  if (!course.plan[week - 1] && tracks.length === 0 && !hasTexts) {
    return <EmptyState title={t('week.emptyTitle')} message={t('week.emptyMessage')} />;
  }
  return (
    <>
      <WeekPlan course={course} week={week} />
      {tracks.length > 0 && (
        <SectionHeading
          title={t('week.tracks')}
          trailing={<DownloadWeekButton tracks={tracks} />}
        />
      )}
      {tracks.map((track) => (
        <TrackRow key={track.id} track={track} week={null} isComingUp={false} />
      ))}
      {hasTexts && (
        <>
          <SectionHeading title={t('week.texts')} />
          <RowGroup>
            {posts.map(({ id, title }) => (
              <ListRow
                key={id}
                icon="newspaper"
                label={title}
                description={t('week.post')}
                onPress={() => navigation.navigate('BlogPost', { postId: id })}
              />
            ))}
            {readings.map(({ id, title, topic }) => (
              <ListRow
                key={id}
                icon="book"
                label={title}
                description={topic}
                onPress={() => navigation.navigate('Reading', { readingId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
