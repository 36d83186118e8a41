import type { ParamList } from './paramList';

export type OnboardingRoutes = ParamList<{
  Welcome: undefined;
  FirstCourse: undefined;
  CoursePicker: { isRetake: boolean } | undefined;
  ChangeCode: undefined;
}>;
