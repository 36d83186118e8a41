import type { ScenePhase } from '../constants/artColors';
import { useTheme } from '../contexts/ThemeContext';
import { useClockStore } from '../stores/clockStore';
import { getScenePhase } from '../utils/scenePhase';

export function useScenePhase(): ScenePhase {
  const { isDark } = useTheme();
  const clockPhase = useClockStore(({ hour }) => getScenePhase(hour));
  return isDark ? 'night' : clockPhase;
}
