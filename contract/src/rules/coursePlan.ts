import type { Track } from '../records/content';
import type { Assignment, Course, CourseWeek } from '../records/course';

/** `dayOfWeek` runs from 1 to 7. The first result is the day's main practice. */
export function listAssignmentsForDay(courseWeek: CourseWeek, dayOfWeek: number): Assignment[] {
  const parity = dayOfWeek % 2 === 1 ? 'odd' : 'even';
  return courseWeek.assignments.filter(({ days }) => days === 'daily' || days === parity);
}

/** The distinct tracks that a week assigns, shorter choices included. */
export function listAssignedTrackIds(courseWeek: CourseWeek): string[] {
  const trackIds = courseWeek.assignments
    .flatMap(({ practice, shorter }) => [practice, shorter])
    .flatMap((practice) => (practice.kind === 'track' ? [practice.trackId] : []));
  return [...new Set(trackIds)];
}

/** The first week in which `course` assigns `track`, or else the track's own week. */
export function getTrackWeek(course: Course, track: Pick<Track, 'id' | 'week'>): number | null {
  const weekIndex = course.plan.findIndex((courseWeek) =>
    listAssignedTrackIds(courseWeek).includes(track.id),
  );
  return weekIndex === -1 ? track.week : weekIndex + 1;
}
