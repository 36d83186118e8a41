import { useForm, useWatch } from 'react-hook-form';

import { useContentStore } from '../stores/contentStore';
import { chooseCourse } from '../stores/enrolment';
import {
  convertToChoice,
  type CourseFormValues,
  createCurrentValues,
  createStartValues,
} from '../utils/courseForm';
import { useCurrentCourse } from './useCurrentCourse';
import { type FormSubmission, useFormSubmit } from './useFormSubmit';
import { useToday } from './useToday';

export interface CourseForm {
  values: CourseFormValues;
  submission: FormSubmission;
  selectCourse: (courseId: string) => void;
  updateValues: (changes: Partial<CourseFormValues>) => void;
}

interface CourseFormOptions {
  isRetake?: boolean;
  onSaved?: () => void;
}

export function useCourseForm({ isRetake = false, onSaved }: CourseFormOptions = {}): CourseForm {
  const current = useCurrentCourse();
  const firstCourse = useContentStore((content) => content.courses[0]);
  const group = useContentStore((content) => content.groups[0]);
  const today = useToday();

  function createValues(courseId: string): CourseFormValues {
    if (isRetake) {
      return createStartValues(courseId, undefined, today);
    }
    return courseId === current?.course.id
      ? createCurrentValues(current, today)
      : createStartValues(courseId, group, today);
  }

  const form = useForm({
    defaultValues: createValues(current?.course.id ?? firstCourse?.id ?? ''),
  });
  const { control, reset } = form;
  const values = useWatch({ control, compute: (formValues: CourseFormValues) => formValues });

  const submission = useFormSubmit(form, async (submittedValues) => {
    await chooseCourse(convertToChoice(submittedValues, today), {
      isRetake: isRetake && submittedValues.courseId === current?.course.id,
    });
    onSaved?.();
  });

  return {
    values,
    submission,
    selectCourse(courseId) {
      if (courseId !== values.courseId) {
        reset({ ...createValues(courseId), mode: values.mode });
      }
    },
    updateValues: (changes) => reset({ ...values, ...changes }),
  };
}
