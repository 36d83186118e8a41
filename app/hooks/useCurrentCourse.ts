import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';
import { useMemo } from 'react';

import { useContentStore } from '../stores/contentStore';
import { profileStore } from '../stores/recordStores';
import { type CurrentCourse, deriveCurrentCourse } from '../utils/currentCourse';
import { useRecord } from './useRecords';
import { useToday } from './useToday';

/** The person's course and where they are in it. Null until they have one. */
export function useCurrentCourse(): CurrentCourse | null {
  const { record: profile } = useRecord(profileStore, PROFILE_ID);
  const courses = useContentStore((state) => state.courses);
  const groups = useContentStore((state) => state.groups);
  const today = useToday();

  return useMemo(
    () => deriveCurrentCourse({ profile, courses, groups, today }),
    [profile, courses, groups, today],
  );
}
