import type { ParamList } from './paramList';

export type MoreStackParamList = ParamList<{
  MoreTab: undefined;
}>;
