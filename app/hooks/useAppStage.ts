import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';

import { useContentStore } from '../stores/contentStore';
import { profileStore } from '../stores/recordStores';
import { useSessionStore } from '../stores/sessionStore';
import { getDefaultChoice } from '../utils/courseChoice';
import { useRecord } from './useRecords';
import { useToday } from './useToday';

type AppStage = 'needsCode' | 'needsCourse' | 'ready';

export function useAppStage(): AppStage {
  const hasAccess = useSessionStore((state) => state.access === 'granted');
  const { record: profile, status: profileStatus } = useRecord(profileStore, PROFILE_ID);
  const today = useToday();
  const needsCourse = useContentStore((content) => {
    if (profileStatus !== 'ready' || content.courses.length === 0 || !content.versions.groups) {
      return false;
    }
    return profile
      ? !content.courses.some(({ id }) => id === profile.courseId)
      : getDefaultChoice(content, today) === null;
  });

  if (!hasAccess) {
    return 'needsCode';
  }
  return needsCourse ? 'needsCourse' : 'ready';
}
