import type { Track } from '@stillpond/contract/records/content';
import type { Course } from '@stillpond/contract/records/course';
import { getTrackWeek, listAssignedTrackIds } from '@stillpond/contract/rules/coursePlan';
import { getLengthBand, type LengthBand } from '@stillpond/contract/rules/listening';

import { i18n } from '../../configs/i18n';
import type { CurrentCourse } from '../currentCourse';
import { groupIntoSections, type Section } from '../sections';

const MEDITATION_SECTION_KEYS = ['thisWeek', 'later', 'earlier', 'byWeek', 'anyTime'] as const;
type MeditationSectionKey = (typeof MEDITATION_SECTION_KEYS)[number];

/** The week's assigned tracks in the plan's order, then the others that belong to it. */
export function listWeekTracks(course: Course, tracks: readonly Track[], week: number): Track[] {
  const courseWeek = course.plan[week - 1];
  const assignedTracks = (courseWeek ? listAssignedTrackIds(courseWeek) : []).flatMap(
    (trackId) => tracks.find(({ id }) => id === trackId) ?? [],
  );
  const otherTracks = tracks
    .filter((track) => track.week === week && track.courseIds.includes(course.id))
    .filter((track) => getTrackWeek(course, track) === week);
  return [...new Set([...assignedTracks, ...otherTracks])];
}

/**
 * The tracks of `course`, each with the `week` that it has there. This week's come first and have
 * the current week, even if an earlier week assigned them too.
 */
export function listCourseTracks(
  course: Course,
  tracks: readonly Track[],
  currentWeek: number | null,
): Track[] {
  const thisWeekTracks = new Set(currentWeek ? listWeekTracks(course, tracks, currentWeek) : []);
  const otherTracks = tracks
    .filter((track) => track.courseIds.includes(course.id) && !thisWeekTracks.has(track))
    .map((track) => ({ ...track, week: getTrackWeek(course, track) }))
    .sort((a, b) => (a.week ?? 0) - (b.week ?? 0) || a.durationSec - b.durationSec);

  return [
    ...Array.from(thisWeekTracks, (track) => ({ ...track, week: currentWeek })),
    ...otherTracks,
  ];
}

/** Null for a course that the person is only looking at. */
export function getCurrentWeek(course: Course, current: CurrentCourse | null): number | null {
  return current?.course.id === course.id ? current.position.week : null;
}

function getSectionKey(week: number | null, currentWeek: number | null): MeditationSectionKey {
  if (week === null) {
    return 'anyTime';
  }
  if (currentWeek === null) {
    return 'byWeek';
  }
  if (week === currentWeek) {
    return 'thisWeek';
  }
  return week > currentWeek ? 'later' : 'earlier';
}

export function groupMeditations(
  courseTracks: readonly Track[],
  currentWeek: number | null,
  lengthBand: LengthBand | 'all',
): Section<Track>[] {
  const meditations = courseTracks
    .filter(({ kind }) => kind === 'meditation')
    .filter(({ durationSec }) => lengthBand === 'all' || getLengthBand(durationSec) === lengthBand);

  return MEDITATION_SECTION_KEYS.map((key) => ({
    title: i18n.t(`practice:sections.${key}`),
    items: meditations.filter(({ week }) => getSectionKey(week, currentWeek) === key),
  })).filter(({ items }) => items.length > 0);
}

export function groupTalks(courseTracks: readonly Track[]): Section<Track>[] {
  const talks = courseTracks.filter(({ kind }) => kind === 'talk');
  return groupIntoSections(
    [...talks.filter(({ topic }) => topic), ...talks.filter(({ topic }) => !topic)],
    ({ topic }) => topic ?? i18n.t('practice:sections.noTopic'),
  );
}
