import type { Track } from '@stillpond/contract/records/content';
import type { Course } from '@stillpond/contract/records/course';
import { useMemo } from 'react';

import { useContentStore } from '../../stores/contentStore';
import { isWeekComingUp } from '../../utils/currentCourse';
import { getCurrentWeek, listCourseTracks } from '../../utils/practice/trackSections';
import { useCurrentCourse } from '../useCurrentCourse';

interface CourseTracks {
  /** See `listCourseTracks`. */
  tracks: Track[];
  currentWeek: number | null;
  isComingUp: (track: Track) => boolean;
}

export function useCourseTracks(course: Course | undefined): CourseTracks {
  const allTracks = useContentStore((state) => state.tracks);
  const current = useCurrentCourse();

  return useMemo(() => {
    const currentWeek = course ? getCurrentWeek(course, current) : null;
    return {
      tracks: course ? listCourseTracks(course, allTracks, currentWeek) : [],
      currentWeek,
      isComingUp: ({ week }) => currentWeek !== null && isWeekComingUp(current, week),
    };
  }, [course, allTracks, current]);
}
