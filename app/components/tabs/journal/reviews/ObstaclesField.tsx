import { OBSTACLES } from '@stillpond/contract/records/personal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getObstacleLabel } from '../../../../utils/journal/reviews';
import { Chip } from '../../../common/chips/Chip';
import { ChipRow } from '../../../common/chips/ChipRow';
import { FieldFrame } from '../../../common/fields/FieldFrame';

interface ObstaclesFieldProps {
  value: readonly string[];
  onChange: (obstacles: string[]) => void;
}

export function ObstaclesField({ value, onChange }: ObstaclesFieldProps): ReactElement {
  const { t } = useTranslation('journal');
  const choices = [...new Set([...OBSTACLES, ...value])];

  /** Keeps the order of `choices`, so that toggling twice leaves the value unchanged. */
  function toggleObstacle(obstacle: string): void {
    const isChosen = (choice: string): boolean =>
      choice === obstacle ? !value.includes(choice) : value.includes(choice);
    onChange(choices.filter(isChosen));
  }

  return (
    <FieldFrame label={t('reviews.obstacles')}>
      <ChipRow label={t('reviews.obstacles')}>
        {choices.map((obstacle) => (
          <Chip
            key={obstacle}
            label={getObstacleLabel(obstacle)}
            selected={value.includes(obstacle)}
            onPress={() => toggleObstacle(obstacle)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
