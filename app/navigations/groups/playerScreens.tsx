import type { ScreenGroup } from '../RootStack';

export const playerScreens: ScreenGroup = {};
