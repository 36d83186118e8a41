import type { ScreenGroup } from '../RootStack';

export const communityScreens: ScreenGroup = {};
