import type { Course } from '@stillpond/contract/records/course';
import { getCoursePosition } from '@stillpond/contract/rules/courseWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import { useContentStore } from '../../stores/contentStore';
import type { CourseFormValues } from '../../utils/courseForm';
import { formatDate } from '../../utils/dateFormat';
import { SwitchRow } from '../common/rows/SwitchRow';
import { DateField } from '../pickers/DateField';

/** The iOS picker otherwise scrolls to years that the contract refuses. */
const START_DATE_RANGE = { minimumDay: '2000-01-01', maximumDay: '2099-12-31' };

interface StartDateFieldsProps {
  course: Course;
  values: CourseFormValues;
  onChange: (changes: Partial<CourseFormValues>) => void;
}

export function StartDateFields({ course, values, onChange }: StartDateFieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const today = useToday();
  const group = useContentStore(({ groups }) =>
    groups.find(({ courseId }) => courseId === course.id),
  );
  const schedule = { startDate: values.startDate, weeks: course.weeks, breaks: [] };
  const { phase, week } = getCoursePosition(schedule, today);
  const isOutsideCourse = phase === 'before' || phase === 'after';

  return (
    <>
      {group && (
        <SwitchRow
          label={t('picker.followGroup')}
          description={t('picker.groupDates', {
            name: group.name,
            date: formatDate(group.startDate, 'withYear'),
          })}
          checked={values.followsGroup}
          onChange={(followsGroup) => onChange({ followsGroup })}
        />
      )}
      {!values.followsGroup && (
        <DateField
          {...START_DATE_RANGE}
          label={t('picker.startDate')}
          hint={
            isOutsideCourse
              ? t(`picker.startHint.${phase}`)
              : t('picker.startHint.during', { week })
          }
          value={values.startDate}
          onChange={(startDate) => onChange({ startDate })}
        />
      )}
    </>
  );
}
