import type { ParamList } from './paramList';

export type JournalStackParamList = ParamList<{
  JournalTab: undefined;
}>;
