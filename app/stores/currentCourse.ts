import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';

import { type CurrentCourse, deriveCurrentCourse } from '../utils/currentCourse';
import { getToday } from './clockStore';
import { useContentStore } from './contentStore';
import { profileStore } from './recordStores';

/** For code outside components, which use `useCurrentCourse` instead. */
export function getCurrentCourse(): CurrentCourse | null {
  const { courses, groups } = useContentStore.getState();
  const profile = profileStore.getState().getRecord(PROFILE_ID);
  return deriveCurrentCourse({ profile, courses, groups, today: getToday() });
}
