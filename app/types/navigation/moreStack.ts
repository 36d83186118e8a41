import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ParamList } from './paramList';

export type MoreStackParamList = ParamList<{
  MoreTab: undefined;
  Events: undefined;
  Resources: undefined;
  Settings: undefined;
  BreathingSpaces: undefined;
  About: undefined;
  ProviderDocument: { field: 'privacyMarkdown' | 'guidelinesMarkdown' };
}>;

export type MoreScreenProps<Name extends keyof MoreStackParamList> = NativeStackScreenProps<
  MoreStackParamList,
  Name
>;
