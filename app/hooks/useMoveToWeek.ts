import { useTranslation } from 'react-i18next';

import { runWithFailureToast } from '../services/failureToast';
import { getToday } from '../stores/clockStore';
import { chooseCourse } from '../stores/enrolment';
import { createOwnPaceChoice } from '../utils/courseForm';
import { showToast } from '../utils/toast';

/** Returns the function that puts the person in a week of the course, at their own pace. */
export function useMoveToWeek(courseId: string): (week: number) => void {
  const { t } = useTranslation('home');

  async function moveToWeek(week: number): Promise<void> {
    await chooseCourse(createOwnPaceChoice(courseId, week, getToday()));
    showToast(t('today.movedToWeek', { week }));
  }

  return (week) => runWithFailureToast(moveToWeek(week), 'moveToWeek');
}
