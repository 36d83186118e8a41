import type { ParamList } from './paramList';

export type LearnStackParamList = ParamList<{
  LearnTab: undefined;
}>;
