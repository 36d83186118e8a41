import type { ScenePhase } from '../constants/artColors';
import { useTheme } from '../contexts/ThemeContext';
import { getServices } from '../services/appServices';
import { getScenePhase } from '../utils/scenePhase';

export function useScenePhase(): ScenePhase {
  const { isDark } = useTheme();
  const hour = getServices().clock.now().getHours();
  return isDark ? 'night' : getScenePhase(hour);
}
