import type { Track } from '@stillpond/contract/records/content';
import type { Course } from '@stillpond/contract/records/course';
import { getTrackWeek, listAssignedTrackIds } from '@stillpond/contract/rules/coursePlan';

import { i18n } from '../configs/i18n';
import { type CurrentCourse, isWeekComingUp } from './currentCourse';

export interface TrackListing {
  track: Track;
  week: number | null;
  isComingUp: boolean;
}

export interface TrackSection {
  key: string;
  title: string;
  listings: TrackListing[];
}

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

/** The tracks of `course`: this week's first if it is the current course, then by week. */
export function listCourseTracks(
  course: Course,
  tracks: readonly Track[],
  current: CurrentCourse | null,
): TrackListing[] {
  const currentWeek = getCurrentWeek(course, current);
  const thisWeekTracks = new Set(currentWeek ? listWeekTracks(course, tracks, currentWeek) : []);
  const otherListings = tracks
    .filter((track) => track.courseIds.includes(course.id) && !thisWeekTracks.has(track))
    .map((track) => {
      const week = getTrackWeek(course, track);
      return { track, week, isComingUp: currentWeek !== null && isWeekComingUp(current, week) };
    })
    .sort((a, b) => (a.week ?? 0) - (b.week ?? 0) || a.track.durationSec - b.track.durationSec);

  return [
    ...Array.from(thisWeekTracks, (track) => ({ track, week: currentWeek, isComingUp: false })),
    ...otherListings,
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

export function groupByWeek(listings: TrackListing[], currentWeek: number | null): TrackSection[] {
  return MEDITATION_SECTION_KEYS.map((key) => ({
    key,
    title: i18n.t(`practice:sections.${key}`),
    listings: listings.filter(({ week }) => getSectionKey(week, currentWeek) === key),
  })).filter((section) => section.listings.length > 0);
}

/** Topics are typed by hand, so those that differ only in case are one section. */
export function groupByTopic(listings: TrackListing[]): TrackSection[] {
  const sections = new Map<string, TrackSection>();
  for (const listing of listings) {
    const title = listing.track.topic ?? i18n.t('practice:sections.noTopic');
    const key = title.toLowerCase();
    const section = sections.get(key) ?? { key, title, listings: [] };
    section.listings.push(listing);
    sections.set(key, section);
  }
  return [...sections.values()];
}
