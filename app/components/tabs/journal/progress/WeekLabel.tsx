import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../common/text/Text';

/** A chart's short label of a week. Its size is capped, so that eight fit across a small phone. */
export function WeekLabel({ week }: { week: number }): ReactElement {
  const { t } = useTranslation('journal');
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
      {t('progress.shortWeek', { week })}
    </Text>
  );
}
