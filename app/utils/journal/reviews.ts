import { type Obstacle, OBSTACLES } from '@stillpond/contract/records/personal';

import { i18n } from '../../configs/i18n';

export const EASE_LEVELS = [1, 2, 3, 4, 5] as const;
type EaseLevel = (typeof EASE_LEVELS)[number];

export function getEaseLabel(ease: number): string {
  return i18n.t(`journal:reviews.easeLevels.${ease as EaseLevel}`);
}

/** A review from another client can hold free text among its obstacles. */
export function isKnownObstacle(obstacle: string): obstacle is Obstacle {
  return OBSTACLES.some((knownObstacle) => knownObstacle === obstacle);
}

export function getObstacleLabel(obstacle: string): string {
  return isKnownObstacle(obstacle) ? i18n.t(`journal:reviews.obstacleNames.${obstacle}`) : obstacle;
}

export function describeObstacles(obstacles: readonly string[]): string | undefined {
  if (obstacles.length === 0) {
    return undefined;
  }
  const labels = obstacles.map(getObstacleLabel).join(', ');
  return i18n.t('journal:reviews.obstacleList', { obstacles: labels });
}
