import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiredSignInBanner } from '../../components/account/ExpiredSignInBanner';
import { PageScroll } from '../../components/common/layout/PageScroll';
import { ScenePage } from '../../components/common/layout/ScenePage';
import { TabPage } from '../../components/common/layout/TabPage';
import { LoadGate } from '../../components/common/states/LoadGate';
import { CourseEndCard } from '../../components/tabs/home/CourseEndCard';
import { CourseScene } from '../../components/tabs/home/CourseScene';
import { GroupNotices } from '../../components/tabs/home/GroupNotices';
import { HomeHighlights } from '../../components/tabs/home/HomeHighlights';
import { NextWeekBanner } from '../../components/tabs/home/NextWeekBanner';
import { NoCourseState } from '../../components/tabs/home/NoCourseState';
import { TodayChecklist } from '../../components/tabs/home/TodayChecklist';
import { TodayHeading } from '../../components/tabs/home/TodayHeading';
import { TodayPractices } from '../../components/tabs/home/TodayPractices';
import { useContentRefresh } from '../../hooks/useContentRefresh';
import { useCurrentCourse } from '../../hooks/useCurrentCourse';
import { useSessionStore } from '../../stores/sessionStore';
import type { HomeStackParamList } from '../../types/navigation/homeStack';

type HomeTabProps = NativeStackScreenProps<HomeStackParamList, 'HomeTab'>;

export function HomeTab({ navigation }: HomeTabProps): ReactElement {
  const { t } = useTranslation();
  const current = useCurrentCourse();
  const isSignInExpired = useSessionStore((session) => session.isSignInExpired);
  const { status, isRefreshing, refresh } = useContentRefresh('tracks');

  if (!current) {
    return (
      <TabPage title={t('appName')}>
        <PageScroll refreshing={isRefreshing} onRefresh={refresh}>
          <NoCourseState />
        </PageScroll>
      </TabPage>
    );
  }
  return (
    <ScenePage
      scene={
        <CourseScene
          current={current}
          onPressWeek={(week) => navigation.navigate('Week', { week })}
        />
      }
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      <NextWeekBanner current={current} />
      {current.position.phase === 'after' && <CourseEndCard course={current.course} />}
      <TodayHeading current={current} />
      <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
        <TodayPractices current={current} belowMainPractice={<GroupNotices />} />
        <TodayChecklist current={current} />
        {isSignInExpired && <ExpiredSignInBanner />}
        <HomeHighlights current={current} />
      </LoadGate>
    </ScenePage>
  );
}
