import type { ParamList } from './paramList';

export type PracticeStackParamList = ParamList<{
  PracticeTab: undefined;
}>;
