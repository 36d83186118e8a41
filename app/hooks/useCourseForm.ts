import { useForm, useWatch } from 'react-hook-form';

import { reportError } from '../services/crashService';
import { useContentStore } from '../stores/contentStore';
import { chooseCourse } from '../stores/enrolment';
import {
  convertToChoice,
  type CourseFormValues,
  createCurrentValues,
  createStartValues,
} from '../utils/courseForm';
import { getErrorMessage } from '../utils/errorMessage';
import { useCurrentCourse } from './useCurrentCourse';
import { useToday } from './useToday';

export interface CourseForm {
  values: CourseFormValues;
  isSaving: boolean;
  errorMessage: string | undefined;
  selectCourse: (courseId: string) => void;
  updateValues: (changes: Partial<CourseFormValues>) => void;
  save: () => void;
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

  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: createValues(current?.course.id ?? firstCourse?.id ?? ''),
  });
  const values = useWatch({ control, compute: (formValues: CourseFormValues) => formValues });

  const submitForm = handleSubmit(async (submittedValues) => {
    try {
      await chooseCourse(convertToChoice(submittedValues, today), {
        isRetake: isRetake && submittedValues.courseId === current?.course.id,
      });
      onSaved?.();
    } catch (error) {
      reportError(error, 'chooseCourse');
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return {
    values,
    isSaving: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
    selectCourse(courseId) {
      if (courseId !== values.courseId) {
        reset({ ...createValues(courseId), mode: values.mode });
      }
    },
    updateValues: (changes) => reset({ ...values, ...changes }),
    save: () => void submitForm(),
  };
}
