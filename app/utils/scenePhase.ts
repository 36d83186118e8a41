import type { ScenePhase } from '../constants/artColors';

const DAY_START_HOUR = 6;
const DUSK_START_HOUR = 17;
const NIGHT_START_HOUR = 21;

/** `hour` is the local hour, from 0 to 23. */
export function getScenePhase(hour: number): ScenePhase {
  if (hour < DAY_START_HOUR || hour >= NIGHT_START_HOUR) {
    return 'night';
  }
  return hour < DUSK_START_HOUR ? 'day' : 'dusk';
}
