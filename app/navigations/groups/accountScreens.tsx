import type { ScreenGroup } from '../RootStack';

export const accountScreens: ScreenGroup = {};
