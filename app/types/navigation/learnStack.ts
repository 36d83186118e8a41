import type { ParamList } from './paramList';

export type LearnSection = 'readings' | 'blog' | 'wisdom';

export type LearnStackParamList = ParamList<{
  LearnTab: { section: LearnSection } | undefined;
}>;
