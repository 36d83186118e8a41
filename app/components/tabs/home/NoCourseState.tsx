import { useNavigation } from '@react-navigation/native';
import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentRefresh } from '../../../hooks/useContentRefresh';
import { useRecord } from '../../../hooks/useRecords';
import { profileStore } from '../../../stores/recordStores';
import { EmptyState } from '../../common/states/EmptyState';
import { LoadGate } from '../../common/states/LoadGate';

/** Home after signing in on a new phone, until the course arrives, or for a code with no course. */
export function NoCourseState(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const courses = useContentRefresh('courses');
  const groups = useContentRefresh('groups');
  const profile = useRecord(profileStore, PROFILE_ID);
  const content = courses.status === 'ready' ? groups : courses;

  return (
    <LoadGate status={content.status} retrying={content.isRefreshing} onRetry={content.refresh}>
      <LoadGate status={profile.status} onRetry={profile.retry}>
        <EmptyState
          title={t('noCourse.title')}
          message={t('noCourse.message')}
          action={{ label: t('noCourse.action'), onPress: () => navigation.navigate('ChangeCode') }}
        />
      </LoadGate>
    </LoadGate>
  );
}
