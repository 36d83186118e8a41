import type { Course } from '@stillpond/contract/records/course';
import { LENGTH_BANDS, type LengthBand } from '@stillpond/contract/rules/listening';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { useCourseTracks } from '../../../hooks/practice/useCourseTracks';
import { groupMeditations } from '../../../utils/practice/trackSections';
import { ChipGroup } from '../../common/chips/ChipGroup';
import { PageSectionList } from '../../common/layout/PageSectionList';
import type { RefreshProps } from '../../common/layout/useRefreshControl';
import { EmptyState } from '../../common/states/EmptyState';
import { DownloadWeekButton } from './DownloadWeekButton';
import { PracticeLinks } from './PracticeLinks';
import { TrackRow } from './TrackRow';

const LENGTH_FILTERS = ['all', ...LENGTH_BANDS] as const;

interface MeditationListProps extends RefreshProps {
  course: Course | undefined;
}

export function MeditationList({ course, ...refreshProps }: MeditationListProps): ReactElement {
  const { t } = useTranslation('practice');
  const { tracks, currentWeek, isComingUp } = useCourseTracks(course);
  const [lengthBand, setLengthBand] = useState<LengthBand | 'all'>('all');
  const sections = useMemo(
    () => groupMeditations(tracks, currentWeek, lengthBand),
    [tracks, currentWeek, lengthBand],
  );

  const emptyState =
    lengthBand === 'all' ? (
      <EmptyState
        icon="headset"
        title={t('empty.meditationsTitle')}
        message={t('empty.meditationsMessage')}
      />
    ) : (
      <EmptyState
        icon="time"
        title={t('empty.lengthTitle')}
        action={{ label: t('empty.lengthAction'), onPress: () => setLengthBand('all') }}
      />
    );

  return (
    <PageSectionList
      sections={sections}
      header={
        <ChipGroup
          label={t('lengths.label')}
          options={LENGTH_FILTERS.map((value) => ({ value, label: t(`lengths.${value}`) }))}
          value={lengthBand}
          onChange={setLengthBand}
        />
      }
      renderHeadingAction={(title) =>
        title === t('sections.thisWeek') && (
          <DownloadWeekButton tracks={tracks.filter(({ week }) => week === currentWeek)} />
        )
      }
      renderItem={(track) => (
        <TrackRow track={track} week={track.week} isComingUp={isComingUp(track)} />
      )}
      emptyState={emptyState}
      footer={
        <View style={styles.footer}>
          <PracticeLinks />
        </View>
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xl },
});
