import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../text/Text';

const VISIBLE_FROM_FRACTION = 0.8;

interface CharacterCounterProps {
  length: number;
  limit: number;
}

/** Appears only as `length` nears `limit`. */
export function CharacterCounter({ length, limit }: CharacterCounterProps): ReactElement | null {
  const { t } = useTranslation();

  if (length < limit * VISIBLE_FROM_FRACTION) {
    return null;
  }
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'textMuted'} align="right">
      {t('fields.characterCount', { length, limit })}
    </Text>
  );
}
