import { listWeekStartDates } from '@stillpond/contract/rules/courseWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrentCourse } from '../../../utils/currentCourse';
import { formatDate } from '../../../utils/dateFormat';
import { Banner } from '../../common/banner/Banner';

/** Says when the next week begins, before the course and during a break. */
export function NextWeekBanner({ current }: { current: CurrentCourse }): ReactElement | null {
  const { t } = useTranslation('home');
  const { schedule, position } = current;

  if (!schedule || position.phase === 'during' || position.phase === 'after') {
    return null;
  }
  const week = position.phase === 'before' ? 1 : position.week + 1;
  const date = formatDate(listWeekStartDates(schedule)[week - 1] ?? schedule.startDate, 'long');
  return <Banner icon="calendar" message={t(position.phase, { week, date })} />;
}
