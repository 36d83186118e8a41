import type { Course } from '@stillpond/contract/records/course';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourseTracks } from '../../../hooks/practice/useCourseTracks';
import { groupTalks } from '../../../utils/practice/trackSections';
import { PageSectionList } from '../../common/layout/PageSectionList';
import type { RefreshProps } from '../../common/layout/useRefreshControl';
import { EmptyState } from '../../common/states/EmptyState';
import { TrackRow } from './TrackRow';

interface TalkListProps extends RefreshProps {
  course: Course | undefined;
}

export function TalkList({ course, ...refreshProps }: TalkListProps): ReactElement {
  const { t } = useTranslation('practice');
  const { tracks, isComingUp } = useCourseTracks(course);
  const sections = useMemo(() => groupTalks(tracks), [tracks]);

  return (
    <PageSectionList
      sections={sections}
      renderItem={(track) => (
        <TrackRow track={track} week={track.week} isComingUp={isComingUp(track)} />
      )}
      emptyState={
        <EmptyState icon="mic" title={t('empty.talksTitle')} message={t('empty.talksMessage')} />
      }
      {...refreshProps}
    />
  );
}
