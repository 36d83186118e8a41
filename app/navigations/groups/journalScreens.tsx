import type { ScreenGroup } from '../RootStack';

export const journalScreens: ScreenGroup = {};
