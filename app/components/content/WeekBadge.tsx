import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentCourse } from '../../hooks/useCurrentCourse';
import { isWeekComingUp } from '../../utils/currentCourse';
import { Badge } from '../common/badge/Badge';

interface WeekBadgeProps {
  week: number | null;
  /** The content's courses. Only a week of the person's own course can be coming up. */
  courseIds: readonly string[];
}

export function WeekBadge({ week, courseIds }: WeekBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const current = useCurrentCourse();

  if (week === null) {
    return null;
  }
  const isOwnCourse = current !== null && courseIds.includes(current.course.id);
  return isOwnCourse && isWeekComingUp(current, week) ? (
    <Badge tone="neutral" label={t('comingUpWeek', { week })} />
  ) : (
    <Badge label={t('week', { week })} />
  );
}
