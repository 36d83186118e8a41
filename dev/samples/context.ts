import type { Server } from '@stillpond/server/platform/server';

/** What each subject's sample data is built on. `db` is one transaction for all of it. */
export interface SampleContext extends Pick<Server, 'db' | 'media' | 'clock' | 'config'> {
  /** The starter library's courses, in their order. */
  courseIds: [string, ...string[]];
  /** The sample code for the first course. */
  oneCourseCodeId: string;
  /** The sample code for every course. */
  allCoursesCodeId: string;
}
