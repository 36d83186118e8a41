import type { ScreenGroup } from '../RootStack';

export const learnScreens: ScreenGroup = {};
