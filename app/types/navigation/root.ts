import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountRoutes';
import type { CommunityRoutes } from './communityRoutes';
import type { HomeStackParamList } from './homeStack';
import type { JournalRoutes } from './journalRoutes';
import type { JournalStackParamList } from './journalStack';
import type { LearnRoutes } from './learnRoutes';
import type { LearnStackParamList } from './learnStack';
import type { MoreStackParamList } from './moreStack';
import type { OnboardingRoutes } from './onboardingRoutes';
import type { ParamList } from './paramList';
import type { PlayerRoutes } from './playerRoutes';
import type { PracticeStackParamList } from './practiceStack';

export type TabParamList = ParamList<{
  Home: NavigatorScreenParams<HomeStackParamList> | undefined;
  Practice: NavigatorScreenParams<PracticeStackParamList> | undefined;
  Learn: NavigatorScreenParams<LearnStackParamList> | undefined;
  Journal: NavigatorScreenParams<JournalStackParamList> | undefined;
  More: NavigatorScreenParams<MoreStackParamList> | undefined;
}>;

export type RootStackParamList = ParamList<{
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}> &
  OnboardingRoutes &
  PlayerRoutes &
  JournalRoutes &
  LearnRoutes &
  AccountRoutes &
  CommunityRoutes;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
