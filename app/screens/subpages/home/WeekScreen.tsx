import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScroll } from '../../../components/common/layout/PageScroll';
import { Subpage } from '../../../components/common/layout/Subpage';
import { LoadGate } from '../../../components/common/states/LoadGate';
import { WeekContents } from '../../../components/tabs/home/WeekContents';
import { WeekHeader } from '../../../components/tabs/home/WeekHeader';
import { useContentRefresh } from '../../../hooks/useContentRefresh';
import { useCurrentCourse } from '../../../hooks/useCurrentCourse';
import type { HomeStackParamList } from '../../../types/navigation/homeStack';

type WeekScreenProps = NativeStackScreenProps<HomeStackParamList, 'Week'>;

export function WeekScreen({ route }: WeekScreenProps): ReactElement {
  const { t } = useTranslation();
  const { week } = route.params;
  const current = useCurrentCourse();
  const { status, isRefreshing, refresh } = useContentRefresh('tracks');

  return (
    <Subpage title={t('week', { week })}>
      {current && (
        <PageScroll refreshing={isRefreshing} onRefresh={refresh}>
          <WeekHeader current={current} week={week} />
          <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
            <WeekContents course={current.course} week={week} />
          </LoadGate>
        </PageScroll>
      )}
    </Subpage>
  );
}
