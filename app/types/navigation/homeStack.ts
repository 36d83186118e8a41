import type { ParamList } from './paramList';

export type HomeStackParamList = ParamList<{
  HomeTab: undefined;
  Week: { week: number };
}>;
