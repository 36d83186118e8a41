import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CourseForm } from '../../hooks/useCourseForm';
import { useContentStore } from '../../stores/contentStore';
import { RadioGroup } from '../common/rows/RadioGroup';
import { SectionHeading } from '../common/text/SectionHeading';
import { CourseOptions } from './CourseOptions';
import { StartDateFields } from './StartDateFields';
import { WeekField } from './WeekField';

const MODES = ['weekly', 'ownPace'] as const;

export function CourseFields({ form }: { form: CourseForm }): ReactElement {
  const { t } = useTranslation('onboarding');
  const courses = useContentStore((content) => content.courses);
  const { values, selectCourse, updateValues } = form;
  const course = courses.find(({ id }) => id === values.courseId);

  const modeOptions = MODES.map((mode) => ({
    value: mode,
    label: t(`picker.${mode}`),
    description: t(`picker.${mode}Description`),
  }));

  return (
    <>
      <CourseOptions courses={courses} value={values.courseId} onChange={selectCourse} />
      <View>
        <SectionHeading title={t('picker.pace')} />
        <RadioGroup
          label={t('picker.pace')}
          options={modeOptions}
          value={values.mode}
          onChange={(mode) => updateValues({ mode })}
        />
      </View>
      {course && values.mode === 'weekly' && (
        <StartDateFields course={course} values={values} onChange={updateValues} />
      )}
      {course && values.mode === 'ownPace' && (
        <WeekField
          course={course}
          value={values.manualWeek}
          onChange={(manualWeek) => updateValues({ manualWeek })}
        />
      )}
    </>
  );
}
