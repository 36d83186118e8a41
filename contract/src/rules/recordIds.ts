import type { SurveyResponse, Tick } from '../records/personal';

// Natural keys: the same review or tick, made on two phones, is one record.
// A favourite's id is its `wisdomItemId`.

export const PROFILE_ID = 'profile';

export function getSurveyId(
  survey: Pick<SurveyResponse, 'run' | 'week'> & { courseId: string },
): string {
  return `${survey.courseId}:${survey.run}:${survey.week}`;
}

export function getTickId(tick: Pick<Tick, 'date' | 'postId' | 'practiceIndex'>): string {
  return `${tick.date}:${tick.postId}:${tick.practiceIndex}`;
}
