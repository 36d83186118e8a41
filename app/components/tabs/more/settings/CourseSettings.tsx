import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentCourse } from '../../../../hooks/useCurrentCourse';
import { selectUsedBytes, useDownloadsStore } from '../../../../stores/downloads/downloadsStore';
import { useSessionStore } from '../../../../stores/sessionStore';
import type { CurrentCourse } from '../../../../utils/currentCourse';
import { formatDate } from '../../../../utils/dateFormat';
import { formatFileSize } from '../../../../utils/fileSizeFormat';
import { ListRow } from '../../../common/rows/ListRow';
import { RowGroup } from '../../../common/rows/RowGroup';

export function CourseSettings(): ReactElement {
  const { t } = useTranslation('more', { keyPrefix: 'settings.course' });
  const navigation = useNavigation();
  const current = useCurrentCourse();
  const code = useSessionStore((state) => state.code);
  const usedBytes = useDownloadsStore(selectUsedBytes);

  function describeCourse({ course, schedule, position }: CurrentCourse): string {
    return schedule
      ? t('weekly', { course: course.name, startDate: formatDate(schedule.startDate, 'withYear') })
      : t('ownPace', { course: course.name, week: position.week });
  }

  return (
    <RowGroup title={t('title')}>
      <ListRow
        icon="footsteps"
        label={t('change')}
        description={current ? describeCourse(current) : undefined}
        onPress={() => navigation.navigate('CoursePicker')}
      />
      <ListRow
        icon="key"
        label={t('changeCode')}
        description={code ?? undefined}
        onPress={() => navigation.navigate('ChangeCode')}
      />
      <ListRow
        icon="arrow-down-circle"
        label={t('downloads')}
        description={
          usedBytes > 0 ? t('spaceUsed', { size: formatFileSize(usedBytes) }) : t('noDownloads')
        }
        onPress={() => navigation.navigate('Downloads')}
      />
    </RowGroup>
  );
}
