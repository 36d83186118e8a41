import type { Course } from '@stillpond/contract/records/course';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../common/chips/ChipGroup';
import { FieldFrame } from '../common/fields/FieldFrame';

interface WeekFieldProps {
  course: Course;
  value: number;
  onChange: (week: number) => void;
}

export function WeekField({ course, value, onChange }: WeekFieldProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const options = Array.from({ length: course.weeks }, (_, index) => ({
    value: index + 1,
    label: t('common:week', { week: index + 1 }),
  }));

  return (
    <FieldFrame label={t('picker.week')} hint={course.plan[value - 1]?.theme}>
      <ChipGroup label={t('picker.week')} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
